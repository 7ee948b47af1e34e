import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import Banner from '../../../components/feedback/banner';
import { ROUTES } from '../../../constants/routes';
import { isOverdue } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { useNow } from '../../../hooks/useNow';
import { useRefetchOnReturn } from '../../../hooks/useRefresh';
import { useTranslation } from '../../../translations';
import { useUnitsInTransit } from '../../units/useUnitsInTransit';

/** How many units are on their way now, whatever the date range. It opens their list. */
const TransitSummary = () => {
  const navigation = useNavigation();
  const { t, formatDuration } = useTranslation();
  const { configuration } = useLabels();
  const { query, units } = useUnitsInTransit();
  const now = useNow();
  useRefetchOnReturn(query.refetch);
  const [longest] = units;

  const describeTransit = () => {
    if (!query.currentData) return t('units.inTransit.title');
    if (!longest) return t('units.inTransit.emptyTitle');
    return t(query.hasNextPage ? 'dashboard.transit.many' : 'dashboard.transit.count', {
      count: units.length,
      duration: formatDuration(Math.max(0, now - Date.parse(longest.dispatchedAt))),
    });
  };

  return (
    <Banner
      icon={Truck}
      tone={longest && isOverdue(configuration, longest, now) ? 'warning' : 'info'}
      message={describeTransit()}
      onPress={() => navigation.navigate(ROUTES.IN_TRANSIT)}
    />
  );
};

export default TransitSummary;
