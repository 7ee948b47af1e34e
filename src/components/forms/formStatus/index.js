import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';
import { computeDistanceM, MAX_GPS_ACCURACY_M } from '../../../domain';
import { useGpsState } from '../../../hooks/useGpsFix';
import { useNow } from '../../../hooks/useNow';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Banner from '../../feedback/banner';
import AppText from '../../text/appText';
import createStyles from './styles';

const CLOCK_INTERVAL_MS = 10_000;
// The footer does not scroll, so its text scales less to leave room for the form.
const MAX_FONT_SCALE = 1.3;

const describePosition = ({ status, fix }, location, { t, formatDistance }) => {
  if (!fix) {
    const isSearching = status === 'searching';
    return {
      Icon: isSearching ? Locate : LocateOff,
      color: isSearching ? 'mutedText' : 'warning',
      text: t(`capture.gps.${status}`),
    };
  }
  const distanceM = computeDistanceM(fix, location);
  const describeFix = (color, label) => ({
    Icon: LocateFixed,
    color,
    text: `${label} · ±${formatDistance(fix.accuracyM)}`,
  });
  if (fix.accuracyM > MAX_GPS_ACCURACY_M) return describeFix('warning', t('capture.gps.weak'));
  return distanceM <= location.radiusM + fix.accuracyM
    ? describeFix('success', t('capture.gps.onSite'))
    : describeFix('warning', t('capture.gps.offSite', { distance: formatDistance(distanceM) }));
};

/**
 * The top of a form's footer: the error of the last submission, the position and time that will be
 * recorded, and the net quantity. Only this part renders on a new fix.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, quantity?: number | null,
 *   quantityUnit?: string }} props
 */
const FormStatus = ({ editor: { form, location, submission }, quantity = null, quantityUnit }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const translator = useTranslation();
  const { t, formatTime, formatDateTime, formatNumber, formatQuantity } = translator;
  const liveState = useGpsState(submission.gpsWatch);
  const now = useNow(CLOCK_INTERVAL_MS);

  const isStamped = form.capturedAt !== null;
  const { Icon, color, text } = describePosition(
    isStamped ? { status: 'none', fix: form.fix } : liveState,
    location,
    translator,
  );
  const time = isStamped ? formatDateTime(form.capturedAt) : formatTime(now);

  return (
    <>
      {submission.error && (
        <Banner
          tone="danger"
          message={
            submission.error.code === 'storageFailed'
              ? t('capture.storageFailed')
              : t('capture.failed')
          }
        />
      )}
      <View style={styles.row}>
        <View style={styles.position}>
          <Icon size={18} color={colors[color]} />
          <AppText
            variant="caption"
            color={color === 'warning' ? color : 'mutedText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.positionText}
          >
            {`${text} · ${time}`}
          </AppText>
        </View>
        {quantity !== null && (
          <AppText
            variant="captionStrong"
            color={quantity < 0 ? 'danger' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('capture.net', {
              quantity: quantityUnit
                ? formatQuantity(quantity, quantityUnit)
                : formatNumber(quantity),
            })}
          </AppText>
        )}
      </View>
    </>
  );
};

export default FormStatus;
