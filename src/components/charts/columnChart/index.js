import { scaleBand, scaleLinear } from 'd3-scale';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

const CHART_HEIGHT = 128;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 106;
const TICK_COUNT = 3;
const DIGIT_WIDTH = 8;
const AXIS_GAP = 8;
const MAX_COLUMN_WIDTH = 36;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

// The first, middle and last column are named on the axis.
const listAxisLabels = (columns, xScale) => {
  const [left, right] = xScale.range();
  const middle = columns[Math.floor(columns.length / 2)];
  const middleX = xScale(middle.id) + xScale.bandwidth() / 2;
  const middleLabel = { column: middle, x: middleX, textAnchor: 'middle' };
  if (columns.length === 1) return [middleLabel];
  return [
    { column: columns[0], x: left, textAnchor: 'start' },
    ...(columns.length % 2 === 1 || columns.length > 8 ? [middleLabel] : []),
    { column: columns.at(-1), x: right, textAnchor: 'end' },
  ];
};

// A column is too narrow to be a control of its own, so together they are one slider.
const ColumnSlider = ({ label, columns, selectedId, style, onSelect }) => {
  const styles = useStyles(createStyles);
  const index = Math.max(
    0,
    columns.findIndex(({ id }) => id === selectedId),
  );

  const selectAdjacentColumn = ({ nativeEvent: { actionName } }) => {
    const column = columns[index + (actionName === 'increment' ? 1 : -1)];
    if (column) onSelect(column.id);
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={SLIDER_ACTIONS}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={columns.length - 1}
      aria-valuenow={index}
      aria-valuetext={columns[index].description}
      style={style}
      onAccessibilityAction={selectAdjacentColumn}
    >
      {columns.map(({ id }) => (
        <Pressable
          aria-hidden
          key={id}
          accessible={false}
          tabIndex={-1}
          style={styles.target}
          onPress={() => onSelect(id === selectedId ? null : id)}
        />
      ))}
    </View>
  );
};

/**
 * Counts over time. A tap selects a column, and a screen reader steps through each `description`.
 * @param {{ columns: { id: string, label: string, description: string, value: number }[],
 *   label: string, selectedId: string | null, onSelect: (id: string | null) => void }} props
 */
const ColumnChart = ({ label, columns, selectedId, onSelect }) => {
  const styles = useStyles(createStyles);
  const { colors, fonts, typography, opacities } = useTheme();
  const { formatNumber } = useTranslation();
  const { width, onLayout } = useLayoutWidth();

  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  const yScale = scaleLinear([0, maxValue], [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const ticks = yScale.ticks(TICK_COUNT).filter(Number.isInteger);
  const plotLeft = formatNumber(ticks.at(-1)).length * DIGIT_WIDTH + AXIS_GAP;
  const columnIds = columns.map(({ id }) => id);
  const xScale = scaleBand(columnIds, [plotLeft, width]).paddingInner(0.28).paddingOuter(0.14);
  const columnWidth = Math.min(xScale.bandwidth(), MAX_COLUMN_WIDTH);
  const textProps = {
    fontFamily: fonts.regular,
    fontSize: typography.small.fontSize,
    fill: colors.mutedText,
  };

  return (
    <View style={styles.chart} onLayout={onLayout}>
      <View aria-hidden>
        <Svg width={width} height={CHART_HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
              <Line x1={plotLeft} x2={width} stroke={colors.divider} />
              <Text {...textProps} x={plotLeft - AXIS_GAP} y={4} textAnchor="end">
                {formatNumber(tick)}
              </Text>
            </G>
          ))}
          {columns.map(({ id, value }) => (
            <Rect
              key={id}
              x={xScale(id) + (xScale.bandwidth() - columnWidth) / 2}
              y={yScale(value)}
              width={columnWidth}
              height={PLOT_BOTTOM - yScale(value)}
              rx={Math.min(3, columnWidth / 3)}
              fill={colors.primary}
              opacity={selectedId === null || id === selectedId ? 1 : opacities.disabled}
            />
          ))}
          {listAxisLabels(columns, xScale).map(({ column, x, textAnchor }) => (
            <Text key={column.id} {...textProps} x={x} y={CHART_HEIGHT - 4} textAnchor={textAnchor}>
              {column.label}
            </Text>
          ))}
        </Svg>
      </View>
      <ColumnSlider
        label={label}
        columns={columns}
        selectedId={selectedId}
        style={[styles.targets, { left: plotLeft }]}
        onSelect={onSelect}
      />
    </View>
  );
};

export default ColumnChart;
