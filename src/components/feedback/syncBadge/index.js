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
  corrupt: { icon: X, tone: 'danger' },
};

/**
 * The sync state of a transaction.
 * @param {{ syncState: keyof typeof APPEARANCES }} props
 */
const SyncBadge = ({ syncState }) => {
  const { t } = useTranslation();
  return <Badge label={t(`syncStates.${syncState}`)} {...APPEARANCES[syncState]} />;
};

export default SyncBadge;
