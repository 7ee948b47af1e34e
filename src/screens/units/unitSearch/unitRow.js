import SyncBadge from '../../../components/feedback/syncBadge';
import ListRow from '../../../components/lists/listRow';
import InlineList from '../../../components/text/inlineList';
import { getTransactionIcon } from '../../../constants/icons';
import { findById } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { useTranslation } from '../../../translations';
import UnitBadge from '../unitBadge';

/**
 * A search result. A unit from this device has a `syncState` in place of a `status`.
 * @param {{ unit: object, onPress: (unitId: string) => void }} props
 */
const UnitRow = ({ unit, onPress }) => {
  const { formatDateTime } = useTranslation();
  const { configuration, getLocationName } = useLabels();
  const { id, status, syncState, lastTxTypeId, lastLocationId, lastTxAt } = unit;
  return (
    <ListRow
      isTitleUnitId
      icon={getTransactionIcon(findById(configuration.txTypes, lastTxTypeId))}
      title={id}
      detail={
        lastTxAt && (
          <InlineList parts={[getLocationName(lastLocationId), formatDateTime(lastTxAt)]} />
        )
      }
      trailing={status ? <UnitBadge unit={unit} /> : <SyncBadge syncState={syncState} />}
      onPress={() => onPress(id)}
    />
  );
};

export default UnitRow;
