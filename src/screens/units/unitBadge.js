import Layers from 'lucide-react-native/icons/layers';
import Badge from '../../components/feedback/badge';
import { useLabels } from '../../hooks/useLabels';
import { useTranslation } from '../../translations';

// Statuses are configured, so the kind of transaction that sets one decides its tone.
const TONES_BY_KIND = { terminal: 'success', reject: 'warning' };

/**
 * A unit's status, or the balance of a stockpile, whose status stays `new`.
 * @param {{ unit: { status: string, unitTypeId: string, balance?: number | null } }} props
 */
const UnitBadge = ({ unit: { status, unitTypeId, balance } }) => {
  const { formatQuantity } = useTranslation();
  const { configuration, getStatusLabel, getQuantityUnit } = useLabels();
  const quantityUnit = getQuantityUnit(unitTypeId);
  if (status === 'new' && typeof balance === 'number' && quantityUnit) {
    return <Badge icon={Layers} label={formatQuantity(balance, quantityUnit)} />;
  }
  const txType = configuration.txTypes.find(({ nextStatus }) => nextStatus === status);
  return <Badge label={getStatusLabel(status)} tone={TONES_BY_KIND[txType?.kind] ?? 'info'} />;
};

export default UnitBadge;
