import { RE2JS } from 're2js';

import { findById } from './configuration';
import { countCharacters, MAX_UNIT_ID_LENGTH } from './limits';

const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
// eslint-disable-next-line no-control-regex -- GS1 codes contain control characters.
const INVISIBLE_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u200b-\u200d\u2060\ufeff]/g;
// No URL path can carry these as a segment.
const RESERVED_IDS = ['.', '..', '/'];

const compiledPatterns = new Map();

const matchesPattern = (idPattern, unitId) => {
  if (!compiledPatterns.has(idPattern)) {
    compiledPatterns.set(idPattern, RE2JS.compile(idPattern, RE2JS.CASE_INSENSITIVE));
  }
  return compiledPatterns.get(idPattern).testExact(unitId);
};

/**
 * Removes what a scanner adds to a code: its symbology prefix, invisible characters and padding.
 * @param {string} text
 */
export const cleanScannedText = (text) => {
  let cleanText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  while (SYMBOLOGY_PREFIX.test(cleanText)) {
    cleanText = cleanText.replace(SYMBOLOGY_PREFIX, '').trim();
  }
  return cleanText;
};

/**
 * Returns the canonical form of a typed or scanned unit ID. Only ASCII letters are upper-cased,
 * because JavaScript and Go map the others differently.
 * @param {string} text
 */
export const normalizeUnitId = (text) =>
  cleanScannedText(text).replace(/[a-z]+/g, (letters) => letters.toUpperCase());

/**
 * Checks a normalized ID against the limits that apply to every unit type.
 * @param {string} unitId
 * @returns {{ code: string, max?: number } | null}
 */
export const validateUnitId = (unitId) => {
  if (unitId === '') return { code: 'required' };
  if (countCharacters(unitId) > MAX_UNIT_ID_LENGTH) {
    return { code: 'tooLong', max: MAX_UNIT_ID_LENGTH };
  }
  return RESERVED_IDS.includes(unitId) ? { code: 'invalidUnitId' } : null;
};

/**
 * Returns the unit types whose `idPattern` matches the whole of `unitId`.
 * @template {{ idPattern: string }} UnitType
 * @param {UnitType[]} unitTypes
 * @param {string} unitId
 * @returns {UnitType[]}
 */
export const matchUnitTypes = (unitTypes, unitId) =>
  unitTypes.filter(({ idPattern }) => matchesPattern(idPattern, unitId));

/**
 * Selects the known unit's type, else the only matching type, else the user's choice.
 * @param {{ unitTypes: object[], unitId: string, knownUnitTypeId?: string | null,
 *   chosenUnitTypeId?: string | null }} parameters `unitId` is normalized.
 * @returns {{ unitType: object | null, options: object[], error: { code: string } | null }}
 */
export const resolveUnitType = ({ unitTypes, unitId, knownUnitTypeId, chosenUnitTypeId }) => {
  const idError = validateUnitId(unitId);
  if (idError) return { unitType: null, options: [], error: idError };

  const matches = matchUnitTypes(unitTypes, unitId);
  const knownType = findById(matches, knownUnitTypeId);
  const options = knownType ? [knownType] : matches;
  const unitType = options.length === 1 ? options[0] : findById(options, chosenUnitTypeId);
  if (unitType) return { unitType, options, error: null };
  const code = options.length === 0 ? 'patternMismatch' : 'unitTypeRequired';
  return { unitType: null, options, error: { code } };
};

/**
 * Builds an ID that no other device can generate, such as TL-12-0001.
 * @param {{ idPrefix: string, deviceNumber: number, counter: number }} parts
 */
export const buildUnitId = ({ idPrefix, deviceNumber, counter }) =>
  normalizeUnitId(`${idPrefix}${deviceNumber}-${String(counter).padStart(4, '0')}`);
