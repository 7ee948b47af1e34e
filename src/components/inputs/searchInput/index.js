import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import createStyles from './styles';

/**
 * A search box whose placeholder is also its label. Outside the header it needs `isOutlined`.
 * @param {{ accessory?: import('react').ReactNode, isOutlined?: boolean }
 *   & import('react-native').TextInputProps} props
 */
const SearchInput = ({
  value,
  onChangeText,
  placeholder,
  accessory,
  isOutlined = false,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[styles.box, isOutlined && styles.outlined]}>
      <Search size={20} color={colors.mutedText} />
      <TextInput
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholder={placeholder}
        placeholderTextColor={colors.mutedText}
        style={styles.input}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          color="mutedText"
          onPress={() => onChangeText('')}
        />
      )}
      {accessory}
    </View>
  );
};

export default SearchInput;
