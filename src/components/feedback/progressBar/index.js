import { View } from 'react-native';
import { useStyles } from '../../../themes';
import createStyles from './styles';

/**
 * A horizontal bar filled to `fraction`, from 0 to 1.
 * @param {{ fraction: number, label: string }} props
 */
const ProgressBar = ({ fraction, label }) => {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

export default ProgressBar;
