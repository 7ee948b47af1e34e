import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../domain';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

// The zero-length segment draws a stroke of one point as a dot.
const toPath = (strokes) => strokes.map((stroke) => `M${stroke.join(' ')}l0 0`).join('');

/**
 * Draws a signature as wide as its container, or as `style` says.
 * @param {{ signature: { signerName: string, strokes: number[][] }, style?: object }} props
 */
const SignatureDrawing = ({ signature, style }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('capture.signature.drawing', { name: signature.signerName })}
      style={[styles.paper, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path
          d={toPath(signature.strokes)}
          fill="none"
          stroke={colors.ink}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export default SignatureDrawing;
