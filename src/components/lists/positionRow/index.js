import { useTranslation } from '../../../translations';
import DetailRow from '../detailRow';

const COORDINATE_FORMAT = { minimumFractionDigits: 5, maximumFractionDigits: 5 };

/**
 * The coordinates of a transaction, with their accuracy.
 * @param {{ transaction: { lat?: number, lng?: number, gpsAccuracyM?: number } }} props
 */
const PositionRow = ({ transaction: { lat, lng, gpsAccuracyM } }) => {
  const { t, formatDistance, formatNumber } = useTranslation();
  const describePosition = () => {
    if (typeof lat !== 'number') return t('queue.item.noPosition');
    return t('queue.item.position', {
      lat: formatNumber(lat, COORDINATE_FORMAT),
      lng: formatNumber(lng, COORDINATE_FORMAT),
    });
  };
  return (
    <>
      <DetailRow label={t('queue.item.gps')} value={describePosition()} />
      {typeof gpsAccuracyM === 'number' && (
        <DetailRow label={t('queue.item.accuracy')} value={`±${formatDistance(gpsAccuracyM)}`} />
      )}
    </>
  );
};

export default PositionRow;
