import { createTranslator } from '../../../src/translations';
import { matchesQuery } from '../../../src/translations/search';

const english = createTranslator('en-GB');
const french = createTranslator('fr-FR');
const monday = new Date(2027, 0, 11, 9, 41);

const withNoBreakSpaces = (text) => text.replaceAll(' ', '\u00A0');

test.each([
  ['fr-CA', null, 'fr-CA'],
  ['de-DE', null, 'en-GB'],
  ['en-US', 'fr', 'fr-FR'],
  ['fr-CA', 'fr', 'fr-CA'],
])('device locale %s with preference %s gives locale %s', (deviceLocale, preference, expected) => {
  expect(createTranslator(deviceLocale, preference).locale).toBe(expected);
});

test.each([
  [english, 21.5, 't', '21.50 t'],
  [english, 0.125, 'm3', '0.125 m³'],
  [english, 1250, 'kg', '1,250 kg'],
  [french, 2871.5, 't', '2 871,50 t'],
])('quantity case %# keeps its digits and unit', (translator, value, quantityUnit, expected) => {
  expect(translator.formatQuantity(value, quantityUnit)).toBe(withNoBreakSpaces(expected));
});

test.each([
  [40.4, '40 m'],
  [999.6, '1.0 km'],
  [2040, '2.0 km'],
  [9960, '10 km'],
])('%d meters read as %s', (meters, expected) => {
  expect(english.formatDistance(meters)).toBe(withNoBreakSpaces(expected));
});

test.each([
  [42, '42 min'],
  [26 * 60, '26 h'],
  [9 * 24 * 60, '9 days'],
])('%d minutes read as %s', (minutes, expected) => {
  expect(english.formatDuration(minutes * 60_000)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 0, 1), 'Aujourd’hui'],
  [new Date(2027, 0, 10, 23, 59), 'Hier'],
  [new Date(2027, 0, 8), 'Vendredi 8 janvier'],
  [new Date(2026, 11, 30), '30 déc. 2026'],
])('the day heading of %s is %s', (date, expected) => {
  expect(french.formatDay(date, monday.getTime())).toBe(expected);
});

test('an unknown error code gets the general message', () => {
  expect(english.translateError({ code: 'addedLater' })).toBe(english.t('errors.unknown'));
});

test('a value containing a dollar pattern is inserted literally', () => {
  expect(english.t('common.noMatch', { query: "$& $'" })).toBe("Nothing matches “$& $'”");
});

test('search ignores case and accents', () => {
  expect(matchesQuery('Dépôt nord', ' DEPOT ')).toBe(true);
});
