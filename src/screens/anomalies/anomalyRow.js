import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Badge from '../../components/feedback/badge';
import ListRow from '../../components/lists/listRow';
import AppText from '../../components/text/appText';
import { getAnomalyIcon, getAnomalyTone } from '../../constants/anomalies';
import { ROUTES } from '../../constants/routes';
import { useAnomalyText } from '../../hooks/useAnomalyText';
import { useTranslation } from '../../translations';

const STATUS_BADGES = {
  acknowledged: { icon: Eye, tone: 'info' },
  resolved: { icon: Check, tone: 'success' },
};

/**
 * An anomaly in a list. With `isGroup` it stands for its whole group, and opens that.
 * @param {{ anomaly: import('../../api/schema').components['schemas']['Anomaly'],
 *   isGroup?: boolean }} props
 */
const AnomalyRow = ({ anomaly, isGroup = false }) => {
  const navigation = useNavigation();
  const { t, formatTime } = useTranslation();
  const { describeFact, describeContext, getKindName } = useAnomalyText();
  const { id, kind, unitId, status, severity, groupKey, groupCount } = anomaly;
  const isWaiting = anomaly.isWaitingForSync && status === 'open';
  const tone = getAnomalyTone(anomaly);

  const describeCircumstances = () => {
    if (isWaiting) return t('anomalies.waitingForSync');
    return isGroup ? t('anomalies.group.count', { count: groupCount }) : describeContext(anomaly);
  };

  return (
    <ListRow
      icon={isWaiting ? Hourglass : getAnomalyIcon(kind)}
      tone={tone}
      title={isGroup ? getKindName(kind) : describeFact(anomaly)}
      detail={
        <AppText variant="unitId">{isGroup ? `${unitId} +${groupCount - 1}` : unitId}</AppText>
      }
      subtitle={describeCircumstances()}
      trailing={
        <>
          <AppText variant="caption" color="mutedText">
            {formatTime(anomaly.occurredAt)}
          </AppText>
          {status === 'open' ? (
            <Badge label={t(`anomalies.severities.${severity}`)} tone={tone} />
          ) : (
            <Badge label={t(`anomalies.statuses.${status}`)} {...STATUS_BADGES[status]} />
          )}
        </>
      }
      onPress={() =>
        isGroup
          ? navigation.navigate(ROUTES.ANOMALY_GROUP, { groupKey })
          : navigation.navigate(ROUTES.ANOMALY_DETAIL, { anomalyId: id })
      }
    />
  );
};

export default AnomalyRow;
