import { deleteUnusedPhotos, removeQueueItems } from '../db/cleanup';
import { forEachChunk } from '../db/scheduling';
import { DAY_MS } from '../domain';
import { findMissingIds } from './verifySentItems';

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
 * Resolves to the IDs of the scanned tickets whose dispatch has reached the server.
 * @param {import('../api').Api} api
 * @param {Account} account
 */
export const findDeliveredTicketIds = async (api, account) => {
  const tickets = account.tickets.get();
  const missingIds = new Set(await findMissingIds(api, tickets));
  return new Set(tickets.map(({ id }) => id).filter((id) => !missingIds.has(id)));
};

/**
 * Removes the scanned tickets that are over 30 days old or among `deliveredIds`.
 * @param {Account} account
 * @param {{ deliveredIds: Set<string>, now: number }} criteria
 */
export const removeObsoleteTickets = (account, { deliveredIds, now }) =>
  account.tickets.update((tickets) => {
    const keptTickets = tickets.filter(
      ({ id, scannedAt }) => !deliveredIds.has(id) && now - scannedAt <= RETENTION_MS,
    );
    return keptTickets.length < tickets.length ? keptTickets : tickets;
  });

/**
 * Removes the configuration versions that nothing stored references. Call it only before a form
 * can be open, because one that is not stored yet may use them.
 * @param {Account} account
 */
export const removeUnusedConfigurations = (account) =>
  account.store.write((batch) => {
    const currentVersions = (account.session.get()?.projects ?? []).map(
      ({ id, configVersion }) => ({
        projectId: id,
        configVersion,
      }),
    );
    const references = currentVersions.concat(account.forms.get(), account.queue.listRows());
    account.configurations.keepOnly(batch, references);
  });

/**
 * Deletes the photos that a process kill left without a form or a queue item. Call it only before
 * a photo can be taken, because its form may not be stored yet.
 * @param {Account} account
 */
export const removeOrphanedPhotos = async (account) =>
  deleteUnusedPhotos(account, await account.photos.listUnrecordedIds());
