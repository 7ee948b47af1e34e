import Hourglass from 'lucide-react-native/icons/hourglass';
import Banner from '../../../components/feedback/banner';
import LabelledText from '../../../components/lists/labelledText';
import { useAnomalyText } from '../../../hooks/useAnomalyText';
import { useLabels } from '../../../hooks/useLabels';
import { useTranslation } from '../../../translations';

/**
 * The rule that was breached, and what helps to judge the breach.
 * @param {{ detail: import('../../../api/schema').components['schemas']['AnomalyDetail'] }} props
 */
const AnomalyFacts = ({ detail: { anomaly, transaction, destinationLastSyncAt } }) => {
  const { t, formatDateTime, formatDistance } = useTranslation();
  const { getLocationName } = useLabels(transaction.configVersion);
  const { describeContext } = useAnomalyText(transaction.configVersion);
  const { kind, message, measurement, overrideReason } = anomaly;
  const { destinationLocationId, hasArrived, radiusM, dispatchedQuantity } = measurement;
  const isAwaited = kind === 'maxGapHours' && destinationLocationId && !hasArrived;

  const describeLastSync = () =>
    t(destinationLastSyncAt ? 'anomalies.detail.lastSync' : 'anomalies.detail.neverSynced', {
      location: getLocationName(destinationLocationId),
      time: destinationLastSyncAt && formatDateTime(destinationLastSyncAt),
    });
  const ruleText = message || t(`anomalies.checks.${kind}`, { defaultValue: '' });

  return (
    <>
      {anomaly.isCleared && <Banner tone="success" message={t('anomalies.detail.cleared')} />}
      {anomaly.isWaitingForSync && (
        <Banner
          icon={Hourglass}
          title={t('anomalies.waitingForSync')}
          message={t('anomalies.detail.waiting')}
        />
      )}
      {Boolean(ruleText) && <LabelledText label={t('anomalies.detail.rule')} text={ruleText} />}
      {radiusM !== undefined && (
        <LabelledText
          label={t('anomalies.detail.site')}
          text={t('anomalies.detail.radius', {
            location: getLocationName(anomaly.locationId),
            radius: formatDistance(radiusM),
          })}
        />
      )}
      {dispatchedQuantity !== undefined && (
        <LabelledText label={t('anomalies.detail.quantities')} text={describeContext(anomaly)} />
      )}
      {Boolean(isAwaited) && (
        <LabelledText label={t('transaction.destination')} text={describeLastSync()} />
      )}
      {Boolean(overrideReason) && (
        <LabelledText label={t('anomalies.detail.overrideReason')} text={overrideReason} />
      )}
    </>
  );
};

export default AnomalyFacts;
