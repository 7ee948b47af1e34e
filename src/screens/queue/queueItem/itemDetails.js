import Card from '../../../components/cards/card';
import TransactionValues from '../../../components/cards/transactionValues';
import Banner from '../../../components/feedback/banner';
import DetailRow from '../../../components/lists/detailRow';
import PhotoStrip from '../../../components/photos/photoStrip';
import { findById } from '../../../domain';
import { useTranslation } from '../../../translations';

const COORDINATE_FORMAT = { minimumFractionDigits: 5, maximumFractionDigits: 5 };

/**
 * The warnings, values, place, time and photos of a queue item.
 * @param {{ item: { transaction: object, warnings: object[], photos: object[] },
 *   configuration?: object }} props `configuration` is absent once the user has left the project.
 */
const ItemDetails = ({ item: { transaction, warnings, photos }, configuration }) => {
  const { t, formatDistance, formatFullDate, formatNumber, formatTime } = useTranslation();
  const { capturedAt, lat, lng, gpsAccuracyM } = transaction;
  const location = findById(configuration?.locations ?? [], transaction.locationId);

  const describePosition = () => {
    if (typeof lat !== 'number') return t('queue.item.noPosition');
    return t('queue.item.position', {
      lat: formatNumber(lat, COORDINATE_FORMAT),
      lng: formatNumber(lng, COORDINATE_FORMAT),
      accuracy: formatDistance(gpsAccuracyM),
    });
  };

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
        <DetailRow label={t('queue.item.gps')} value={describePosition()} />
        {configuration && (
          <TransactionValues configuration={configuration} transaction={transaction} />
        )}
      </Card>
      {photos.length > 0 && <PhotoStrip photoIds={photos.map(({ id }) => id)} size={88} />}
    </>
  );
};

export default ItemDetails;
