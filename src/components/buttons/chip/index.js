import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import Touchable from '../touchable';
import createStyles from './styles';

/**
 * A pill that selects a value or opens a filter. Outside the header it needs `isOutlined`.
 * @param {{ label: string, onPress: () => void, isSelected?: boolean, isOutlined?: boolean,
 *   isDisabled?: boolean, icon?: import('react').ElementType,
 *   trailingIcon?: import('react').ElementType, role?: 'button' | 'radio', style?: object }} props
 */
const Chip = ({
  label,
  isSelected = false,
  isOutlined = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  role = 'button',
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.chip, isOutlined && styles.outlined, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={18} color={colors[color]} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={18} color={colors[color]} />}
    </Touchable>
  );
};

export default Chip;
