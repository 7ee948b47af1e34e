import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useSelector } from 'react-redux';
import Banner from '../../../components/feedback/banner';
import { getAnomalyIcon, getAnomalyTone } from '../../../constants/anomalies';
import { ROUTES } from '../../../constants/routes';
import { useAnomalyText } from '../../../hooks/useAnomalyText';
import { selectIsSupervisor } from '../../../redux';
import { useTranslation } from '../../../translations';

const AnomalyNote = ({ anomaly, configVersion }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { describeFact } = useAnomalyText(configVersion);
  const isSupervisor = useSelector(selectIsSupervisor);
  const { id, kind, status = 'open', isWaitingForSync } = anomaly;
  const parts = [describeFact(anomaly)];
  if (status !== 'open') parts.push(t(`anomalies.statuses.${status}`));
  else if (isWaitingForSync) parts.push(t('anomalies.waitingForSync'));

  // A warning of this device has no `id` until the server raises its anomaly.
  const openAnomaly = () => navigation.push(ROUTES.ANOMALY_DETAIL, { anomalyId: id });
  return (
    <Banner
      tone={getAnomalyTone(anomaly)}
      icon={getAnomalyIcon(kind)}
      message={parts.join(' · ')}
      onPress={isSupervisor && id ? openAnomaly : undefined}
    />
  );
};

const CorrectionNote = ({ correction: { kind, userName, createdAt, reason } }) => {
  const { t, formatDateTime } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon={kind === 'void' ? CircleSlash : Pencil}
      title={t(`units.step.corrections.${kind}`, { name: userName })}
      message={`${reason}\n${formatDateTime(createdAt)}`}
    />
  );
};

// Links a merge or split to its other unit: the stockpile from a load, the load from a stockpile.
const StockpileLink = ({ transaction, chainUnitId, kind }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isStockpileChain = transaction.stockpileUnitId === chainUnitId;
  const unitId = isStockpileChain ? transaction.unitId : transaction.stockpileUnitId;
  const isOutgoing = (kind === 'merge') !== isStockpileChain;
  return (
    <Banner
      icon={isStockpileChain ? Truck : Layers}
      message={t(isOutgoing ? 'units.step.intoUnit' : 'units.step.fromUnit', { unitId })}
      onPress={() => navigation.push(ROUTES.UNIT_DETAIL, { unitId })}
    />
  );
};

/**
 * What a reader of the chain must not miss about a step, as siblings in their parent's column.
 * @param {{ step: import('./chainSteps').ChainStep, chainUnitId: string,
 *   text: ReturnType<typeof import('./useStepText').useStepText> }} props
 */
const StepNotes = ({ step: { transaction, anomalies }, chainUnitId, text }) => {
  const { t, translateError } = useTranslation();
  const { stockpileUnitId, overrideReason, syncError, corrections = [] } = transaction;
  return (
    <>
      {Boolean(stockpileUnitId) && (
        <StockpileLink
          transaction={transaction}
          chainUnitId={chainUnitId}
          kind={text.txType?.kind}
        />
      )}
      {Boolean(text.refusalReason) && (
        <Banner
          tone="warning"
          icon={Ban}
          message={t('units.step.refusal', { reason: text.refusalReason })}
        />
      )}
      {anomalies.map((anomaly) => (
        <AnomalyNote
          key={anomaly.ruleId ?? anomaly.kind}
          anomaly={anomaly}
          configVersion={transaction.configVersion}
        />
      ))}
      {Boolean(overrideReason) && (
        <Banner
          tone="neutral"
          icon={ShieldAlert}
          message={t('units.step.override', { reason: overrideReason })}
        />
      )}
      {corrections.map((correction) => (
        <CorrectionNote key={correction.id} correction={correction} />
      ))}
      {syncError && <Banner tone="danger" message={translateError(syncError)} />}
    </>
  );
};

export default StepNotes;
