import { deleteUnusedPhotos } from '../db/cleanup';
import { AppError, buildUnitId, findById } from '../domain';
import { findCurrentConfiguration } from './knownUnits';

/** @typedef {import('../db/account').Account} Account */

/**
 * Stores a form so that it survives a process kill, unless it was saved or discarded.
 * @param {Account} account
 * @param {import('../domain/form').Form} form
 */
export const writeForm = (account, form) =>
  account.forms.update((forms) => {
    if (account.closedForms.has(form.id)) return forms;
    const storedForm = findById(forms, form.id);
    if (!storedForm) return [...forms, form];
    // A delayed write of the open form must not erase the time and fix that the hold gave it.
    if (storedForm.isOnHold && form.capturedAt === null) return forms;
    return forms.map((item) => (item === storedForm ? form : item));
  });

/**
 * Removes a stored form and the photos that only it uses.
 * @param {Account} account
 * @param {string} formId
 */
export const deleteForm = async (account, formId) => {
  const photoIds = await account.store.write((batch) => {
    const forms = account.forms.get();
    account.forms.set(
      batch,
      forms.filter(({ id }) => id !== formId),
    );
    if (!account.closedForms.has(formId))
      batch.onCommit(() => account.closedForms.set(formId, null));
    return findById(forms, formId)?.photos.map(({ id }) => id) ?? [];
  });
  await deleteUnusedPhotos(account, photoIds);
};

/**
 * Returns a unit ID that this device has never returned before.
 * @param {Account} account
 * @param {string} unitTypeId A type of the chosen project that has an `idPrefix`.
 */
export const allocateUnitId = (account, unitTypeId) =>
  account.store.write((batch) => {
    const session = account.session.get();
    const { unitTypes } = findCurrentConfiguration(account, session.projectId);
    const idPrefix = findById(unitTypes, unitTypeId)?.idPrefix;
    if (!idPrefix) throw new AppError('typeRemoved');
    const counter = session.unitCounter + 1;
    account.session.set(batch, { ...session, unitCounter: counter });
    return buildUnitId({ idPrefix, deviceNumber: session.deviceNumber, counter });
  });
