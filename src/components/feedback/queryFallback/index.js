import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from '../../../translations';
import EmptyState from '../emptyState';
import ErrorState from '../errorState';
import SkeletonList from '../skeletonList';

/**
 * Fills the space of a server read that has no data: it is loading, offline or has failed.
 * @param {{ query: { error?: { code: string }, isFetching: boolean, refetch: () => unknown },
 *   offlineMessage: string, skeleton?: import('react').ReactNode }} props
 */
const QueryFallback = ({ query: { error, isFetching, refetch }, offlineMessage, skeleton }) => {
  const { t } = useTranslation();
  if (isFetching || !error) return skeleton ?? <SkeletonList />;
  if (error.code !== 'offline') return <ErrorState error={error} onRetry={() => refetch()} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('serverData.offlineTitle')}
      message={offlineMessage}
      actionLabel={t('common.retry')}
      onAction={() => refetch()}
    />
  );
};

export default QueryFallback;
