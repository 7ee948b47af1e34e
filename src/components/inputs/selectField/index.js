import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useStyles, useTheme } from '../../../themes';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import InputFrame from '../inputFrame';
import createStyles from './styles';

/**
 * An outlined field that shows a chosen value and opens its picker on press.
 * @param {{ label: string, valueLabel?: string, placeholder?: string, error?: string | null,
 *   hint?: string, onPress: () => void, containerStyle?: object }} props
 */
const SelectField = ({ label, valueLabel, placeholder, error, hint, onPress, containerStyle }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <InputFrame label={label} error={error} hint={hint} style={containerStyle}>
      <Touchable
        aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
        style={styles.control}
        onPress={onPress}
      >
        <AppText color={valueLabel ? 'text' : 'mutedText'} style={styles.value}>
          {valueLabel || placeholder}
        </AppText>
        <ChevronDown size={22} color={colors.text} />
      </Touchable>
    </InputFrame>
  );
};

export default SelectField;
