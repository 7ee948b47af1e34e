import { useWindowDimensions, View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import FieldError from '../fieldError';
import createStyles from './styles';

/**
 * The outline of a field, with its label on the border and its error or hint below.
 * @param {{ label: string, error?: string | null, hint?: string, isFocused?: boolean,
 *   style?: object, children: import('react').ReactNode }} props
 */
const InputFrame = ({ label, error, hint, isFocused = false, style, children }) => {
  const styles = useStyles(createStyles);
  const { colors, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const emphasisColor = (error && 'danger') || (isFocused && 'primary') || null;

  return (
    <View style={style}>
      <View>
        {/* The label is in the flow, so a long one wraps inside the outline instead of clipping. */}
        <View
          style={[
            styles.outline,
            { top: (typography.caption.lineHeight * Math.min(fontScale, 2)) / 2 },
            emphasisColor && [styles.emphasized, { borderColor: colors[emphasisColor] }],
          ]}
        />
        <AppText
          aria-hidden
          variant="caption"
          color={emphasisColor ?? 'mutedText'}
          style={styles.label}
        >
          {label}
        </AppText>
        <View style={styles.content}>{children}</View>
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="mutedText" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
};

export default InputFrame;
