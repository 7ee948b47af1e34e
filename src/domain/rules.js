import Big from 'big.js';

import { findById } from './configuration';
import { computeDistanceM } from './distance';
import { MAX_GPS_ACCURACY_M } from './limits';
import { HOUR_MS, MINUTE_MS } from './time';

/**
 * @typedef {object} Breach
 * @property {string} kind A rule kind, or a system kind such as `gpsMissing`.
 * @property {string | null} ruleId
 * @property {string | null} message The rule's own message.
 * @property {boolean} isBlocking
 * @property {boolean} allowOverride
 * @property {Record<string, unknown>} measurement
 */

const roundToTenth = (number) => Math.round(number * 10) / 10;

const hasCoordinates = ({ lat, lng }) => typeof lat === 'number' && typeof lng === 'number';

const getElapsedMs = (since, transaction) => Date.parse(transaction.capturedAt) - Date.parse(since);

const checkValue = ({ fieldKey, limitValue }, { transaction }, isBeyondLimit) => {
  const value = transaction.values[fieldKey];
  return typeof value === 'number' && isBeyondLimit(value) ? { fieldKey, value, limitValue } : null;
};

const checkGeofence = (params, { transaction, location }) => {
  if (!location || !hasCoordinates(transaction)) return null;
  const distanceM = computeDistanceM(transaction, location);
  return distanceM > location.radiusM + (transaction.gpsAccuracyM ?? 0)
    ? { distanceM: Math.round(distanceM), radiusM: location.radiusM }
    : null;
};

const checkDuplicate = ({ windowMinutes }, { transaction, unit }) => {
  const lastTime = unit.lastTimeByTxType[transaction.txTypeId];
  if (!lastTime) return null;
  const minutes = Math.abs(getElapsedMs(lastTime, transaction)) / MINUTE_MS;
  return minutes < windowMinutes ? { minutes: roundToTenth(minutes) } : null;
};

const checkGap = ({ statuses, maxHours }, { transaction, txType, unit }) => {
  const isLeaving = Boolean(txType.nextStatus) && !statuses.includes(txType.nextStatus);
  const entryIndex =
    unit.statusHistory.findLastIndex(({ status }) => !statuses.includes(status)) + 1;
  const entry = unit.statusHistory[entryIndex];
  if (!isLeaving || !entry) return null;
  const hours = getElapsedMs(entry.since, transaction) / HOUR_MS;
  return hours > maxHours ? { hours: roundToTenth(hours), maxHours, hasArrived: true } : null;
};

const checkDestination = (params, { transaction, unit: { dispatchDestinationId } }) =>
  dispatchDestinationId && dispatchDestinationId !== transaction.locationId
    ? { expectedLocationId: dispatchDestinationId }
    : null;

const checkQuantityDifference = ({ maxPercent }, { transaction, unit, unitType }) => {
  const { dispatchedQuantity } = unit;
  if (!dispatchedQuantity || typeof transaction.quantity !== 'number') return null;
  const percent = new Big(transaction.quantity)
    .minus(dispatchedQuantity)
    .abs()
    .times(100)
    .div(dispatchedQuantity);
  if (percent.lte(maxPercent)) return null;
  return {
    dispatchedQuantity,
    receivedQuantity: transaction.quantity,
    percent: percent.round(1).toNumber(),
    quantityUnit: unitType.quantityUnit,
  };
};

// Each returns the measurement of a breach, or null.
const RULE_CHECKS = {
  requiredPrior: ({ statuses }, { unit }) =>
    statuses.includes(unit.status) ? null : { priorStatus: unit.status },
  forbiddenPrior: ({ statuses }, { unit }) =>
    statuses.includes(unit.status) ? { priorStatus: unit.status } : null,
  maxValue: (params, context) => checkValue(params, context, (value) => value > params.limitValue),
  minValue: (params, context) => checkValue(params, context, (value) => value < params.limitValue),
  geofence: checkGeofence,
  duplicateWithinMinutes: checkDuplicate,
  maxGapHours: checkGap,
  destinationMatch: checkDestination,
  maxQuantityDifference: checkQuantityDifference,
};

const createGpsWarning = (kind, measurement = {}) => ({
  kind,
  ruleId: null,
  message: null,
  isBlocking: false,
  allowOverride: false,
  measurement,
});

const checkGps = ({ transaction, txType }) => {
  if (!txType.requiresGps) return [];
  if (!hasCoordinates(transaction)) return [createGpsWarning('gpsMissing')];
  const { gpsAccuracyM: accuracyM, gpsMocked } = transaction;
  return [
    accuracyM > MAX_GPS_ACCURACY_M &&
      createGpsWarning('gpsInaccurate', { accuracyM: Math.round(accuracyM) }),
    gpsMocked && createGpsWarning('gpsMocked'),
  ].filter(Boolean);
};

/**
 * Evaluates the rules and GPS checks. A rule of an unknown kind is left to the server.
 * @param {{ configuration: import('./configuration').Configuration, transaction: object,
 *   unit: import('./knownUnit').KnownUnit }} parameters `transaction` includes its `quantity`;
 *   `unit` is the state before it.
 * @returns {Breach[]}
 */
export const evaluateRules = ({ configuration, transaction, unit }) => {
  const context = {
    transaction,
    unit,
    txType: findById(configuration.txTypes, transaction.txTypeId),
    location: findById(configuration.locations, transaction.locationId),
    unitType: findById(configuration.unitTypes, transaction.unitTypeId),
  };
  const breaches = [];
  for (const rule of configuration.rules) {
    const isApplicable = !rule.txTypeId || rule.txTypeId === transaction.txTypeId;
    const measurement = isApplicable && RULE_CHECKS[rule.kind]?.(rule.params, context);
    if (measurement) {
      breaches.push({
        kind: rule.kind,
        ruleId: rule.id,
        message: rule.message,
        isBlocking: rule.severity === 'block' && rule.kind !== 'maxGapHours',
        allowOverride: Boolean(rule.allowOverride),
        measurement,
      });
    }
  }
  return [...breaches, ...checkGps(context)];
};
