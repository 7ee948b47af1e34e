import { parseFields } from './fields';
import { countCharacters, MAX_TEXT_LENGTH } from './limits';
import { computeQuantity } from './quantity';

const validateReason = (reason) => {
  if (reason === '') return { code: 'required' };
  return countCharacters(reason) > MAX_TEXT_LENGTH
    ? { code: 'tooLong', max: MAX_TEXT_LENGTH }
    : null;
};

// The server may return a signature's members in any order.
const serializeValue = (value) =>
  JSON.stringify(value?.strokes ? [value.signerName, value.strokes] : value);

const checkAmendment = ({ txType, transaction, inputs, locale }) => {
  const { values, errors } = parseFields(txType.fields, inputs, locale);
  const quantity = computeQuantity(txType, values);
  const hasChanges = txType.fields.some(
    ({ key }) => serializeValue(values[key]) !== serializeValue(transaction.values[key]),
  );
  let valuesError = null;
  if (quantity < 0) valuesError = { code: 'negativeQuantity' };
  else if (!hasChanges) valuesError = { code: 'unchanged' };
  return { values, quantity, hasChanges, fieldErrors: errors, valuesError };
};

const VOID_CHECK = {
  values: null,
  quantity: null,
  hasChanges: false,
  fieldErrors: {},
  valuesError: null,
};

/**
 * Validates a correction form. `firstErrorName` is `fields.<key>`, `values`, `reason` or null.
 * @param {{ kind: 'amend' | 'void', txType: object, transaction: { values: object },
 *   inputs: Record<string, unknown>, reason: string, locale: string }} form
 */
export const checkCorrection = (form) => {
  const { fieldErrors, valuesError, ...result } =
    form.kind === 'amend' ? checkAmendment(form) : VOID_CHECK;
  const reasonError = validateReason(form.reason.trim());
  const errorNames = [
    ...Object.keys(fieldErrors).map((key) => `fields.${key}`),
    valuesError && 'values',
    reasonError && 'reason',
  ];
  return {
    ...result,
    errors: { fields: fieldErrors, values: valuesError, reason: reasonError },
    firstErrorName: errorNames.find(Boolean) ?? null,
  };
};
