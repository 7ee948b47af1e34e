import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';

const GRID_SPACING = 40;
// From the middle of a line of text to its baseline.
const BASELINE_OFFSET = 4.5;

const buildGridPath = ({ width, height }) => {
  const listOffsets = (length) =>
    Array.from({ length: length / GRID_SPACING }, (_, index) => (index + 1) * GRID_SPACING);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
};

const Connector = ({ from, to, ...lineProps }) => (
  <Line x1={from.x} y1={from.y} x2={to.x} y2={to.y} strokeWidth={2.5} {...lineProps} />
);

const Label = ({ x, y, text, color, textAnchor = 'middle' }) => {
  const { colors, fonts, typography } = useTheme();
  const textProps = {
    x,
    y: y + BASELINE_OFFSET,
    textAnchor,
    fontFamily: fonts.semiBold,
    fontSize: typography.small.fontSize,
  };
  return (
    <>
      <Text {...textProps} stroke={colors.surface} strokeWidth={4} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color ?? colors.text}>
        {text}
      </Text>
    </>
  );
};

const Marker = ({ x, y, radius, points }) => {
  const { colors, tones, fonts } = useTheme();
  const { tone } = points.find((point) => point.tone !== 'info') ?? points[0];
  const text = points.length === 1 ? points[0].label : `×${points.length}`;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={tones[tone].color}
        stroke={colors.background}
        strokeWidth={2}
      />
      <Text
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={text.length > 2 ? 11 : 13}
        fill={colors.onPrimary}
      >
        {text}
      </Text>
    </G>
  );
};

/**
 * Draws a computed map layout.
 * @param {{ layout: ReturnType<typeof import('./layout').layOutMap>,
 *   size: { width: number, height: number } }} props
 */
const MapDrawing = ({ layout, size }) => {
  const { colors, tones } = useTheme();
  const { t, formatNumber } = useTranslation();
  const { circles, segments, distanceLine, markers, labels, scaleBar, north } = layout;
  const scaleText =
    scaleBar.lengthM < 1000
      ? `${formatNumber(scaleBar.lengthM)} m`
      : `${formatNumber(scaleBar.lengthM / 1000)} km`;

  return (
    <Svg {...size}>
      <Path d={buildGridPath(size)} stroke={colors.header} strokeOpacity={0.8} />
      {circles.map(({ id, x, y, radius }) => (
        <G key={id}>
          <Circle
            cx={x}
            cy={y}
            r={radius}
            fill={colors.primary}
            fillOpacity={0.12}
            stroke={colors.primary}
            strokeDasharray="3 3"
          />
          <Circle cx={x} cy={y} r={3} fill={colors.primary} />
        </G>
      ))}
      {segments.map(({ id, from, to }) => (
        <Connector key={id} from={from} to={to} stroke={colors.primary} />
      ))}
      {distanceLine && (
        <Connector {...distanceLine} stroke={colors.warning} strokeDasharray="5 4" />
      )}
      {markers.map((marker) => (
        <Marker key={marker.points[0].index} {...marker} />
      ))}
      {labels.map(({ id, x, y, text, tone }) => (
        <Label key={id} x={x} y={y} text={text} color={tones[tone]?.color} />
      ))}
      <Path
        d={`M${scaleBar.x} ${scaleBar.y - 5}v5h${scaleBar.width}v-5`}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
      <Label x={scaleBar.x} y={scaleBar.y - 15} text={scaleText} textAnchor="start" />
      <Path d={`M${north.x} ${north.y - 15}l6 17l-6 -4l-6 4z`} fill={colors.text} />
      <Label x={north.x} y={north.y + 12} text={t('units.map.north')} />
    </Svg>
  );
};

export default MapDrawing;
