import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

const CORNERS = 'M2 30V8q0-6 6-6h22M174 2h22q6 0 6 6v22M202 80v22q0 6-6 6h-22M30 108H8q-6 0-6-6V80';

/**
 * The aiming marks and the instruction over a scanning camera.
 * @param {{ hint: string }} props
 */
const Viewfinder = ({ hint }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <View style={styles.overlay}>
      <View aria-hidden style={styles.marks}>
        <Svg width="100%" height="100%" viewBox="-2 -2 208 114">
          <G fill="none" strokeLinecap="round">
            <Path d={CORNERS} stroke={colors.camera} strokeWidth={7} />
            <Path d={CORNERS} stroke={colors.accent} strokeWidth={3.5} />
          </G>
        </Svg>
      </View>
      <AppText variant="caption" color="onCamera" maxFontSizeMultiplier={1.3} style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
};

export default Viewfinder;
