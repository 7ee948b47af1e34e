import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../themes';

/**
 * Layers of ground under the sky, stretched to the size that `style` gives.
 * @param {{ style: object }} props
 */
const Strata = ({ style }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 220"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M0 0h390v200H0z" fill={colors.header} />
        <Path d="M0 150c45-36 100-38 150-14 70 28 160 0 240-36v100H0z" fill={colors.wave} />
        <Path d="M0 184c60-30 120-30 180-12 75 22 140 12 210-12v60H0z" fill={colors.accent} />
        <Path d="M0 212c70-22 130-20 200-8 75 13 130 12 190-6v23H0z" fill={colors.background} />
      </Svg>
    </View>
  );
};

export default Strata;
