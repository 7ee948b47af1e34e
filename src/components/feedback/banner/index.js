import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

const DEFAULT_ICONS = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/**
 * A message that stays on screen. It has a link (`actionLabel`, `onAction`), or is itself a link
 * (`onPress`).
 * @param {{ message?: string, title?: string, tone?: import('../../../themes').Tone,
 *   icon?: import('react').ElementType, actionLabel?: string, onAction?: () => void,
 *   onPress?: () => void, isFullWidth?: boolean, style?: object }} props
 */
const Banner = ({
  message,
  title,
  tone = 'info',
  icon: Icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  onPress,
  isFullWidth = false,
  style,
}) => {
  const styles = useStyles(createStyles);
  const { color, surface } = useTheme().tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.banner, isFullWidth && styles.fullWidth, { backgroundColor: surface }, style]}
      onPress={onPress}
    >
      <Icon size={20} color={color} style={styles.icon} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {Boolean(title) && (
            <AppText variant="label" style={{ color }}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText style={{ color }}>{message}</AppText>}
        </View>
        {onAction && (
          <Touchable style={styles.action} onPress={onAction}>
            <AppText variant="label" style={[styles.actionLabel, { color }]}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      {onPress && <ChevronRight size={20} color={color} style={styles.icon} />}
    </Container>
  );
};

export default Banner;
