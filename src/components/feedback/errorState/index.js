import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from '../../../translations';
import EmptyState from '../emptyState';

/**
 * Fills the space of content that failed to load with the cause and a retry button.
 * @param {{ error?: { code: string }, onRetry: () => void }} props
 */
const ErrorState = ({ error, onRetry }) => {
  const { t, translateError } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
};

export default ErrorState;
