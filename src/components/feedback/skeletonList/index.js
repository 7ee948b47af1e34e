import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

/**
 * Placeholder rows for a list that is loading.
 * @param {{ rowCount?: number }} props
 */
const SkeletonList = ({ rowCount = 6 }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </View>
  );
};

export default SkeletonList;
