import ChartColumn from 'lucide-react-native/icons/chart-column';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ROUTES } from '../constants/routes';
import AnomalyDetailScreen from '../screens/anomalies/anomalyDetail';
import AnomalyGroupScreen from '../screens/anomalies/anomalyGroup';
import AnomalyListScreen from '../screens/anomalies/anomalyList';
import { useOpenAnomalyCount } from '../screens/anomalies/useOpenAnomalyCount';
import DashboardScreen from '../screens/dashboard/overview';
import CorrectionScreen from '../screens/units/correction';
import InTransitScreen from '../screens/units/inTransit';
import UnitDetailScreen from '../screens/units/unitDetail';
import UnitSearchScreen from '../screens/units/unitSearch';

export const reviewTabs = [
  {
    name: ROUTES.ANOMALIES,
    component: AnomalyListScreen,
    icon: TriangleAlert,
    useBadgeCount: useOpenAnomalyCount,
  },
  { name: ROUTES.DASHBOARD, component: DashboardScreen, icon: ChartColumn },
];

export const reviewScreens = [
  { name: ROUTES.UNIT_SEARCH, component: UnitSearchScreen },
  { name: ROUTES.UNIT_DETAIL, component: UnitDetailScreen },
  { name: ROUTES.CORRECTION, component: CorrectionScreen },
  { name: ROUTES.IN_TRANSIT, component: InTransitScreen },
  { name: ROUTES.ANOMALY_DETAIL, component: AnomalyDetailScreen },
  { name: ROUTES.ANOMALY_GROUP, component: AnomalyGroupScreen },
];
