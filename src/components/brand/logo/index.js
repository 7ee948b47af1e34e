import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../themes';

/**
 * The Lodeline mark.
 * @param {{ size: number }} props
 */
const Logo = ({ size }) => {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={colors.ink} />
      <Path d="M10 40 24 18l8 11 6-7 16 18z" fill={colors.accent} />
      <Path d="M14 49h36" stroke={colors.logoLine} strokeWidth={3} />
      {[14, 32, 50].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={49} r={4} fill={colors.logoLine} />
      ))}
    </Svg>
  );
};

export default Logo;
