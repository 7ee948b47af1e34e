import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../../src/translations/en';
import fr from '../../../src/translations/fr';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const TRANSLATE_CALL = /\bt\(\s*(?:'([^']+)'|`([^`]+)`)/g;

const flattenTexts = (node, prefix = []) =>
  typeof node === 'string'
    ? [[prefix.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...prefix, key]));

const listPlaceholders = (text) => text.match(/%\{\w+\}/g) ?? [];

// A template literal's expressions match any key segment, and a plural has a suffix.
const toKeyPattern = (key) => {
  const literalParts = key.split(/\$\{[^}]*\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${literalParts.join('.+')}(\\.other)?$`);
};

const listUsedKeys = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').matchAll(TRANSLATE_CALL),
    ])
    .map(([, literalKey, templateKey]) => literalKey ?? templateKey);

const englishTexts = new Map(flattenTexts(en));
const frenchTexts = new Map(flattenTexts(fr));
const englishKeys = [...englishTexts.keys()];

test('English and French have the same keys', () => {
  expect([...frenchTexts.keys()].sort()).toEqual([...englishKeys].sort());
});

test('every key that the source uses has a text', () => {
  const usedKeys = listUsedKeys();
  const missingKeys = usedKeys.filter((usedKey) => {
    const pattern = toKeyPattern(usedKey);
    return !englishKeys.some((key) => pattern.test(key));
  });

  expect(usedKeys).toContain('auth.signIn');
  expect(missingKeys).toEqual([]);
});

test('a French text has no placeholder that its English text lacks', () => {
  // A translation may omit a value to fit its control, but the caller passes no other values.
  const mismatchedKeys = [...frenchTexts.keys()].filter((key) => {
    const knownPlaceholders = ['%{count}', ...listPlaceholders(englishTexts.get(key) ?? '')];
    return listPlaceholders(frenchTexts.get(key)).some((name) => !knownPlaceholders.includes(name));
  });

  expect(mismatchedKeys).toEqual([]);
});
