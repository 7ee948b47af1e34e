import { findById } from './configuration';

/** @typedef {import('./form').Form} Form */

/**
 * Tells whether a field's input is unanswered.
 * @param {unknown} input
 */
export const isBlankInput = (input) => (input ?? '') === '';

/**
 * Tells whether the user has entered anything in a form.
 * @param {Form} form
 */
export const hasFormContent = (form) =>
  form.photos.length > 0 ||
  form.rows.length > 0 ||
  ![
    form.unitId,
    form.stockpileUnitId,
    form.destinationLocationId,
    ...Object.values(form.inputs),
  ].every(isBlankInput);

/**
 * Returns the active transaction types that a location allows, in the location's order.
 * @param {import('./configuration').Configuration} configuration
 * @param {string} locationId
 */
export const getAllowedTxTypes = ({ locations, txTypes }, locationId) => {
  const allowedIds = findById(locations, locationId)?.allowedTxTypeIds ?? [];
  return allowedIds.map((id) => findById(txTypes, id)).filter((txType) => txType?.active);
};

/**
 * Returns a form switched to `txTypeId`. Inputs stay, so that switching back loses nothing, except
 * those whose key the new type uses for another kind of field.
 * @param {Form} form
 * @param {import('./configuration').Configuration} configuration
 * @param {string} txTypeId
 * @returns {Form}
 */
export const switchTxType = (form, { txTypes }, txTypeId) => {
  const getKind = (id, key) =>
    findById(txTypes, id).fields.find((field) => field.key === key)?.kind;
  const inputKinds = {};
  const inputs = {};
  Object.entries(form.inputs).forEach(([key, input]) => {
    const kind = getKind(form.txTypeId, key) ?? form.inputKinds?.[key];
    if ((getKind(txTypeId, key) ?? kind) !== kind) return;
    inputKinds[key] = kind;
    inputs[key] = input;
  });
  return { ...form, txTypeId, inputs, inputKinds };
};

/**
 * Returns the quantity unit of `unitTypes` if they all have the same one.
 * @param {{ quantityUnit: string }[]} unitTypes
 * @returns {string | undefined}
 */
export const getCommonQuantityUnit = (unitTypes) =>
  new Set(unitTypes.map(({ quantityUnit }) => quantityUnit)).size === 1
    ? unitTypes[0].quantityUnit
    : undefined;
