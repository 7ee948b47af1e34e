import { DAY_MS, encodeTicket, findById, HOUR_MS, MINUTE_MS } from '../../src/domain';
import {
  deleteQueueItem,
  loadQueueItem,
  readScan,
  retryQueueItem,
  selectConfiguration,
  selectUser,
} from '../../src/redux';
import { locations, txTypes } from '../fakes/api';
import { secondVersion, thirdVersion } from './configurations';
import { createFaultyPhone } from './faultyPhone';
import { createRandom } from './random';
import { SUPERVISOR_NAME } from './tenant';

/**
 * @typedef {object} SavedRecord
 * @property {object} transaction As it is posted.
 * @property {number} clockOffsetMs Of the phone that saved it.
 */

export const OPERATOR_NAMES = ['pit', 'gate'];

const LOAD_COUNT = 5;
// No rule's limit is a multiple of this, so network latency never decides a breach.
const STEP_INTERVAL_MS = 7 * MINUTE_MS;
const CLOCK_OFFSETS_MS = [0, 0, 20_000, -20_000, 5 * MINUTE_MS, -3 * HOUR_MS, 3 * HOUR_MS];
const FAULT_ERROR_CODES = ['storageFailed', 'photoFailed'];

const planLoad = (random, index) => ({
  unitId: `TL-${10000 + index}`,
  loadOut: null,
  steps: [
    { txType: txTypes.loadOut, location: locations.pit },
    random.isChosen(50) && { txType: txTypes.weigh, location: locations.pit },
    random.isChosen(85) && { txType: txTypes.receive, location: locations.landfill },
    random.isChosen(30) && { txType: txTypes.weigh, location: locations.landfill },
    random.isChosen(80) && {
      txType: random.pickItem([txTypes.dispose, txTypes.merge]),
      location: locations.landfill,
    },
  ].filter(Boolean),
});

const createPhones = (seed, tenant, { random, lateRequests }) =>
  Promise.all(
    [...OPERATOR_NAMES, SUPERVISOR_NAME].map((name) =>
      createFaultyPhone({
        tenant,
        name,
        lateRequests,
        random: createRandom(`${seed}/${name}`),
        location: name === 'pit' ? locations.pit : locations.landfill,
        clockOffsetMs: random.pickItem(CLOCK_OFFSETS_MS),
      }),
    ),
  );

const captureStep = async ({ app, location }, { random, load, txType, capturedAt }) => {
  if (txType === txTypes.receive && load.loadOut && random.isChosen(50)) {
    await app.dispatch(readScan(encodeTicket(load.loadOut)));
  }
  const form = app.createForm(txType, {
    unitId: load.unitId,
    inputs: txType.quantityField
      ? { [txType.quantityField]: `${17 + random.nextInteger(6)}.125` }
      : {},
    photos: txType.photoMin > 0 ? [await app.takePhoto()] : [],
    fix: random.isChosen(90)
      ? { lat: location.lat, lng: location.lng, accuracyM: 6, isMocked: false }
      : null,
    destinationLocationId: random.pickItem([
      locations.landfill.id,
      locations.landfill.id,
      locations.pit.id,
    ]),
    stockpileUnitId: 'SP-01',
    capturedAt,
  });
  const [transaction] = (await app.saveForm(form, 'Paper ticket shown')).transactions;
  if (txType === txTypes.loadOut) Object.assign(load, { loadOut: transaction });
  return transaction;
};

/**
 * Runs a seeded day of captures and faults on three phones, then lets every phone finish syncing.
 * @param {number} seed
 * @param {import('./tenant').Tenant} tenant
 * @returns {Promise<{ phones: import('./faultyPhone').FaultyPhone[], records: SavedRecord[] }>}
 *   The phones that are still signed in, and the records in the order in which they happened.
 */
export const runScenario = async (seed, tenant) => {
  const random = createRandom(seed);
  const lateRequests = [];
  const phones = await createPhones(seed, tenant, { random, lateRequests });
  const loads = Array.from({ length: LOAD_COUNT }, (_, index) => planLoad(random, index));
  const unpublishedVersions = [secondVersion, thirdVersion];
  const records = new Map();
  let deactivatedPhone = null;
  let simulatedTime = Math.floor((Date.now() - DAY_MS) / MINUTE_MS) * MINUTE_MS + 30_000;

  const runWithFault = (phone, act) => {
    if (random.isChosen(15)) return phone.runAndKill(act);
    return random.isChosen(10) ? phone.runWithFullStorage(act) : act();
  };

  const recordNextStep = async (load) => {
    const { txType, location } = load.steps.shift();
    const phone = random.pickItem(phones.filter((item) => item.location === location));
    const { clockOffsetMs } = phone.device;
    if (!findById(phone.app.select(selectConfiguration)?.txTypes ?? [], txType.id)) return;
    simulatedTime += STEP_INTERVAL_MS;
    // The deactivation happened in real time, so a capture after it must be in real time too.
    const capturedAt =
      (phone === deactivatedPhone ? Date.now() + 30_000 : simulatedTime) + clockOffsetMs;

    await runWithFault(phone, async () => {
      try {
        const { quantity, ...transaction } = await captureStep(phone, {
          random,
          load,
          txType,
          capturedAt,
        });
        records.set(transaction.id, { transaction, clockOffsetMs });
      } catch (error) {
        if (!FAULT_ERROR_CODES.includes(error.code)) throw error;
      }
    });
    // A save can be committed although its process is killed before it returns.
    for (const { id } of phone.app.getRows().filter((row) => !records.has(row.id))) {
      const { transaction } = await phone.app.dispatch(loadQueueItem(id));
      records.set(id, { transaction, clockOffsetMs });
    }
  };

  const deliverLateRequest = () =>
    lateRequests
      .splice(random.nextInteger(lateRequests.length), 1)[0]()
      .catch(() => {});

  const handleFailedItem = async ({ app }) => {
    const [row] = app.getRows('failed');
    if (row) await app.dispatch(random.pickItem([retryQueueItem, deleteQueueItem])(row.id));
  };

  const runRandomEvents = async () => {
    const syncingPhones = phones.filter(() => random.isChosen(20));
    await Promise.all(syncingPhones.map((phone) => runWithFault(phone, () => phone.app.syncNow())));
    if (lateRequests.length > 0 && random.isChosen(30)) await deliverLateRequest();
    if (random.isChosen(30)) await handleFailedItem(random.pickItem(phones));
    if (unpublishedVersions.length > 0 && random.isChosen(8))
      await tenant.publish(unpublishedVersions.shift());
    if (!deactivatedPhone && random.isChosen(3)) {
      deactivatedPhone = phones[random.nextInteger(OPERATOR_NAMES.length)];
      await tenant.deactivateUser(deactivatedPhone.name);
    }
  };

  phones.forEach((phone) => Object.assign(phone, { hasNetworkFaults: true }));
  while (loads.some(({ steps }) => steps.length > 0)) {
    await recordNextStep(random.pickItem(loads.filter(({ steps }) => steps.length > 0)));
    await runRandomEvents();
  }

  phones.forEach((phone) => Object.assign(phone, { hasNetworkFaults: false }));
  await Promise.all(phones.map(({ app }) => app.syncNow()));
  while (lateRequests.length > 0) await deliverLateRequest();
  await Promise.all(phones.map(({ app }) => app.syncNow()));

  return {
    phones: phones.filter(({ app }) => app.select(selectUser)),
    records: [...records.values()],
  };
};
