import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import Layers from 'lucide-react-native/icons/layers';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';

export const ANOMALY_STATUSES = ['open', 'acknowledged', 'resolved'];
export const ANOMALY_SEVERITIES = ['serverFlag', 'warn'];

const ANOMALY_ICONS = {
  requiredPrior: Unlink,
  forbiddenPrior: Unlink,
  maxValue: Gauge,
  minValue: Gauge,
  geofence: MapPinOff,
  duplicateWithinMinutes: Copy,
  maxGapHours: Timer,
  destinationMatch: Signpost,
  maxQuantityDifference: Scale,
  clockSkew: ClockAlert,
  gpsMissing: LocateOff,
  gpsInaccurate: LocateOff,
  gpsMocked: ShieldAlert,
  receivedAfterDeactivation: UserX,
  locationNotAssigned: UserX,
  stockpileOverdrawn: Layers,
};

/**
 * Returns the icon of an anomaly kind, including one that only a newer server knows.
 * @param {string} kind
 */
export const getAnomalyIcon = (kind) => ANOMALY_ICONS[kind] ?? TriangleAlert;

/**
 * Returns the tone of an anomaly: its severity's, or neutral while it needs no action.
 * @param {{ severity?: string, status?: string, isWaitingForSync?: boolean }} anomaly
 * @returns {import('../themes').Tone}
 */
export const getAnomalyTone = ({ severity, status, isWaitingForSync }) => {
  if (status === 'resolved' || isWaitingForSync) return 'neutral';
  return severity === 'serverFlag' ? 'danger' : 'warning';
};
