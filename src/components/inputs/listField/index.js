import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { MAX_OPTIONS_WITHOUT_SEARCH } from '../../modals/optionSheet';
import AppText from '../../text/appText';
import ChoiceField from '../choiceField';
import InputFrame from '../inputFrame';
import createStyles from './styles';

/**
 * A list field: the system picker for a short list, a searchable sheet for a long one.
 * @param {{ label: string, options: string[], value?: string, error?: string,
 *   onChange: (value: string) => void }} props The empty string is no choice.
 */
const ListField = ({ label, options, value = '', error, onChange }) => {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const noChoice = { value: '', label: t('capture.fields.noChoice') };
  const items = options.map((option) => ({ value: option, label: option }));

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <ChoiceField
        label={label}
        options={value ? [noChoice, ...items] : items}
        value={value}
        error={error}
        onChange={onChange}
      />
    );
  }

  return (
    <InputFrame label={label} error={error}>
      <View aria-hidden style={styles.display}>
        <AppText style={styles.value}>{value}</AppText>
        <ChevronDown size={22} color={colors.text} />
      </View>
      {/* The picker lies invisibly over the field, so that it looks like the other inputs. */}
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          // Otherwise Android's touchable wrapper takes the tap from the native picker.
          fixAndroidTouchableBug
          items={items}
          value={value}
          placeholder={noChoice}
          doneText={t('common.done')}
          darkTheme={isDark}
          style={{
            viewContainer: styles.fill,
            headlessAndroidContainer: styles.fill,
            inputWeb: styles.invisible,
          }}
          touchableWrapperProps={{
            // TouchableOpacity does not forward `role`.
            accessibilityRole: 'button',
            'aria-label': value ? `${label}, ${value}` : label,
            style: styles.fill,
          }}
          pickerProps={{ 'aria-label': label }}
          // The library also calls this when `value` changes.
          onValueChange={(option) => option !== value && onChange(option)}
        >
          <View />
        </PickerSelect>
      </View>
    </InputFrame>
  );
};

export default ListField;
