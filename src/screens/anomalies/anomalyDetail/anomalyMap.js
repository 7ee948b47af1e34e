import SiteMap from '../../../components/map/siteMap';
import { getAnomalyTone } from '../../../constants/anomalies';
import { findById } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { useTranslation } from '../../../translations';

/**
 * Where the anomaly's transaction was recorded, with its site and any other site involved.
 * @param {{ anomaly: object, transaction: object }} props
 */
const AnomalyMap = ({ anomaly, transaction }) => {
  const { formatDistance } = useTranslation();
  const { configuration } = useLabels(transaction.configVersion);
  const { lat, lng, locationId } = transaction;
  const { distanceM, destinationLocationId, expectedLocationId } = anomaly.measurement;
  const siteIds = new Set([locationId, destinationLocationId, expectedLocationId]);

  return (
    <SiteMap
      points={
        typeof lat === 'number' ? [{ lat, lng, label: '!', tone: getAnomalyTone(anomaly) }] : []
      }
      sites={[...siteIds].map((id) => findById(configuration.locations, id)).filter(Boolean)}
      distanceLabel={distanceM === undefined ? undefined : formatDistance(distanceM)}
    />
  );
};

export default AnomalyMap;
