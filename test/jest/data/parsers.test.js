import fc from 'fast-check';

import {
  encodeTicket,
  formatNumberInput,
  normalizeUnitId,
  parseNumber,
  parseTicket,
  validateUnitId,
} from '../../../src/domain';

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 2000 });

const buildTextOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 20 });
const anyText = fc.string({ unit: 'binary' });
const scannedText = fc.oneof(
  anyText,
  buildTextOf(']', 'C1', 'a', 'ß', ' ', '\u001d', '\u200b', '/', '.', ':'),
);
const anyLocale = fc.constantFrom('en', 'fr-CA');
const anyQuantity = fc.integer({ min: 0, max: 1e15 - 1 }).map((thousandths) => thousandths / 1000);

describe('parseNumber', () => {
  test.each([
    ['12,5', 'en', 12.5],
    ['12.5', 'fr', 12.5],
    [' ', 'en', null],
    ['0', 'en', 0],
    ['-0', 'en', 0],
    ['-.5', 'en', -0.5],
    ['12.', 'en', 12],
    ['1.234', 'en', 1.234],
    ['1,234', 'fr', 1.234],
    ['0,125', 'en', 0.125],
    ['1,234.5', 'fr', 1234.5],
    ['1\u202f234,5', 'fr', 1234.5],
    ['1,234,567', 'en', 1234567],
    ['1.50000', 'en', 1.5],
  ])('reads "%s" in %s as %s', (text, locale, value) => {
    expect(parseNumber(text, locale)).toEqual({ value });
  });

  test.each([
    ['12,5,1', 'invalidNumber'],
    ['0x10', 'invalidNumber'],
    ['1e3', 'invalidNumber'],
    ['12 5', 'invalidNumber'],
    ['-', 'invalidNumber'],
    ['.', 'invalidNumber'],
    ['1.2345', 'tooManyDecimals'],
    ['1000000000000', 'numberTooLarge'],
  ])('refuses "%s" as %s', (text, code) => {
    expect(parseNumber(text, 'en').error.code).toBe(code);
  });

  test.each([
    ['21,500', 'en'],
    ['21.500', 'fr'],
  ])('gives both readings of "%s" in %s', (text, locale) => {
    expect(parseNumber(text, locale).error).toEqual({
      code: 'ambiguousNumber',
      readings: [21.5, 21500],
    });
  });

  test('reads back every formatted number', () => {
    assertProperty(anyQuantity, fc.constantFrom(1, -1), anyLocale, (magnitude, sign, locale) => {
      const value = magnitude * sign + 0;
      expect(parseNumber(formatNumberInput(value, locale), locale)).toEqual({ value });
    });
  });

  test('returns an error, null or a number that the server accepts for any text', () => {
    const numberLikeText = fc.oneof(
      anyText,
      buildTextOf('0', '1', '9', '000', ',', '.', ' ', '-', 'e'),
    );
    assertProperty(numberLikeText, anyLocale, (text, locale) => {
      const { value, error } = parseNumber(text, locale);
      expect(error?.code ?? JSON.stringify(value)).toMatch(/^([a-zA-Z]+|-?\d{1,12}(\.\d{1,3})?)$/);
    });
  });
});

describe('normalizeUnitId', () => {
  test('is idempotent', () => {
    assertProperty(scannedText, (text) => {
      expect(normalizeUnitId(normalizeUnitId(text))).toBe(normalizeUnitId(text));
    });
  });

  test('leaves no control character, ASCII lower case or padding', () => {
    assertProperty(scannedText, (text) => {
      expect(normalizeUnitId(text)).not.toMatch(/\p{Cc}|[a-z]|^\s|\s$/u);
    });
  });
});

describe('parseTicket', () => {
  const anyTicket = fc.record({
    id: fc.uuid(),
    projectId: fc.uuid(),
    locationId: fc.uuid(),
    txTypeId: fc.uuid(),
    unitTypeId: fc.uuid(),
    destinationLocationId: fc.option(fc.uuid()),
    capturedAt: fc
      .integer({ min: -1e9, max: 5e12 })
      .map((epochMs) => new Date(epochMs).toISOString()),
    quantity: fc.option(anyQuantity),
    unitId: scannedText.map(normalizeUnitId).filter((unitId) => !validateUnitId(unitId)),
  });

  test('reads back every ticket, also from a wedge scanner', () => {
    assertProperty(anyTicket, (ticket) => {
      expect(parseTicket(`]Q1${encodeTicket(ticket)}\r\n`)).toEqual(ticket);
    });
  });

  test('refuses every truncated ticket', () => {
    assertProperty(anyTicket, fc.nat(), (ticket, length) => {
      const text = encodeTicket(ticket);
      expect(parseTicket(text.slice(0, length % text.length))).toBeNull();
    });
  });

  test('returns null or a valid ticket for any altered text', () => {
    assertProperty(anyTicket, fc.nat(300), scannedText, (ticket, index, insertedText) => {
      const text = encodeTicket(ticket);
      const result = parseTicket(text.slice(0, index) + insertedText + text.slice(index + 1));
      expect(result && parseTicket(encodeTicket(result))).toEqual(result);
    });
  });
});
