import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

const BAR_HEIGHT = 8;
// A small value stays visible beside a large one.
const MIN_WIDTH_PERCENT = 2.5;

/**
 * Labelled horizontal bars on one scale, which ends at `maxValue` or else at the largest value.
 * @param {{ bars: { id: string, label: string, detail?: string, value: number, valueText: string,
 *   color: string }[], maxValue?: number }} props `color` is a theme token.
 */
const BarList = ({ bars, maxValue = Math.max(...bars.map(({ value }) => value)) }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const scale = scaleLinear([0, maxValue], [0, 100]);
  const getWidth = (value) => (value > 0 ? Math.max(MIN_WIDTH_PERCENT, scale(value)) : 0);

  return bars.map(({ id, label, detail, value, valueText, color }) => (
    <View key={id} accessible style={styles.row}>
      <View style={styles.texts}>
        <AppText style={styles.label}>
          {label}
          {Boolean(detail) && (
            <AppText variant="caption" color="mutedText">{` · ${detail}`}</AppText>
          )}
        </AppText>
        <AppText variant="label" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surface} />
        <Rect
          width={`${getWidth(value)}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  ));
};

export default BarList;
