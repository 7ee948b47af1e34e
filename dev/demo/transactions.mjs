import { randomUUID } from 'node:crypto';
import { soilConfiguration, txTypes, unitTypes } from './soilProject.mjs';

const MINUTE_MS = 60_000;
const VERSION_2_AGE_MS = 27 * 60 * MINUTE_MS;
const TARE = 13.1;

const PICTURE_NAMES = ['truck-yellow', 'truck-blue', 'truck-red'];
const PLATES = ['L52 4107', 'L81 9926', 'F37 2254', 'L64 0718', 'F90 3361'];

const roundWeight = (weight) => Number(weight.toFixed(2));
const roundCoordinate = (degrees) => Number(degrees.toFixed(6));

// Version 2 adds the overdue rule. Under it, loading an old dispatch before its arrival would
// leave a cleared anomaly on every load of the month.
const getConfigVersion = (startTime) => (Date.now() - startTime < VERSION_2_AGE_MS ? 2 : 1);

/**
 * Returns gross and tare values that give the net weight.
 * @param {number} netWeight
 */
export const buildWeights = (netWeight) => ({ gross: roundWeight(netWeight + TARE), tare: TARE });

/**
 * Builds a Load out step.
 * @param {number} loadNumber Selects the truck.
 * @param {object} origin
 * @param {object} destination
 * @param {number} netWeight
 */
export const buildLoadOutStep = (loadNumber, origin, destination, netWeight) => ({
  txType: txTypes.loadOut,
  location: origin,
  destinationLocationId: destination.id,
  pictureName: PICTURE_NAMES[loadNumber % PICTURE_NAMES.length],
  values: {
    ...buildWeights(netWeight),
    soilClass: destination.kind === 'treatment' ? 'Above C' : 'B–C',
    plate: PLATES[loadNumber % PLATES.length],
    isCovered: true,
  },
});

/**
 * Builds the transactions of one truckload. A step has `txType`, `location`, `afterMinutes` since
 * the start, and any transaction properties.
 * @param {string} unitId
 * @param {number} startTime Epoch milliseconds.
 * @param {object[]} steps
 * @returns {object[]}
 */
export const buildChain = (unitId, startTime, steps) => {
  const ids = steps.map(() => randomUUID());
  return steps.map(({ txType, location, afterMinutes = 0, ...properties }, index) => ({
    id: ids[index],
    previousTransactionId: ids[index - 1],
    projectId: soilConfiguration.project.id,
    configVersion: getConfigVersion(startTime),
    locationId: location.id,
    unitId,
    unitTypeId: unitTypes.truckload.id,
    txTypeId: txType.id,
    capturedAt: new Date(startTime + afterMinutes * MINUTE_MS).toISOString(),
    lat: roundCoordinate(location.lat + 0.0002 * index),
    lng: roundCoordinate(location.lng - 0.0003),
    gpsAccuracyM: 6 + index,
    ...properties,
  }));
};
