import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import Touchable from '../touchable';
import createStyles from './styles';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  text: 'primary',
};

/**
 * A labelled action. It ignores presses while `isLoading`. With `isIconOnly`, only screen readers
 * get the label.
 * @param {{ label: string, onPress: () => void, variant?: keyof typeof LABEL_COLORS,
 *   icon?: import('react').ElementType, isDisabled?: boolean, isLoading?: boolean,
 *   isIconOnly?: boolean, style?: object }} props
 */
const Button = ({
  label,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  isIconOnly = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={isIconOnly ? label : undefined}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && Icon && <Icon size={20} color={colors[color]} />}
      {!isIconOnly && (
        <AppText
          variant={variant === 'text' ? 'label' : 'heading'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

export default Button;
