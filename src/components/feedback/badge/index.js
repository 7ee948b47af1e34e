import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A status word on a tinted background.
 * @param {{ label: string, tone?: import('../../../themes').Tone,
 *   icon?: import('react').ElementType }} props
 */
const Badge = ({ label, tone = 'info', icon: Icon }) => {
  const styles = useStyles(createStyles);
  const { color, surface } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="captionStrong" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
};

export default Badge;
