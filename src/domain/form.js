import { v4 as createId } from 'uuid';

import { findById } from './configuration';

/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {number} width
 * @property {number} height
 * @property {string} takenAt
 * @property {string} sha256
 */

/**
 * @typedef {object} Form A transaction or batch that is being entered.
 * @property {string} id
 * @property {'single' | 'batch'} mode
 * @property {boolean} isOnHold
 * @property {string} projectId
 * @property {number} configVersion
 * @property {string} locationId
 * @property {string | null} txTypeId
 * @property {string} unitId As typed.
 * @property {string | null} unitTypeId The user's choice among several matching types.
 * @property {Record<string, unknown>} inputs By field key; numbers are text, as typed.
 * @property {Record<string, string>} [inputKinds] The field kind of each input that `switchTxType`
 *   kept from another type.
 * @property {Photo[]} photos
 * @property {number | null} capturedAt Epoch milliseconds; null means the time of saving.
 * @property {import('../context/services').GpsFix | null} fix
 * @property {string | null} destinationLocationId
 * @property {string} stockpileUnitId As typed.
 * @property {{ unitId: string, unitTypeId?: string | null, quantityInput?: string }[]} rows
 * @property {string | null} replacesId The failed queue item that this form edits. Such a form is
 *   never stored.
 */

/**
 * Creates a blank form, bound to the version of `configuration`.
 * @param {{ configuration: import('./configuration').Configuration, locationId: string,
 *   txTypeId?: string | null, mode?: 'single' | 'batch' }} parameters
 * @returns {Form}
 */
export const createForm = ({ configuration, locationId, txTypeId = null, mode = 'single' }) => ({
  id: createId(),
  mode,
  isOnHold: false,
  projectId: configuration.project.id,
  configVersion: configuration.project.configVersion,
  locationId,
  txTypeId,
  unitId: '',
  unitTypeId: null,
  inputs: {},
  photos: [],
  capturedAt: null,
  fix: null,
  destinationLocationId: null,
  stockpileUnitId: '',
  rows: [],
  replacesId: null,
});

/**
 * Returns the single-unit form that one row of a batch stands for.
 * @param {Form} form
 * @param {Form['rows'][number]} row
 * @param {import('./configuration').Configuration} configuration
 * @returns {Form}
 */
export const getRowForm = (form, row, configuration) => {
  const { quantityField } = findById(configuration.txTypes, form.txTypeId);
  const hasOwnQuantity = quantityField && row.quantityInput?.trim();
  return {
    ...form,
    unitId: row.unitId,
    unitTypeId: row.unitTypeId ?? form.unitTypeId,
    inputs: hasOwnQuantity ? { ...form.inputs, [quantityField]: row.quantityInput } : form.inputs,
  };
};

/**
 * Tells whether a queue row may be edited: the server rejected it, or a photo file is lost. The
 * server would reject every further edit of an `alreadyRecorded` one.
 * @param {{ syncState: string, syncError: { code: string } | null }} row
 */
export const canEditQueueItem = ({ syncState, syncError }) =>
  syncState === 'failed' && !['corrupt', 'alreadyRecorded'].includes(syncError.code);
