import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../../../translations';
import Badge from '../badge';

const APPEARANCES = {
  pending: { icon: Clock, tone: 'info' },
  sending: { icon: ArrowUp, tone: 'info' },
  sent: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
};

/**
 * The sync state of a transaction.
 * @param {{ syncState: keyof typeof APPEARANCES, syncError?: { code: string } | null }} props
 */
const SyncBadge = ({ syncState, syncError }) => {
  const { t } = useTranslation();
  const name = syncError?.code === 'corrupt' ? 'corrupt' : syncState;
  return <Badge label={t(`syncStates.${name}`)} {...APPEARANCES[syncState]} />;
};

export default SyncBadge;
