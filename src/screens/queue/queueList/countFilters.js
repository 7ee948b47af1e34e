import { View } from 'react-native';
import Touchable from '../../../components/buttons/touchable';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

const COUNT_COLORS = { pending: 'primary', sent: 'success', failed: 'danger' };
const MAX_FONT_SCALE = 1.3;

/**
 * The count of each sync state. Pressing one toggles it as the list's filter.
 * @param {{ counts: Record<string, number>, filter?: string,
 *   onToggle: (syncState: string) => void }} props
 */
const CountFilters = ({ counts, filter, onToggle }) => {
  const styles = useStyles(createStyles);
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.counts}>
      {Object.entries(COUNT_COLORS).map(([syncState, color]) => {
        const isSelected = syncState === filter;
        const label = t(`queue.counts.${syncState}`);
        const count = formatNumber(counts[syncState]);
        const countColor = counts[syncState] > 0 ? color : 'mutedText';
        return (
          <Touchable
            key={syncState}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label}, ${count}`}
            style={[styles.count, isSelected && styles.selectedCount]}
            onPress={() => onToggle(syncState)}
          >
            <AppText
              variant="title"
              color={isSelected ? 'background' : countColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {count}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'background' : 'mutedText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default CountFilters;
