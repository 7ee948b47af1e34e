import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';
import Banner from '../../../components/feedback/banner';
import AppText from '../../../components/text/appText';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

/**
 * Says what the distances are measured from, or why there are none.
 * @param {{ gps: ReturnType<typeof import('../../../hooks/useGpsFix').useGpsFix> }} props
 */
const GpsNote = ({ gps: { status, fix, permission } }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t, formatDistance } = useTranslation();

  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={LocateOff}
        message={t('auth.locations.gps.denied')}
        actionLabel={t('common.openSettings')}
        style={styles.banner}
        onAction={permission.openSettings}
      />
    );
  }
  const Icon = status === 'timedOut' ? LocateOff : LocateFixed;
  return (
    <View style={styles.note}>
      <Icon size={18} color={colors.mutedText} />
      <AppText variant="caption" color="mutedText" style={styles.noteText}>
        {t(`auth.locations.gps.${status}`, { accuracy: fix && formatDistance(fix.accuracyM) })}
      </AppText>
    </View>
  );
};

export default GpsNote;
