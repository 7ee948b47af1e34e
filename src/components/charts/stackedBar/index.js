import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import { getSeriesColor } from '../palette';
import createStyles from './styles';

const BAR_HEIGHT = 16;
const SEGMENT_GAP = 2;
// A share of a fraction of a percent stays visible.
const MIN_SEGMENT_WIDTH = 6;

const layOutSegments = (segments, total, width) => {
  const scale = scaleLinear([0, total], [0, width - segments.length * MIN_SEGMENT_WIDTH]);
  // The largest share takes the first color.
  const largestFirst = [...segments].sort((a, b) => b.value - a.value);
  let nextX = 0;
  return segments.map((segment) => {
    const x = nextX;
    nextX += MIN_SEGMENT_WIDTH + scale(segment.value);
    return {
      ...segment,
      x,
      width: nextX - x,
      color: getSeriesColor(largestFirst.indexOf(segment)),
    };
  });
};

/**
 * The shares of a total, with a legend that gives each value. A tap adds the percentages.
 * @param {{ segments: { id: string, label: string, value: number }[] }} props
 */
const StackedBar = ({ segments }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatNumber, formatPercent } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const [showsPercent, setShowsPercent] = useState(false);
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  const bars = layOutSegments(segments, total, width);
  const formatShare = (value) => `${formatNumber(value)} (${formatPercent((100 * value) / total)})`;

  return (
    <Touchable style={styles.chart} onPress={() => setShowsPercent(!showsPercent)}>
      <View aria-hidden style={styles.bar} onLayout={onLayout}>
        <Svg width={width} height={BAR_HEIGHT}>
          {bars.map((bar, index) => (
            <Rect
              key={bar.id}
              x={bar.x}
              width={bar.width - (index < bars.length - 1 ? SEGMENT_GAP : 0)}
              height={BAR_HEIGHT}
              fill={colors[bar.color]}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {bars.map((bar) => (
          <View key={bar.id} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colors[bar.color] }]} />
            <AppText variant="caption" style={styles.entryText}>
              {`${bar.label} `}
              <AppText variant="captionStrong">
                {showsPercent ? formatShare(bar.value) : formatNumber(bar.value)}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
};

export default StackedBar;
