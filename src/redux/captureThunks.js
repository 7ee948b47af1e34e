import { allocateUnitId, deleteForm, writeForm } from '../capture/forms';
import { acceptScan, readKnownUnit } from '../capture/knownUnits';
import { discardPhoto, importPhoto } from '../capture/photos';
import { commitForm } from '../capture/saveForm';
import { normalizeUnitId, validateUnitId } from '../domain';
import { downloadUnit } from '../sync/downloadUnit';
import { callWithSession } from '../sync/session';
import { selectIsOnline, selectSettings } from './appSlice';
import { selectProject } from './sessionSelectors';

/**
 * Stores a form so that it survives a process kill.
 * @param {import('../domain/form').Form} form
 */
export const storeForm =
  (form) =>
  async (dispatch, getState, { getAccount }) =>
    writeForm(getAccount(), form);

/**
 * Removes a stored form and its photos.
 * @param {string} formId
 */
export const discardForm =
  (formId) =>
  async (dispatch, getState, { getAccount }) =>
    deleteForm(getAccount(), formId);

/**
 * Queues a form's transactions and starts a sync. See `commitForm` for the result and errors.
 * @param {{ form: import('../domain/form').Form, locale: string, overrideReason?: string }} request
 */
export const saveForm =
  (request) =>
  async (dispatch, getState, { services, app, getAccount }) => {
    const result = await commitForm(getAccount(), { ...request, now: services.clock.now() });
    app.runtime?.requestSync();
    return result;
  };

/**
 * Stores a photo and resolves to its description. Throws `photoFailed` or `storageFailed`.
 * @param {{ uri: string }} file A temporary file, which is deleted.
 */
export const addPhoto =
  ({ uri }) =>
  async (dispatch, getState, { services, getAccount }) =>
    importPhoto(services, getAccount(), {
      uri,
      photoQuality: selectSettings(getState()).photoQuality,
    });

/**
 * Deletes a photo that was removed from a form.
 * @param {string} photoId
 */
export const removePhoto =
  (photoId) =>
  async (dispatch, getState, { getAccount }) =>
    discardPhoto(getAccount(), photoId);

/**
 * Resolves to a photo as a data URI, from the device or else from the server.
 * @param {{ id: string, isThumbnail?: boolean }} photo
 */
export const readPhoto =
  ({ id, isThumbnail = false }) =>
  async (dispatch, getState, { services, getAccount }) => {
    const account = getAccount();
    const localBase64 = await account.photos.readFile(id, { isThumbnail });
    const { contentType, base64 } = localBase64
      ? { contentType: 'image/jpeg', base64: localBase64 }
      : await callWithSession(services, account, { operation: 'getPhoto', parameters: { id } });
    return `data:${contentType};base64,${base64}`;
  };

/**
 * Resolves to the known state of a unit, after asking the server unless `isLocalOnly`.
 * @param {{ unitId: string, projectId?: string, isLocalOnly?: boolean }} request The project
 *   defaults to the chosen one.
 */
export const lookUpUnit =
  ({ unitId: unitIdText, projectId: requestedProjectId, isLocalOnly = false }) =>
  async (dispatch, getState, { services, getAccount }) => {
    const account = getAccount();
    const projectId = requestedProjectId ?? selectProject(getState())?.id;
    const unitId = normalizeUnitId(unitIdText);
    if (!isLocalOnly && selectIsOnline(getState()) && !validateUnitId(unitId)) {
      // For an unseen unit and for any failure, the local state is the answer.
      await downloadUnit(services, account, { projectId, unitId }).catch(() => {});
    }
    return readKnownUnit(account, projectId, unitId);
  };

/**
 * Resolves a scanned label or ticket to `{ unitId, ticket }`. Throws `invalidTicket` or
 * `ticketOtherProject`.
 * @param {string} text
 */
export const readScan =
  (text) =>
  async (dispatch, getState, { services, getAccount }) =>
    acceptScan(getAccount(), {
      text,
      projectId: selectProject(getState())?.id,
      now: services.clock.now(),
    });

/**
 * Resolves to a new ID for a unit that has no label.
 * @param {string} unitTypeId
 */
export const generateUnitId =
  (unitTypeId) =>
  async (dispatch, getState, { getAccount }) =>
    allocateUnitId(getAccount(), unitTypeId);
