import Big from 'big.js';

import { MAX_FRACTION_DIGITS, NUMBER_MAGNITUDE_LIMIT } from './limits';

// Each captures the integer part and the fraction. A separator cannot both group and be decimal.
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2}([.,])\d{3}$/;

const decimalSeparators = new Map();

const getDecimalSeparator = (locale) => {
  if (!decimalSeparators.has(locale)) {
    decimalSeparators.set(
      locale,
      new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.',
    );
  }
  return decimalSeparators.get(locale);
};

/**
 * Parses a typed number. A comma and a point are both decimal separators, except where the one
 * that is foreign to `locale` could also group thousands.
 * @param {string} text
 * @param {string} locale
 * @returns {{ value: number | null } | { error: { code: string } }} `value` is null for blank text.
 */
export const parseNumber = (text, locale) => {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null };

  const unsignedText = trimmedText.replace(/^[-−+]/, '');
  const format = NUMBER_FORMATS.find((pattern) => pattern.test(unsignedText));
  if (!format || !/\d/.test(unsignedText)) return { error: { code: 'invalidNumber' } };

  const [, integerPart, fraction = ''] = format.exec(unsignedText);
  const sign = /^[-−]/.test(trimmedText) ? '-' : '';
  const value = Number(`${sign}0${integerPart.replace(/\D/g, '')}.${fraction}0`);

  const separator = THOUSANDS_OR_FRACTION.exec(unsignedText)?.[1];
  if (separator && separator !== getDecimalSeparator(locale)) {
    const readings = [value, Number(`${sign}${integerPart}${fraction}`)];
    return { error: { code: 'ambiguousNumber', readings } };
  }
  if (/[1-9]/.test(fraction.slice(MAX_FRACTION_DIGITS))) {
    return { error: { code: 'tooManyDecimals', max: MAX_FRACTION_DIGITS } };
  }
  if (Math.abs(value) >= NUMBER_MAGNITUDE_LIMIT) return { error: { code: 'numberTooLarge' } };
  // Turns -0 into 0.
  return { value: value + 0 };
};

/**
 * Formats `value` as input text that `parseNumber` reads back in `locale`.
 * @param {number} value
 * @param {string} locale
 */
export const formatNumberInput = (value, locale) =>
  new Big(value).toFixed().replace('.', getDecimalSeparator(locale));
