import SiteMap from '../../../components/map/siteMap';
import { getAnomalyTone } from '../../../constants/anomalies';
import { computeDistanceM, findById } from '../../../domain';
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
  const destinationId = destinationLocationId ?? expectedLocationId;
  const sites = [...new Set([destinationId, locationId])]
    .map((id) => findById(configuration.locations, id))
    .filter(Boolean);
  const points =
    typeof lat === 'number' ? [{ lat, lng, label: '!', tone: getAnomalyTone(anomaly) }] : [];

  // The line ends where the unit should be: at its destination, or inside its site.
  const hasLine = points.length > 0 && sites.length > 0 && Boolean(destinationId ?? distanceM);
  const distanceLabel = hasLine
    ? formatDistance(distanceM ?? computeDistanceM(points[0], sites[0]))
    : undefined;

  return <SiteMap points={points} sites={sites} distanceLabel={distanceLabel} />;
};

export default AnomalyMap;
