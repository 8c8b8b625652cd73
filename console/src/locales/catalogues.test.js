import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const sourceDirectory = join(__dirname, '..');
const pluralSuffix = /_(zero|one|other)$/;

function listAreas(language) {
  return readdirSync(join(__dirname, language)).map((name) => name.replace('.json', ''));
}

function flattenEntries(value, path) {
  if (typeof value === 'string') return [[path.join('.').replace(pluralSuffix, ''), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

/** Returns the text of each dotted key. A plural key has the text of its last form. */
function readCatalogue(language, area) {
  const file = join(__dirname, language, `${area}.json`);
  return Object.fromEntries(flattenEntries(JSON.parse(readFileSync(file, 'utf8')), []));
}

function mapPlaceholders(catalogue) {
  const listNames = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
  return Object.entries(catalogue)
    .map(([key, text]) => `${key}: ${listNames(text)}`)
    .sort();
}

/** Returns `{area, key}` for each literal `t('key')` in a file that calls useTranslation. */
function listUsedKeys(source) {
  const hookCall = source.match(/useTranslation\((?:'(\w+)')?\)/);
  if (!hookCall) return [];
  return [...source.matchAll(/\bt\('(?:(\w+):)?([\w.]+)'/g)].map(([, area, key]) => ({
    area: area ?? hookCall[1] ?? 'common',
    key,
  }));
}

function isTranslated({ area, key }) {
  const areas = area === 'errors' ? listAreas('en') : [area, 'common'];
  const fullKey = area === 'errors' ? `errors.${key}` : key;
  return areas
    .flatMap((name) => Object.keys(readCatalogue('en', name)))
    .some((known) => known === fullKey || known.startsWith(`${fullKey}.`));
}

test('both languages have the same areas', () => {
  expect(listAreas('zh')).toEqual(listAreas('en'));
});

test.each(listAreas('en'))('%s has the same keys and placeholders in both languages', (area) => {
  const expected = mapPlaceholders(readCatalogue('en', area));

  expect(mapPlaceholders(readCatalogue('zh', area))).toEqual(expected);
});

test('every key that the code names has a text', () => {
  const usedKeys = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => /(?<!\.test)\.jsx?$/.test(name))
    .flatMap((name) => listUsedKeys(readFileSync(join(sourceDirectory, name), 'utf8')));

  expect(usedKeys).not.toEqual([]);
  expect(usedKeys.filter((usedKey) => !isTranslated(usedKey))).toEqual([]);
});
