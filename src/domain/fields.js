import {
  countCharacters,
  MAX_SIGNATURE_POINTS,
  MAX_TEXT_LENGTH,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
} from './limits';
import { formatNumberInput, parseNumber } from './numbers';

/** @typedef {import('../api/schema').components['schemas']['FieldDefinition']} FieldDef */

const ABSENT = { value: null };

const parseNumberField = (input, { min, max }, locale) => {
  const result = parseNumber(input, locale);
  if (result.error || result.value === null) return result;
  if (result.value < (min ?? -Infinity)) return { error: { code: 'belowMin', min } };
  if (result.value > (max ?? Infinity)) return { error: { code: 'aboveMax', max } };
  return result;
};

const parseTextField = (input) => {
  const value = input.trim();
  if (countCharacters(value) > MAX_TEXT_LENGTH) {
    return { error: { code: 'tooLong', max: MAX_TEXT_LENGTH } };
  }
  return value === '' ? ABSENT : { value };
};

const parseListField = (input, { options }) =>
  options.includes(input) ? { value: input } : { error: { code: 'invalidOption' } };

const isValidStroke = (stroke) =>
  stroke.length > 0 &&
  stroke.length % 2 === 0 &&
  stroke.every(
    (coordinate, index) =>
      Number.isInteger(coordinate) &&
      coordinate >= 0 &&
      coordinate <= (index % 2 === 0 ? SIGNATURE_WIDTH : SIGNATURE_HEIGHT),
  );

const parseSignatureField = ({ signerName, strokes }) => {
  const name = parseTextField(signerName);
  if (name.error) return name;
  if (strokes.length === 0) return name === ABSENT ? ABSENT : { error: { code: 'required' } };
  if (name === ABSENT) return { error: { code: 'signerNameRequired' } };
  if (!strokes.every(isValidStroke) || strokes.flat().length > 2 * MAX_SIGNATURE_POINTS) {
    return { error: { code: 'invalidSignature' } };
  }
  return { value: { signerName: name.value, strokes } };
};

const FIELD_KINDS = {
  number: { valueType: 'number', parse: parseNumberField },
  text: { valueType: 'string', parse: parseTextField },
  list: { valueType: 'string', parse: parseListField },
  bool: { valueType: 'boolean', parse: (value) => ({ value }) },
  signature: { valueType: 'object', parse: parseSignatureField },
};

const readOwn = (object, key) => (Object.hasOwn(object, key) ? object[key] : null) ?? null;

const parseField = (field, input, locale) => {
  const isBlank = input === null || input === '';
  const result = isBlank ? ABSENT : FIELD_KINDS[field.kind].parse(input, field, locale);
  return result.value === null && field.required ? { error: { code: 'required' } } : result;
};

/**
 * Converts a form's inputs to a transaction's values. Blank and invalid inputs yield no value.
 * @param {FieldDef[]} fields
 * @param {Record<string, unknown>} inputs
 * @param {string} locale
 * @returns {{ values: Record<string, unknown>, errors: Record<string, { code: string }> }}
 */
export const parseFields = (fields, inputs, locale) => {
  const values = {};
  const errors = {};
  for (const field of fields) {
    const { value, error } = parseField(field, readOwn(inputs, field.key), locale);
    if (error) errors[field.key] = error;
    else if (value !== null) values[field.key] = value;
  }
  return { values, errors };
};

/**
 * Converts values back to inputs. It omits a value that does not fit its field's kind, as happens
 * when `fields` come from another configuration version.
 * @param {FieldDef[]} fields
 * @param {Record<string, unknown>} values
 * @param {string} locale
 * @returns {Record<string, unknown>}
 */
export const toInputs = (fields, values, locale) => {
  const inputs = {};
  for (const { key, kind } of fields) {
    const value = readOwn(values, key);
    const valueType = typeof value;
    if (value !== null && valueType === FIELD_KINDS[kind].valueType) {
      inputs[key] = kind === 'number' ? formatNumberInput(value, locale) : value;
    }
  }
  return inputs;
};
