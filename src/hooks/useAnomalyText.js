import {
  findById,
  getCommonQuantityUnit,
  HOUR_MS,
  isQuantityField,
  matchUnitTypes,
  MINUTE_MS,
} from '../domain';
import { useTranslation } from '../translations';
import { useLabels } from './useLabels';

const describePrior = ({ txTypeId, measurement: { priorStatus } }, { t, labels }) =>
  t(priorStatus === 'new' ? 'anomalies.facts.noEarlierRecord' : 'anomalies.facts.priorStatus', {
    type: labels.getTxTypeName(txTypeId),
    status: labels.getStatusLabel(priorStatus),
  });

const describeValue = (anomaly, { t, labels, formatNumber, formatQuantity }) => {
  const { kind, unitId, txTypeId, measurement } = anomaly;
  const { txTypes, unitTypes } = labels.configuration;
  const txType = findById(txTypes, txTypeId);
  const field = txType?.fields.find(({ key }) => key === measurement.fieldKey);
  const quantityUnit =
    field &&
    isQuantityField(txType, field.key) &&
    getCommonQuantityUnit(matchUnitTypes(unitTypes, unitId));
  const formatValue = (value) =>
    quantityUnit ? formatQuantity(value, quantityUnit) : formatNumber(value);
  return t(`anomalies.facts.${kind}`, {
    field: field?.label ?? t('anomalies.facts.removedField'),
    value: formatValue(measurement.value),
    limit: formatValue(measurement.limitValue),
  });
};

// Each states the measured fact, or returns null if the anomaly has no usable measurement.
const FACT_FORMATTERS = {
  requiredPrior: describePrior,
  forbiddenPrior: describePrior,
  maxValue: describeValue,
  minValue: describeValue,
  geofence: ({ measurement }, { t, formatDistance }) =>
    t('anomalies.facts.geofence', { distance: formatDistance(measurement.distanceM) }),
  duplicateWithinMinutes: ({ txTypeId, measurement }, { t, labels, formatDuration }) =>
    t('anomalies.facts.duplicate', {
      type: labels.getTxTypeName(txTypeId),
      duration: formatDuration(measurement.minutes * MINUTE_MS),
    }),
  maxGapHours: ({ measurement: { hours, hasArrived } }, { t, formatDuration }) =>
    t(hasArrived ? 'anomalies.facts.arrivedLate' : 'anomalies.facts.notArrived', {
      duration: formatDuration(hours * HOUR_MS),
    }),
  destinationMatch: ({ measurement }, { t, labels }) =>
    t('anomalies.facts.destinationMatch', {
      location: labels.getLocationName(measurement.expectedLocationId),
    }),
  maxQuantityDifference: ({ measurement }, { t, formatPercent }) => {
    const { percent, dispatchedQuantity, receivedQuantity } = measurement;
    if (percent === undefined) return null;
    return t(
      receivedQuantity < dispatchedQuantity ? 'anomalies.facts.less' : 'anomalies.facts.more',
      {
        percent: formatPercent(Math.abs(percent)),
      },
    );
  },
  clockSkew: ({ measurement: { skewSeconds } }, { t, formatDuration }) => {
    if (!skewSeconds) return null;
    return t(skewSeconds < 0 ? 'anomalies.facts.clockFast' : 'anomalies.facts.clockSlow', {
      duration: formatDuration(Math.abs(skewSeconds) * 1000),
    });
  },
  gpsInaccurate: ({ measurement }, { t, formatDistance }) =>
    t('anomalies.facts.gpsInaccurate', { distance: formatDistance(measurement.accuracyM) }),
  stockpileOverdrawn: ({ measurement }, { t, formatQuantity }) =>
    t('anomalies.facts.stockpileOverdrawn', {
      quantity: formatQuantity(measurement.excessQuantity, measurement.quantityUnit),
      stockpile: measurement.stockpileUnitId,
    }),
};

/**
 * Returns the functions that word an anomaly: its kind, its measured fact, and its circumstances.
 * @param {number} [configVersion] See `useLabels`.
 */
export const useAnomalyText = (configVersion) => {
  const translator = useTranslation();
  const labels = useLabels(configVersion);
  const { t, formatQuantity } = translator;

  const getKindName = (kind) =>
    t(`anomalies.kinds.${kind}`, { defaults: [{ scope: 'anomalies.kinds.unknown' }] });

  const describeContext = ({ locationId, txTypeId, measurement }) => {
    const { dispatchedQuantity, receivedQuantity, quantityUnit } = measurement;
    if (dispatchedQuantity !== undefined) {
      return t('anomalies.sentAndReceived', {
        sent: formatQuantity(dispatchedQuantity, quantityUnit),
        received: formatQuantity(receivedQuantity, quantityUnit),
      });
    }
    const location = labels.getLocationName(locationId);
    if (!measurement.destinationLocationId)
      return `${location} · ${labels.getTxTypeName(txTypeId)}`;
    const destination = labels.getLocationName(measurement.destinationLocationId);
    return t('units.route', { origin: location, destination });
  };

  return {
    getKindName,
    describeContext,
    describeFact: (anomaly) =>
      FACT_FORMATTERS[anomaly.kind]?.(anomaly, { ...translator, labels }) ??
      getKindName(anomaly.kind),
  };
};
