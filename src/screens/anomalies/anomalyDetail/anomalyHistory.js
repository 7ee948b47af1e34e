import { View } from 'react-native';
import LabelledText from '../../../components/lists/labelledText';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

/**
 * Every change of an anomaly, oldest first.
 * @param {{ history: import('../../../api/schema').components['schemas']['AnomalyHistoryEntry'][] }} props
 */
const AnomalyHistory = ({ history }) => {
  const styles = useStyles(createStyles);
  const { t, formatDateTime } = useTranslation();
  return (
    <LabelledText label={t('anomalies.history.title')}>
      {history.map(({ action, userName, comment, createdAt }) => (
        <View key={`${createdAt} ${action}`} accessible style={styles.historyEntry}>
          <AppText>
            {t(`anomalies.history.${action}`, { name: userName })}
            <AppText
              variant="caption"
              color="mutedText"
            >{` · ${formatDateTime(createdAt)}`}</AppText>
          </AppText>
          {Boolean(comment) && <AppText style={styles.historyComment}>{comment}</AppText>}
        </View>
      ))}
    </LabelledText>
  );
};

export default AnomalyHistory;
