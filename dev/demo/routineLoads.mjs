import { TZDate } from '@date-fns/tz';
import { addMinutes, isWeekend, set, subDays } from 'date-fns';
import { locations, soilConfiguration, txTypes } from './soilProject.mjs';
import { buildChain, buildLoadOutStep, buildWeights } from './transactions.mjs';

const DAY_COUNT = 30;
const FIRST_LOAD_NUMBER = 20001;
const MINUTES_BETWEEN_LOADS = 34;
const STOCKPILE_ID = 'SP-01';

const { northPit, lock3, riversideYard, eastfield, ridgeLandfill } = locations;

// Spreads weights over 18 to 24 t without randomness, so that every load of the data is the same.
const getNetWeight = (loadNumber) => 18 + ((loadNumber * 137) % 600) / 100;

const buildReceiveStep = (location, afterMinutes, netWeight) => ({
  txType: txTypes.receive,
  location,
  afterMinutes,
  values: buildWeights(netWeight - 0.06),
});

const buildStockpileStep = (txType, afterMinutes, weight) => ({
  txType,
  location: riversideYard,
  afterMinutes,
  stockpileUnitId: STOCKPILE_ID,
  values: { weight: Number(weight.toFixed(2)) },
});

const DISPOSE_STEP = {
  txType: txTypes.dispose,
  location: ridgeLandfill,
  afterMinutes: 102,
  values: { cell: 'Cell 4' },
};

const buildLandfillRoute = (loadNumber, origin, netWeight) => [
  buildLoadOutStep(loadNumber, origin, ridgeLandfill, netWeight),
  {
    txType: txTypes.weigh,
    location: riversideYard,
    afterMinutes: 39,
    values: { ...buildWeights(netWeight - 0.04), scaleTicket: `S-${loadNumber + 41000}` },
  },
  buildReceiveStep(ridgeLandfill, 88, netWeight),
  DISPOSE_STEP,
];

const buildTreatmentRoute = (loadNumber, origin, netWeight) => [
  buildLoadOutStep(loadNumber, origin, eastfield, netWeight),
  buildReceiveStep(eastfield, 47, netWeight),
];

const buildStockpileRoute = (loadNumber, origin, netWeight) => [
  buildLoadOutStep(loadNumber, origin, riversideYard, netWeight),
  buildReceiveStep(riversideYard, 24, netWeight),
  buildStockpileStep(txTypes.addToStockpile, 30, netWeight - 0.06),
];

const buildDrawRoute = (loadNumber, origin, netWeight) => [
  buildStockpileStep(txTypes.drawFromStockpile, 0, netWeight),
  { ...buildLoadOutStep(loadNumber, riversideYard, ridgeLandfill, netWeight), afterMinutes: 8 },
  buildReceiveStep(ridgeLandfill, 61, netWeight),
  DISPOSE_STEP,
];

// Two loads enter the stockpile before one leaves it.
const ROUTE_CYCLE = [
  buildLandfillRoute,
  buildStockpileRoute,
  buildLandfillRoute,
  buildTreatmentRoute,
  buildStockpileRoute,
  buildLandfillRoute,
  buildDrawRoute,
];

const listStartTimes = (now) => {
  const today = new TZDate(now, soilConfiguration.project.timeZone);
  return Array.from({ length: DAY_COUNT }, (_, index) => subDays(today, DAY_COUNT - index)).flatMap(
    (day, dayIndex) => {
      const loadCount = isWeekend(day) ? dayIndex % 3 : 10 + ((dayIndex * 5) % 7);
      const firstStart = set(day, { hours: 7, minutes: 4 + dayIndex });
      return Array.from({ length: loadCount }, (_, index) =>
        addMinutes(firstStart, index * MINUTES_BETWEEN_LOADS).getTime(),
      );
    },
  );
};

/**
 * Builds a month of loads that break no rule, up to yesterday.
 * @param {number} now Epoch milliseconds.
 * @returns {object[]}
 */
export const buildRoutineLoads = (now) =>
  listStartTimes(now).flatMap((startTime, index) => {
    const loadNumber = FIRST_LOAD_NUMBER + index;
    const origin = index % 3 === 1 ? lock3 : northPit;
    const buildRoute = ROUTE_CYCLE[index % ROUTE_CYCLE.length];
    const steps = buildRoute(loadNumber, origin, getNetWeight(loadNumber));
    return buildChain(`TL-${loadNumber}`, startTime, steps);
  });
