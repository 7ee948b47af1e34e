import Badge from '../../components/feedback/badge';
import { useLabels } from '../../hooks/useLabels';

// Statuses are configured, so the kind of transaction that sets one decides its tone.
const TONES_BY_KIND = { terminal: 'success', reject: 'warning' };

/**
 * A unit's status.
 * @param {{ status: string }} props
 */
const StatusBadge = ({ status }) => {
  const { configuration, getStatusLabel } = useLabels();
  const txType = configuration.txTypes.find(({ nextStatus }) => nextStatus === status);
  return <Badge label={getStatusLabel(status)} tone={TONES_BY_KIND[txType?.kind] ?? 'info'} />;
};

export default StatusBadge;
