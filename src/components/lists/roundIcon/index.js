import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import createStyles from './styles';

/**
 * An icon on a tinted disc.
 * @param {{ icon: import('react').ElementType, tone?: import('../../../themes').Tone,
 *   size?: number }} props
 */
const RoundIcon = ({ icon: Icon, tone = 'info', size = 44 }) => {
  const styles = useStyles(createStyles);
  const { color, surface } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: surface }]}>
      <Icon size={size / 2} color={color} />
    </View>
  );
};

export default RoundIcon;
