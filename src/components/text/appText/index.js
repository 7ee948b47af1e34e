import { Text } from 'react-native';
import { useTheme } from '../../../themes';

/**
 * Text in one of the theme's typography variants and color tokens.
 * @param {{ variant?: string, color?: string } & import('react-native').TextProps} props
 */
const AppText = ({ variant = 'body', color = 'text', style, children, ...textProps }) => {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
};

export default AppText;
