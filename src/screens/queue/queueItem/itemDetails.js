import Card from '../../../components/cards/card';
import TransactionValues from '../../../components/cards/transactionValues';
import Banner from '../../../components/feedback/banner';
import DetailRow from '../../../components/lists/detailRow';
import PositionRow from '../../../components/lists/positionRow';
import PhotoStrip from '../../../components/photos/photoStrip';
import { findById } from '../../../domain';
import { useTranslation } from '../../../translations';

/**
 * The warnings, location, time, values and photos of a queue item. While `item` is loading or
 * corrupt, it shows what the index row holds.
 * @param {{ row: { capturedAt: string, locationId: string },
 *   item: { transaction: object, warnings: object[], photos: object[] } | null,
 *   configuration: object | null }} props `configuration` is null once the user has left the project.
 */
const ItemDetails = ({ row, item, configuration }) => {
  const { t, formatFullDateTime } = useTranslation();
  const location = findById(configuration?.locations ?? [], row.locationId);

  return (
    <>
      {item?.warnings.map(({ kind, ruleId, message }) => (
        <Banner
          key={ruleId ?? kind}
          tone="warning"
          message={message ?? t(`capture.warnings.${kind}`)}
        />
      ))}
      <Card>
        {location && <DetailRow label={t('queue.item.location')} value={location.name} />}
        <DetailRow label={t('queue.item.time')} value={formatFullDateTime(row.capturedAt)} />
        {item && <PositionRow transaction={item.transaction} />}
        {item && configuration && (
          <TransactionValues configuration={configuration} transaction={item.transaction} />
        )}
      </Card>
      {item?.photos.length > 0 && (
        <PhotoStrip photoIds={item.photos.map(({ id }) => id)} size={88} />
      )}
    </>
  );
};

export default ItemDetails;
