import { deleteUnusedPhotos } from '../db/cleanup';
import {
  AppError,
  canEditQueueItem,
  checkForm,
  countCharacters,
  createId,
  findById,
  formatTimestamp,
  getRowForm,
  hasFormErrors,
  MAX_BATCH_SIZE,
  MAX_TEXT_LENGTH,
  normalizeUnitId,
} from '../domain';
import { readKnownUnit } from './knownUnits';

/**
 * @typedef {object} SaveResult
 * @property {object[]} transactions As they are posted, each with its `quantity`.
 * @property {import('../domain/rules').Breach[]} warnings Of all saved transactions.
 * @property {import('../domain/form').Form['rows']} blockedRows Batch rows that were not saved.
 * @property {import('../domain/form').Form | null} remainingForm The stored form of `blockedRows`.
 */

const listUnitForms = (form, configuration) => {
  if (form.mode !== 'batch') return [{ unitForm: form }];
  const rows = [...new Map(form.rows.map((row) => [normalizeUnitId(row.unitId), row])).values()];
  if (rows.length > MAX_BATCH_SIZE) throw new AppError('batchTooLarge');
  return rows.map((row) => ({ row, unitForm: getRowForm(form, row, configuration) }));
};

const checkUnitForms = async (account, { form, configuration, locale, now, overrideReason }) => {
  const entries = listUnitForms(form, configuration);
  const unitIds = entries.map(({ unitForm }) => normalizeUnitId(unitForm.unitId));
  const knownUnits = await Promise.all(
    unitIds.map((unitId) => readKnownUnit(account, form.projectId, unitId)),
  );
  return entries.map(({ row, unitForm }, index) => {
    const knownUnit = knownUnits[index];
    const check = checkForm({ configuration, form: unitForm, knownUnit, locale, now });
    const isOverridden = overrideReason !== '' && check.canOverride;
    const isSavable = !hasFormErrors(check.errors) && (check.blocks.length === 0 || isOverridden);
    return { row, knownUnit, check, isOverridden, isSavable };
  });
};

const createRefusal = (form, [entry]) =>
  form.mode !== 'batch' && hasFormErrors(entry.check.errors)
    ? new AppError('invalidForm', { details: entry.check.errors })
    : new AppError('blocked', { details: entry?.check.blocks ?? [] });

const createItem = (
  { check, knownUnit, isOverridden },
  { sharedMembers, overrideReason, original },
) => {
  const warnings = [...check.blocks, ...check.warnings];
  // An edited item keeps its position in the chain.
  const previousTransactionId =
    original?.unitId === check.unitId
      ? original.previousTransactionId
      : knownUnit.lastTransactionId;
  const transaction = {
    id: createId(),
    ...check.content,
    ...sharedMembers,
    ...(previousTransactionId && { previousTransactionId }),
    ...(original && { originalTransactionId: original.originalTransactionId ?? original.id }),
    ...(isOverridden && { overrideReason }),
    ruleWarnings: warnings.map(({ message, kind }) => message ?? kind),
  };
  return { transaction, quantity: check.quantity, warnings };
};

const readOriginal = async (account, id) => {
  const row = account.queue.getRow(id);
  if (!row || !canEditQueueItem(row)) throw new AppError('notEditable');
  return (await account.queue.readItem(id)).transaction;
};

const stageRetainedInputs = (account, batch, { form, configuration }) => {
  const { fields } = findById(configuration.txTypes, form.txTypeId);
  const entries = fields
    .filter(({ key, retainValue }) => retainValue && (form.inputs[key] ?? '') !== '')
    .map(({ key }) => [key, form.inputs[key]]);
  if (entries.length === 0) return;
  const inputsByTxType = {
    ...account.retainedInputs.get(),
    [form.txTypeId]: Object.fromEntries(entries),
  };
  account.retainedInputs.set(batch, inputsByTxType);
};

const stageSave = async (account, batch, request) => {
  const { form, now, overrideReason } = request;
  const original = form.replacesId ? await readOriginal(account, form.replacesId) : null;
  const entries = await checkUnitForms(account, request);
  if (!entries.some(({ isSavable }) => isSavable)) throw createRefusal(form, entries);

  const batchId = form.mode === 'batch' ? createId() : original?.batchId;
  const sharedMembers = {
    capturedAt: original?.capturedAt ?? formatTimestamp(form.capturedAt ?? now),
    ...(batchId && { batchId }),
  };
  const items = entries
    .filter(({ isSavable }) => isSavable)
    .map((entry) => createItem(entry, { sharedMembers, overrideReason, original }));
  const blockedRows = entries.filter(({ isSavable }) => !isSavable).map(({ row }) => row);
  // The remaining rows take the time and position of their own save.
  const remainingForm =
    blockedRows.length > 0
      ? { ...form, id: createId(), rows: blockedRows, capturedAt: null, fix: null }
      : null;

  if (original) account.queue.replaceItem(batch, original.id, items[0]);
  else account.queue.addItems(batch, items);
  await account.photos.changeReferences(batch, {
    addedIds: items.flatMap(({ transaction }) => transaction.photoIds),
    removedIds: original?.photoIds,
    photos: form.photos,
  });
  const otherForms = account.forms.get().filter(({ id }) => id !== form.id);
  account.forms.set(batch, remainingForm ? [...otherForms, remainingForm] : otherForms);
  if (!original) stageRetainedInputs(account, batch, request);

  const result = {
    transactions: items.map(({ transaction, quantity }) => ({ ...transaction, quantity })),
    warnings: items.flatMap(({ warnings }) => warnings),
    blockedRows,
    remainingForm,
  };
  batch.onCommit(() => account.closedForms.set(form.id, result));
  return { result, releasedPhotoIds: original?.photoIds ?? [] };
};

/**
 * Checks a form and, in one atomic write, queues its transactions and removes its stored copy.
 * Saving the same form again returns the first result.
 * @param {import('../db/account').Account} account
 * @param {{ form: import('../domain/form').Form, locale: string, now: number,
 *   overrideReason?: string | null }} request
 * @returns {Promise<SaveResult>}
 * @throws {AppError} `invalidForm`, `blocked`, `batchTooLarge`, `notEditable` or `storageFailed`.
 */
export const commitForm = async (account, { form, locale, now, overrideReason: reasonText }) => {
  const overrideReason = reasonText?.trim() ?? '';
  if (countCharacters(overrideReason) > MAX_TEXT_LENGTH) throw new AppError('tooLong');
  const configuration = account.configurations.find(form.projectId, form.configVersion);
  if (!configuration) throw new AppError('typeRemoved');

  const { result, releasedPhotoIds } = await account.store.write((batch) => {
    const earlierResult = account.closedForms.get(form.id);
    return earlierResult
      ? { result: earlierResult, releasedPhotoIds: [] }
      : stageSave(account, batch, { form, configuration, locale, now, overrideReason });
  });
  // The save stands even if this fails; the next launch deletes the files.
  await deleteUnusedPhotos(account, releasedPhotoIds).catch(() => {});
  return result;
};
