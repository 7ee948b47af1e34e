import { deleteUnusedPhotos, removeQueueItems } from '../db/cleanup';
import { PENDING_STATE } from '../db/queueRow';
import { forEachChunk } from '../db/scheduling';
import { AppError, canEditQueueItem, createForm, findById, orderChain, toInputs } from '../domain';
import { findCurrentConfiguration } from './knownUnits';

/** @typedef {import('../db/account').Account} Account */

const ITEMS_PER_READ = 50;

const assertFailed = (account, id) => {
  if (account.queue.getRow(id)?.syncState !== 'failed') throw new AppError('notEditable');
};

/**
 * Reads a queue item with the records of its photos.
 * @param {Account} account
 * @param {string} id
 * @throws {AppError} `notFound` or `corrupt`.
 */
export const readItemDetail = async (account, id) => {
  const item = await account.queue.readItem(id);
  const photos = await account.photos.readRecords(item.transaction.photoIds);
  return { ...item, photos: photos.filter(Boolean) };
};

/**
 * Returns a failed item to the pending state.
 * @param {Account} account
 * @param {string} id
 */
export const retryFailedItem = (account, id) =>
  account.store.write((batch) => {
    assertFailed(account, id);
    account.queue.setStates(batch, [[id, PENDING_STATE]]);
  });

/**
 * Deletes a failed item and the photos that only it uses.
 * @param {Account} account
 * @param {string} id
 */
export const deleteFailedItem = async (account, id) => {
  const photoIds = await account.store.write((batch) => {
    assertFailed(account, id);
    return removeQueueItems(account, batch, [id]);
  });
  await deleteUnusedPhotos(account, photoIds);
};

/**
 * Returns a form that edits a failed item under the current configuration, without lost photos.
 * @param {Account} account
 * @param {{ id: string, locale: string }} request
 * @returns {Promise<import('../domain/form').Form>}
 * @throws {AppError} `notEditable` or `typeRemoved`.
 */
export const buildEditForm = async (account, { id, locale }) => {
  assertFailed(account, id);
  if (!canEditQueueItem(account.queue.getRow(id))) throw new AppError('notEditable');
  const { transaction, photos } = await readItemDetail(account, id);
  const { lat, lng, gpsAccuracyM, gpsMocked, locationId, txTypeId } = transaction;
  const configuration = findCurrentConfiguration(account, transaction.projectId);
  const txType = findById(configuration?.txTypes ?? [], txTypeId);
  if (!txType) throw new AppError('typeRemoved');
  if (!findById(configuration.locations, locationId)) throw new AppError('notEditable');

  const files = await Promise.all(photos.map((photo) => account.photos.readFile(photo.id)));
  const capturedAt = Date.parse(transaction.capturedAt);
  return {
    ...createForm({ configuration, locationId, txTypeId }),
    replacesId: id,
    unitId: transaction.unitId,
    unitTypeId: transaction.unitTypeId,
    inputs: toInputs(txType.fields, transaction.values, locale),
    photos: photos.filter((photo, index) => files[index]),
    capturedAt,
    fix:
      lat === undefined
        ? null
        : { lat, lng, accuracyM: gpsAccuracyM, isMocked: gpsMocked, timestamp: capturedAt },
    destinationLocationId: transaction.destinationLocationId ?? null,
    stockpileUnitId: transaction.stockpileUnitId ?? '',
  };
};

/**
 * Returns this device's readable transactions of a unit or stockpile, in chain order.
 * @param {Account} account
 * @param {{ projectId: string, unitId: string }} unit
 */
export const readLocalHistory = async (account, { projectId, unitId }) => {
  const rows = account.queue
    .listRows()
    .filter(
      (row) =>
        row.projectId === projectId && (row.unitId === unitId || row.stockpileUnitId === unitId),
    );
  const transactions = [];
  await forEachChunk(rows, ITEMS_PER_READ, async (chunk) => {
    const items = await account.queue.readItems(chunk.map(({ id }) => id));
    chunk.forEach(({ syncState, syncError }, index) => {
      if (!items[index]) return;
      const { transaction, quantity, warnings } = items[index];
      transactions.push({ ...transaction, quantity, warnings, syncState, syncError });
    });
  });
  return orderChain(transactions);
};
