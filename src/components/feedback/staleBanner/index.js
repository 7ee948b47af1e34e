import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../redux';
import { useTranslation } from '../../../translations';
import Banner from '../banner';

/**
 * Warns that the data on screen is not the server's latest, while the device is offline or the
 * query's last request has failed.
 * @param {{ query: { error?: { code: string }, refetch: () => unknown }, message?: string }} props
 */
const StaleBanner = ({ query: { error, refetch }, message }) => {
  const { t, translateError } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && !error) return null;

  const isOffline = !isOnline || error.code === 'offline';
  const cause = isOffline ? t('serverData.offline') : translateError(error);
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon={isOffline ? CloudOff : undefined}
      message={`${cause} ${message ?? t('serverData.stale')}`}
      actionLabel={t('common.retry')}
      onAction={isOnline ? () => refetch() : undefined}
    />
  );
};

export default StaleBanner;
