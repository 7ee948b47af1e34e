import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Truck from 'lucide-react-native/icons/truck';
import Badge from '../../../components/feedback/badge';
import ListRow from '../../../components/lists/listRow';
import AppText from '../../../components/text/appText';
import { ROUTES } from '../../../constants/routes';
import { isOverdue } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { useTranslation } from '../../../translations';

/**
 * A unit on its way: its route, its load and its time on the road.
 * @param {{ unit: import('../../../api/schema').components['schemas']['Unit'], now: number }} props
 */
const TransitRow = ({ unit, now }) => {
  const navigation = useNavigation();
  const { t, formatDuration, formatQuantity } = useTranslation();
  const { configuration, getLocationName, getQuantityUnit } = useLabels();
  const { id, originLocationId, destinationLocationId, dispatchedQuantity, dispatchedAt } = unit;
  const isLate = isOverdue(configuration, unit, now);
  const quantityUnit = getQuantityUnit(unit.unitTypeId);
  const hasQuantity = typeof dispatchedQuantity === 'number' && quantityUnit;
  const route = t(destinationLocationId ? 'units.route' : 'units.inTransit.noDestination', {
    origin: getLocationName(originLocationId),
    destination: getLocationName(destinationLocationId),
  });

  return (
    <ListRow
      isTitleUnitId
      icon={isLate ? Timer : Truck}
      tone={isLate ? 'danger' : 'info'}
      title={id}
      detail={
        hasQuantity && (
          <AppText variant="caption">{formatQuantity(dispatchedQuantity, quantityUnit)}</AppText>
        )
      }
      subtitle={route}
      trailing={
        <>
          <AppText variant="label">
            {formatDuration(Math.max(0, now - Date.parse(dispatchedAt)))}
          </AppText>
          {isLate && <Badge tone="danger" label={t('anomalies.kinds.maxGapHours')} />}
        </>
      }
      onPress={() => navigation.navigate(ROUTES.UNIT_DETAIL, { unitId: id })}
    />
  );
};

export default TransitRow;
