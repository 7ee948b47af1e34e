import { getDemoId } from './ids.mjs';

export const GROSS_FIELD = {
  key: 'gross',
  label: 'Gross weight',
  kind: 'number',
  required: true,
  min: 0,
};
export const TARE_FIELD = { key: 'tare', label: 'Tare', kind: 'number', required: true, min: 0 };
export const NET_WEIGHT = { quantityField: 'gross', deductionFields: ['tare'] };

/**
 * Builds an active transaction type that requires GPS.
 * @param {string} code
 * @param {object} properties
 */
export const buildTxType = (code, properties) => ({
  id: getDemoId(code),
  code,
  nextStatus: '',
  photoMin: 0,
  requiresGps: true,
  active: true,
  ...properties,
});

/**
 * Builds an active location.
 * @param {string} name
 * @param {{ kind: string, lat: number, lng: number, radiusM?: number, txTypes: object[] }} properties
 */
export const buildLocation = (name, { txTypes, ...properties }) => ({
  id: getDemoId(name),
  name,
  radiusM: 200,
  allowedTxTypeIds: txTypes.map(({ id }) => id),
  active: true,
  ...properties,
});

/**
 * Builds a rule that warns, unless `properties` sets another severity.
 * @param {string} message
 * @param {object} properties
 */
export const buildRule = (message, properties) => ({
  id: getDemoId(message),
  message,
  params: {},
  severity: 'warn',
  ...properties,
});
