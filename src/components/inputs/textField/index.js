import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import InputFrame from '../inputFrame';
import createStyles from './styles';

/**
 * An outlined text input. `suffix` is a unit symbol; `accessory` is an icon or an icon button.
 * @param {{ label: string, error?: string | null, hint?: string, suffix?: string,
 *   accessory?: import('react').ReactNode, isMonospace?: boolean, containerStyle?: object }
 *   & import('react-native').TextInputProps} props
 */
const TextField = ({
  label,
  error,
  hint,
  suffix,
  accessory,
  isMonospace = false,
  containerStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={containerStyle}
    >
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.mutedText}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <AppText color="mutedText" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </InputFrame>
  );
};

export default TextField;
