import { locations, txTypes } from './soilProject.mjs';
import { buildChain, buildLoadOutStep, buildWeights } from './transactions.mjs';

const HOUR_MS = 3_600_000;

const { northPit, lock3, riversideYard, eastfield, ridgeLandfill } = locations;

const SIGNATURE = {
  signerName: 'R. Bouchard',
  strokes: [
    [120, 300, 150, 110, 220, 90, 250, 150, 160, 210, 270, 300],
    [330, 240, 380, 190, 400, 280, 460, 180, 500, 270, 570, 190, 620, 260, 720, 200, 880, 180],
  ],
};

const buildReceiveStep = (location, netWeight, otherValues) => ({
  txType: txTypes.receive,
  location,
  afterMinutes: 88,
  values: { ...buildWeights(netWeight), ...otherValues },
});

const buildWeighStep = (netWeight) => ({
  txType: txTypes.weigh,
  location: riversideYard,
  afterMinutes: 39,
  values: buildWeights(netWeight),
});

/**
 * Builds recent loads that each show one anomaly or custody feature.
 * @param {number} now Epoch milliseconds.
 * @returns {Record<string, object[]>} The chain of each load.
 */
export const buildNotableLoads = (now) => {
  const buildLoad = (unitId, hoursAgo, steps) =>
    buildChain(unitId, now - hoursAgo * HOUR_MS, steps);

  return {
    outsideGeofence: buildLoad('TL-21001', 50, [
      buildLoadOutStep(0, northPit, ridgeLandfill, 21.5),
      { ...buildWeighStep(21.46), lat: 45.4415, lng: -73.6064, pictureName: 'truck-yellow' },
      buildReceiveStep(ridgeLandfill, 21.44, { driverSignature: SIGNATURE }),
      {
        txType: txTypes.dispose,
        location: ridgeLandfill,
        afterMinutes: 102,
        values: { cell: 'Cell 4' },
      },
    ]),
    overdue: buildLoad('TL-21002', 26, [buildLoadOutStep(1, northPit, ridgeLandfill, 20.8)]),
    short: buildLoad('TL-21003', 5, [
      buildLoadOutStep(2, lock3, ridgeLandfill, 22.1),
      buildReceiveStep(ridgeLandfill, 19.01),
    ]),
    overridden: buildLoad('TL-21004', 29, [
      { ...buildReceiveStep(eastfield, 19.6), overrideReason: 'Driver has a paper ticket' },
    ]),
    wrongDestination: buildLoad('TL-21005', 75, [
      buildLoadOutStep(3, northPit, eastfield, 20.2),
      buildReceiveStep(ridgeLandfill, 20.16),
    ]),
    overweight: buildLoad('TL-21006', 98, [
      buildLoadOutStep(4, lock3, eastfield, 28.3),
      buildReceiveStep(eastfield, 28.22),
    ]),
    refused: buildLoad('TL-21007', 52, [
      buildLoadOutStep(5, lock3, eastfield, 19.4),
      {
        txType: txTypes.refuse,
        location: eastfield,
        afterMinutes: 51,
        values: { reason: 'Debris in the load' },
      },
    ]),
    mistyped: buildLoad('TL-21008', 7, [
      buildLoadOutStep(6, northPit, ridgeLandfill, 12.6),
      buildReceiveStep(ridgeLandfill, 21.55),
    ]),
    firstInTransit: buildLoad('TL-21009', 1.2, [
      buildLoadOutStep(7, northPit, ridgeLandfill, 21.2),
      buildWeighStep(21.18),
    ]),
    secondInTransit: buildLoad('TL-21010', 0.4, [buildLoadOutStep(8, lock3, ridgeLandfill, 19.8)]),
    firstClockSkew: buildLoad('TL-21011', 0.1, [buildLoadOutStep(9, northPit, eastfield, 20.4)]),
    secondClockSkew: buildLoad('TL-21012', 0, [buildLoadOutStep(10, northPit, eastfield, 22.3)]),
  };
};
