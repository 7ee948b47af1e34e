import {
  buildEditForm,
  deleteFailedItem,
  readItemDetail,
  readLocalHistory,
  retryFailedItem,
} from '../capture/queueItems';
import { selectProject } from './sessionSelectors';

/** Syncs and resolves to the run's result, which holds any error's code. */
export const syncNow =
  () =>
  (dispatch, getState, { app }) =>
    app.runtime.syncNow();

/**
 * Resolves to `{ transaction, quantity, warnings, photos }`. Throws `notFound` or `corrupt`.
 * @param {string} id
 */
export const loadQueueItem =
  (id) =>
  async (dispatch, getState, { getAccount }) =>
    readItemDetail(getAccount(), id);

/**
 * Sends a failed item again. Throws `notEditable` for any other item.
 * @param {string} id
 */
export const retryQueueItem =
  (id) =>
  async (dispatch, getState, { app, getAccount }) => {
    await retryFailedItem(getAccount(), id);
    await app.runtime.requestSync();
  };

/**
 * Deletes a failed item. Throws `notEditable` for any other item.
 * @param {string} id
 */
export const deleteQueueItem =
  (id) =>
  async (dispatch, getState, { getAccount }) =>
    deleteFailedItem(getAccount(), id);

/**
 * Resolves to a form whose save replaces a failed item. Throws `notEditable` or `typeRemoved`.
 * @param {{ id: string, locale: string }} request
 */
export const createEditForm =
  (request) =>
  async (dispatch, getState, { getAccount }) =>
    buildEditForm(getAccount(), request);

/**
 * Resolves to this device's transactions of a unit, in chain order, with their sync states.
 * @param {{ unitId: string, projectId?: string }} unit The project defaults to the chosen one.
 */
export const loadLocalHistory =
  ({ unitId, projectId }) =>
  async (dispatch, getState, { getAccount }) =>
    readLocalHistory(getAccount(), {
      unitId,
      projectId: projectId ?? selectProject(getState())?.id,
    });
