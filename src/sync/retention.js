import { deleteUnusedPhotos, removeQueueItems } from '../db/cleanup';
import { forEachChunk } from '../db/scheduling';
import { createKnownUnit, DAY_MS, mergeTicket } from '../domain';

/** @typedef {import('../db/account').Account} Account */

const RETENTION_MS = 30 * DAY_MS;
const ITEMS_PER_WRITE = 50;

/**
 * Removes the items that were sent over 30 days ago and that the server has confirmed since.
 * @param {Account} account
 * @param {number} now
 */
export const removeOldSentItems = (account, now) => {
  const { verifiedSequence } = account.syncState.get();
  const oldIds = account.queue
    .listRows()
    .filter(
      ({ syncState, sentSequence, sentMs }) =>
        syncState === 'sent' && sentSequence <= verifiedSequence && now - sentMs > RETENTION_MS,
    )
    .map(({ id }) => id);
  return forEachChunk(oldIds, ITEMS_PER_WRITE, async (ids) => {
    const photoIds = await account.store.write((batch) => removeQueueItems(account, batch, ids));
    await deleteUnusedPhotos(account, photoIds);
  });
};

/**
 * Removes the scanned tickets that are over 30 days old or whose dispatch the server knows.
 * @param {Account} account
 * @param {number} now
 */
export const removeObsoleteTickets = async (account, now) => {
  const obsoleteIds = new Set();
  await forEachChunk(account.tickets.get(), 1, async ([ticket]) => {
    const serverUnit = await account.units.findUnit(ticket.projectId, ticket.unitId);
    const isNeeded = mergeTicket(createKnownUnit(ticket.unitId, serverUnit), [], ticket).length > 0;
    if (!isNeeded || now - ticket.scannedAt > RETENTION_MS) obsoleteIds.add(ticket.id);
  });
  if (obsoleteIds.size === 0) return;
  await account.tickets.update((tickets) => tickets.filter(({ id }) => !obsoleteIds.has(id)));
};

/**
 * Removes the photos and configuration versions that nothing stored references. Call it only at
 * launch, because a form that is open but not stored yet may use them.
 * @param {Account} account
 */
export const removeUnreferencedData = async (account) => {
  const photoIds = await account.photos.listUnrecordedIds();
  await account.store.write((batch) => {
    const currentVersions = (account.session.get()?.projects ?? []).map(
      ({ id, configVersion }) => ({
        projectId: id,
        configVersion,
      }),
    );
    const references = [...currentVersions, ...account.forms.get(), ...account.queue.listRows()];
    account.configurations.keepOnly(batch, references);
  });
  await deleteUnusedPhotos(account, photoIds);
};
