import { NOT_UPLOADED_STATE } from '../db/photoRepository';
import { createFailedState, PENDING_STATE } from '../db/queueRow';
import { forEachChunk } from '../db/scheduling';
import { MAX_BATCH_SIZE } from '../domain';
import { postTransactions, throwUnlessItemError } from './postTransactions';
import { uploadPhotos } from './uploadPhotos';

const ITEMS_PER_READ = 50;
// These two keep a request short and results frequent on a weak link.
const MAX_REQUEST_LENGTH = 256_000;
const MAX_PHOTOS_PER_REQUEST = 10;

const writeResults = (account, resultsById, now) =>
  account.store.write((batch) => {
    const syncState = account.syncState.get();
    const sentSequence = syncState.sentSequence + 1;
    const toRowState = (result) => {
      if (result.status === 'failed') return createFailedState(result);
      if (result.status !== 'sent') return PENDING_STATE;
      return { syncState: 'sent', syncError: null, sentSequence, sentMs: now };
    };
    account.syncState.set(batch, { ...syncState, sentSequence });
    account.queue.setStates(
      batch,
      [...resultsById].map(([id, result]) => [id, toRowState(result)]),
    );
  });

/**
 * Sends an account's pending items in capture order, each after its photos. It skips an item that
 * cannot be sent, and rejects if no item can.
 * @param {{ api: import('../api').Api, account: import('../db/account').Account,
 *   clock: { now: () => number }, assertRunning: () => void,
 *   onStart: (totalCount: number) => void,
 *   onResults: (results: import('./postTransactions').PostResult[]) => void }} parameters
 */
export const uploadQueue = async ({ api, account, clock, assertRunning, onStart, onResults }) => {
  const { queue, photos, store } = account;
  const pendingIds = queue
    .listRows()
    .filter(({ syncState }) => syncState === 'pending')
    .sort((a, b) => a.capturedMs - b.capturedMs)
    .map(({ id }) => id);
  if (pendingIds.length === 0) return;
  onStart(pendingIds.length);

  const uploadedPhotoIds = new Set();
  let request = { transactions: [], length: 0, photoCount: 0 };

  const storeResults = async (resultsById) => {
    await writeResults(account, resultsById, clock.now());
    onResults([...resultsById.values()]);
  };

  // A server that was restored from a backup can lack a photo that it acknowledged earlier.
  const retryUnknownPhotos = async (transactions, resultsById) => {
    for (const { id, photoIds } of transactions) {
      const earlierPhotoIds = photoIds.filter((photoId) => !uploadedPhotoIds.has(photoId));
      if (resultsById.get(id)?.code === 'unknownPhoto' && earlierPhotoIds.length > 0) {
        await store.write((batch) =>
          photos.setUploadState(batch, earlierPhotoIds, NOT_UPLOADED_STATE),
        );
        resultsById.set(id, { status: 'pending', code: 'serverError' });
      }
    }
  };

  const sendRequest = async () => {
    const { transactions } = request;
    request = { transactions: [], length: 0, photoCount: 0 };
    assertRunning();
    await queue.moveUnsentRows(
      transactions.map(({ id }) => id),
      'pending',
      'sending',
    );
    await postTransactions(api, transactions, async (resultsById) => {
      await retryUnknownPhotos(transactions, resultsById);
      await storeResults(resultsById);
      assertRunning();
    });
  };

  const addToRequest = async (transaction) => {
    try {
      const photoIds = await uploadPhotos(api, account, transaction);
      photoIds.forEach((id) => uploadedPhotoIds.add(id));
      request.transactions.push(transaction);
      request.length += JSON.stringify(transaction).length;
      request.photoCount += photoIds.length;
    } catch (error) {
      await throwUnlessItemError(api, error);
      const status = error.code === 'photoLost' ? 'failed' : 'pending';
      await storeResults(new Map([[transaction.id, { status, code: error.code }]]));
    }
  };

  const isRequestFull = () =>
    request.transactions.length >= MAX_BATCH_SIZE ||
    request.length >= MAX_REQUEST_LENGTH ||
    request.photoCount >= MAX_PHOTOS_PER_REQUEST;

  try {
    await forEachChunk(pendingIds, ITEMS_PER_READ, async (ids) => {
      const items = await queue.readItems(ids);
      for (const [index, id] of ids.entries()) {
        assertRunning();
        if (items[index]) await addToRequest(items[index].transaction);
        else await storeResults(new Map([[id, { status: 'failed', code: 'corrupt' }]]));
        if (isRequestFull()) await sendRequest();
      }
    });
    await sendRequest();
  } finally {
    await queue.moveUnsentRows(pendingIds, 'sending', 'pending');
  }
};
