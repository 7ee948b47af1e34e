import { NOT_UPLOADED_STATE } from '../db/photoRepository';
import { PENDING_STATE } from '../db/queueRow';
import { forEachChunk } from '../db/scheduling';

const IDS_PER_REQUEST = 1000;
const ITEMS_PER_WRITE = 50;

/**
 * Resolves to the IDs of those transactions that the server does not hold.
 * @param {import('../api').Api} api
 * @param {{ id: string }[]} transactions
 */
export const findMissingIds = async (api, transactions) => {
  const missingIds = [];
  await forEachChunk(transactions, IDS_PER_REQUEST, async (chunk) => {
    const response = await api.findMissingTransactions({ ids: chunk.map(({ id }) => id) });
    missingIds.push(...response.missingIds);
  });
  return missingIds;
};

const queueAgain = ({ store, queue, photos }, ids) =>
  store.write(async (batch) => {
    const items = await queue.readItems(ids);
    const photoIds = items.flatMap((item) => item?.transaction.photoIds ?? []);
    await photos.setUploadState(batch, photoIds, NOT_UPLOADED_STATE);
    queue.setStates(
      batch,
      ids.map((id) => [id, PENDING_STATE]),
    );
  });

/**
 * Detects a server that was restored from a backup, and queues again what it lost. A restore that
 * loses any item also loses the items sent after it, so the newest verified item stands for all
 * earlier ones.
 * @param {import('../api').Api} api
 * @param {import('../db/account').Account} account
 */
export const verifySentItems = async (api, account) => {
  const { sentSequence, verifiedSequence } = account.syncState.get();
  const sentRows = account.queue.listRows().filter(({ syncState }) => syncState === 'sent');
  const newestVerifiedSequence = sentRows.reduce(
    (newest, row) =>
      row.sentSequence <= verifiedSequence ? Math.max(newest, row.sentSequence) : newest,
    0,
  );
  // One response can accept a new item along with a repeat of an old one, so all of its items count.
  const recentRows = sentRows.filter((row) => row.sentSequence >= newestVerifiedSequence);

  if ((await findMissingIds(api, recentRows)).length > 0) {
    // If this run is interrupted, the next one checks every item again.
    await account.store.write((batch) => {
      account.syncState.set(batch, { ...account.syncState.get(), verifiedSequence: 0 });
      account.downloads.set(batch, {});
    });
    const missingIds = await findMissingIds(api, sentRows);
    await forEachChunk(missingIds, ITEMS_PER_WRITE, (ids) => queueAgain(account, ids));
  }
  await account.syncState.update((state) =>
    state.verifiedSequence === sentSequence ? state : { ...state, verifiedSequence: sentSequence },
  );
};
