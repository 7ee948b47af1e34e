import { callWithSession, isSessionCurrent } from './session';

// Bounds the memory of a first download, and the work that an interruption loses.
const MAX_BUFFERED_UNIT_COUNT = 100_000;

const toListedUnit = (unit) => ({
  id: unit.id,
  unitTypeId: unit.unitTypeId,
  originLocationId: unit.originLocationId,
  statusSince: unit.statusSince,
  destinationLocationId: unit.destinationLocationId,
  dispatchedQuantity: unit.dispatchedQuantity,
  balance: unit.balance,
});

/**
 * Downloads the unit statuses of a project that changed since the last download.
 * @param {import('../context/services').Services} services
 * @param {import('../db/account').Account} account
 * @param {string} projectId
 */
export const downloadStatuses = async (services, account, projectId) => {
  const session = account.session.get();
  const { sentSequence } = account.syncState.get();
  const writer = account.units.createWriter(projectId);
  const listedUnits = new Map(account.listedUnits.get()[projectId]?.map((unit) => [unit.id, unit]));
  let { cursor, coveredSequence = 0 } = account.downloads.get()[projectId] ?? {};
  if (account.units.corruptProjectIds.delete(projectId)) cursor = undefined;
  let bufferedCount = 0;

  const addUnit = (unit) => {
    writer.add(unit);
    if (unit.destinationLocationId || typeof unit.balance === 'number') {
      listedUnits.set(unit.id, toListedUnit(unit));
    } else {
      listedUnits.delete(unit.id);
    }
  };

  // The cursor is stored after the units that precede it.
  const storeProgress = async () => {
    if (!isSessionCurrent(account, session)) return;
    await writer.flush();
    await account.store.write((batch) => {
      if (!isSessionCurrent(account, session)) return;
      const downloads = { ...account.downloads.get(), [projectId]: { cursor, coveredSequence } };
      account.downloads.set(batch, downloads);
      if (bufferedCount === 0) return;
      const units = { ...account.listedUnits.get(), [projectId]: [...listedUnits.values()] };
      account.listedUnits.set(batch, units);
    });
    bufferedCount = 0;
  };

  try {
    let page;
    do {
      if (bufferedCount >= MAX_BUFFERED_UNIT_COUNT) await storeProgress();
      page = await callWithSession(services, account, {
        operation: 'listUnitStatuses',
        parameters: { project: projectId, cursor },
      });
      page.items.forEach(addUnit);
      bufferedCount += page.items.length;
      cursor = page.nextCursor;
    } while (page.hasMore);
    coveredSequence = sentSequence;
  } finally {
    await storeProgress();
  }
};
