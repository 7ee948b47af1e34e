import Card from '../../../components/cards/card';
import TransactionValues from '../../../components/cards/transactionValues';
import Banner from '../../../components/feedback/banner';
import DetailRow from '../../../components/lists/detailRow';
import PositionRow from '../../../components/lists/positionRow';
import PhotoStrip from '../../../components/photos/photoStrip';
import { findById } from '../../../domain';
import { useTranslation } from '../../../translations';

/**
 * The warnings, values, place, time and photos of a queue item.
 * @param {{ item: { transaction: object, warnings: object[], photos: object[] },
 *   configuration?: object }} props `configuration` is absent once the user has left the project.
 */
const ItemDetails = ({ item: { transaction, warnings, photos }, configuration }) => {
  const { t, formatFullDate, formatTime } = useTranslation();
  const { capturedAt } = transaction;
  const location = findById(configuration?.locations ?? [], transaction.locationId);

  return (
    <>
      {warnings.map(({ kind, ruleId, message }) => (
        <Banner
          key={ruleId ?? kind}
          tone="warning"
          message={message ?? t(`capture.warnings.${kind}`)}
        />
      ))}
      <Card>
        {location && <DetailRow label={t('queue.item.location')} value={location.name} />}
        <DetailRow
          label={t('queue.item.time')}
          value={`${formatFullDate(capturedAt)}, ${formatTime(capturedAt)}`}
        />
        <PositionRow transaction={transaction} />
        {configuration && (
          <TransactionValues configuration={configuration} transaction={transaction} />
        )}
      </Card>
      {photos.length > 0 && <PhotoStrip photoIds={photos.map(({ id }) => id)} size={88} />}
    </>
  );
};

export default ItemDetails;
