import { useStyles, useTheme } from '../../../themes';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A control on a dark backdrop: round, or a pill when it shows its label.
 * @param {{ icon?: import('react').ElementType, label: string, isLabelVisible?: boolean,
 *   isOn?: boolean, isDisabled?: boolean } & import('react-native').PressableProps} props
 */
const CameraButton = ({
  icon: Icon,
  label,
  isLabelVisible = false,
  isOn = false,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isOn ? 'ink' : 'onCamera';

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isLabelVisible && styles.pill, isOn && styles.on]}
      {...touchableProps}
    >
      {Icon && <Icon size={22} color={colors[color]} />}
      {isLabelVisible && (
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

export default CameraButton;
