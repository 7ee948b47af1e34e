import { findById, usesStockpile } from './configuration';
import { parseFields } from './fields';
import { createKnownUnit } from './knownUnit';
import { MAX_PHOTO_COUNT } from './limits';
import { computeQuantity } from './quantity';
import { evaluateRules } from './rules';
import { matchUnitTypes, normalizeUnitId, resolveUnitType, validateUnitId } from './unitId';

const isVolume = ({ quantityUnit }) => quantityUnit === 'm3';

const checkStockpileId = (unitTypes, { stockpileUnitId, unitId }, unitType) => {
  const idError = validateUnitId(stockpileUnitId);
  if (idError) return idError;
  if (stockpileUnitId === unitId) return { code: 'sameAsUnit' };
  const stockpileType = matchUnitTypes(unitTypes, stockpileUnitId).find((type) => type.isStockpile);
  if (!stockpileType) return { code: 'notStockpile' };
  const isCompatible = !unitType || isVolume(unitType) === isVolume(stockpileType);
  return isCompatible ? null : { code: 'incompatibleStockpile' };
};

// A stockpile's balance needs the quantity, even if its field is configured as optional.
const listFields = (txType) =>
  txType.fields.map((field) =>
    usesStockpile(txType) && field.key === txType.quantityField
      ? { ...field, required: true }
      : field,
  );

const checkPhotoCount = (txType, photoCount) => {
  if (photoCount < txType.photoMin) return { code: 'tooFewPhotos', min: txType.photoMin };
  return photoCount > MAX_PHOTO_COUNT ? { code: 'tooManyPhotos', max: MAX_PHOTO_COUNT } : null;
};

const checkDestination = (txType, destinationLocationId) =>
  txType.destinationMode === 'required' && !destinationLocationId ? { code: 'required' } : null;

const omitAbsent = (object) =>
  Object.fromEntries(Object.entries(object).filter(([, value]) => (value ?? null) !== null));

/**
 * Tells whether the `errors` of `checkForm` hold any error.
 * @param {{ fields: object }} errors
 */
export const hasFormErrors = ({ fields, ...otherErrors }) =>
  Object.keys(fields).length > 0 || Object.keys(otherErrors).length > 0;

/**
 * Validates a single-unit form and, once its unit ID is valid, evaluates the rules.
 * @param {{ configuration: import('./configuration').Configuration,
 *   form: import('./form').Form, knownUnit: import('./knownUnit').KnownUnit | null,
 *   locale: string, now: number }} parameters
 * @returns {{ errors: object, values: object, quantity: number | null, unitId: string,
 *   unitType: object | null, unitTypeOptions: object[], content: object, canOverride: boolean,
 *   blocks: import('./rules').Breach[], warnings: import('./rules').Breach[] }} `content` holds
 *   the members of the transaction that come from the form.
 */
export const checkForm = ({ configuration, form, knownUnit, locale, now }) => {
  const { unitTypes } = configuration;
  const txType = findById(configuration.txTypes, form.txTypeId);
  const unitId = normalizeUnitId(form.unitId);
  const unit = knownUnit?.id === unitId ? knownUnit : createKnownUnit(unitId);
  const { unitType, options, error } = resolveUnitType({
    unitTypes,
    unitId,
    knownUnitTypeId: unit.unitTypeId,
    chosenUnitTypeId: form.unitTypeId,
  });
  const { values, errors: fieldErrors } = parseFields(listFields(txType), form.inputs, locale);
  const quantity = computeQuantity(txType, values);

  const content = omitAbsent({
    projectId: form.projectId,
    configVersion: form.configVersion,
    locationId: form.locationId,
    txTypeId: form.txTypeId,
    unitId,
    unitTypeId: unitType?.id,
    values,
    photoIds: form.photos.map(({ id }) => id),
    lat: form.fix?.lat,
    lng: form.fix?.lng,
    gpsAccuracyM: form.fix?.accuracyM,
    gpsMocked: form.fix?.isMocked,
    destinationLocationId: txType.destinationMode ? form.destinationLocationId : null,
    stockpileUnitId: usesStockpile(txType) ? normalizeUnitId(form.stockpileUnitId) : null,
  });

  const errors = omitAbsent({
    unitId: error,
    stockpileUnitId: usesStockpile(txType) ? checkStockpileId(unitTypes, content, unitType) : null,
    destinationLocationId: checkDestination(txType, content.destinationLocationId),
    photos: checkPhotoCount(txType, form.photos.length),
    quantity: quantity < 0 ? { code: 'negativeQuantity' } : null,
    fields: fieldErrors,
  });

  const capturedAt = new Date(form.capturedAt ?? now).toISOString();
  const breaches = unitType
    ? evaluateRules({ configuration, transaction: { ...content, quantity, capturedAt }, unit })
    : [];
  const blocks = breaches.filter(({ isBlocking }) => isBlocking);
  return {
    errors,
    values,
    quantity,
    unitId,
    unitType,
    unitTypeOptions: options,
    content,
    blocks,
    warnings: breaches.filter(({ isBlocking }) => !isBlocking),
    canOverride: blocks.length > 0 && blocks.every(({ allowOverride }) => allowOverride),
  };
};
