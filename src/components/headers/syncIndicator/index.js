import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline, selectQueueCounts, selectSync } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import AppText from '../../text/appText';
import createStyles from './styles';

const APPEARANCES = {
  offline: { icon: CloudOff, color: 'text' },
  syncing: { icon: RefreshCw, color: 'primary' },
  unsent: { icon: CloudUpload, color: 'primary' },
  synced: { icon: CloudCheck, color: 'success' },
};

const selectIndicatorState = (state) => {
  const { progress, lastResult } = selectSync(state);
  if (progress) return 'syncing';
  // A captive portal or a stopped server is offline too, whatever the system reports.
  if (!selectIsOnline(state) || lastResult?.errorCode === 'offline') return 'offline';
  return selectQueueCounts(state).unsent > 0 ? 'unsent' : 'synced';
};

/** The connection and sync state, for the right side of a header. */
const SyncIndicator = () => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const indicatorState = useSelector(selectIndicatorState);
  const { icon: Icon, color } = APPEARANCES[indicatorState];
  const label = t(`syncIndicator.${indicatorState}`);
  const isOffline = indicatorState === 'offline';

  return (
    <View accessible role="img" aria-label={label} style={isOffline && styles.pill}>
      <Icon size={isOffline ? 16 : 26} color={colors[color]} />
      {isOffline && (
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </View>
  );
};

export default SyncIndicator;
