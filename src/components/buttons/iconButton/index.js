import { useStyles, useTheme } from '../../../themes';
import Touchable from '../touchable';
import createStyles from './styles';

/**
 * An action shown as an icon; screen readers announce `label`.
 * @param {{ icon: import('react').ElementType, label: string, onPress: () => void, color?: string,
 *   isDisabled?: boolean, style?: object }} props
 */
const IconButton = ({ icon: Icon, label, color = 'text', style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon size={24} color={colors[color]} />
    </Touchable>
  );
};

export default IconButton;
