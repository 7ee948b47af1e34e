import Big from 'big.js';

const sumDecimals = (numbers) => numbers.reduce((sum, number) => sum.plus(number ?? 0), new Big(0));

/**
 * Adds quantities in decimal arithmetic. Absent ones count as zero.
 * @param {(number | null)[]} quantities
 */
export const sumQuantities = (quantities) => sumDecimals(quantities).toNumber();

/**
 * Returns the quantity field minus the deduction fields, or null without a quantity.
 * @param {{ quantityField?: string, deductionFields?: string[] }} txType
 * @param {Record<string, unknown>} values
 * @returns {number | null}
 */
export const computeQuantity = (txType, values) => {
  const gross = txType.quantityField ? values[txType.quantityField] : null;
  if (typeof gross !== 'number') return null;
  const deductions = (txType.deductionFields ?? []).map((key) => values[key]);
  return new Big(gross).minus(sumDecimals(deductions)).toNumber();
};

/**
 * Tells whether a field of `txType` is measured in the unit's quantity unit.
 * @param {{ quantityField?: string, deductionFields?: string[] }} txType
 * @param {string} key
 */
export const isQuantityField = ({ quantityField, deductionFields }, key) =>
  key === quantityField || Boolean(deductionFields?.includes(key));
