import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import ProgressBar from '../../../components/feedback/progressBar';
import AppText from '../../../components/text/appText';
import { useTodayStart } from '../../../hooks/useTodayStart';
import { selectIsOnline, selectQueueCounts, selectSync, syncNow } from '../../../redux';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

/** The progress and time of sync, and "Sync now" while there is a connection. */
const SyncPanel = () => {
  const styles = useStyles(createStyles);
  const { t, formatDateTime, formatTime } = useTranslation();
  const todayStart = useTodayStart();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const counts = useSelector(selectQueueCounts);
  const { isSyncing, progress, lastSyncAt } = useSelector(selectSync);

  // The progress stays complete while the rest of the sync downloads.
  const isUploading = progress !== null && progress.doneCount < progress.totalCount;

  const describeStatus = () => {
    if (isUploading) {
      const { doneCount, totalCount } = progress;
      return t('queue.sending', { position: doneCount + 1, totalCount });
    }
    if (!isOnline) return counts.pending > 0 ? t('queue.offlineWithPending') : t('queue.offline');
    if (counts.pending > 0) return t('queue.waiting', { count: counts.pending });
    return t('queue.nothingWaiting');
  };
  const describeLastSync = () => {
    if (lastSyncAt === null) return t('queue.neverSynced');
    const formatSyncTime = lastSyncAt >= todayStart ? formatTime : formatDateTime;
    return t('queue.lastSync', { time: formatSyncTime(lastSyncAt) });
  };

  return (
    <>
      <View style={styles.syncStatus}>
        {[describeStatus(), describeLastSync()].map((text) => (
          <AppText
            key={text}
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={1.3}
            style={styles.syncText}
          >
            {text}
          </AppText>
        ))}
      </View>
      {isUploading && (
        <ProgressBar label={describeStatus()} fraction={progress.doneCount / progress.totalCount} />
      )}
      {isOnline && (
        <Button
          label={t('queue.syncNow')}
          variant="secondary"
          isLoading={isSyncing}
          onPress={() => dispatch(syncNow())}
        />
      )}
    </>
  );
};

export default SyncPanel;
