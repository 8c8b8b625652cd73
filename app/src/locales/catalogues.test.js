import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { catalogues } from './catalogues';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. Chinese has no singular, so plural forms share a key. */
function getPlaceholdersByKey(catalogue) {
  const messages = flattenMessages(catalogue).filter(([key]) => !/_(one|two|zero)$/.test(key));
  return Object.fromEntries(
    messages.map(([key, text]) => [key.replace(/_other$/, ''), new Set(text.match(/(?<={{)\w+/g))]),
  );
}

describe.each(Object.entries(catalogues))('the %s namespace', (namespace, { en, zh }) => {
  test('has the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(zh)).toEqual(getPlaceholdersByKey(en));
  });

  test('has no empty message', () => {
    const messages = [...flattenMessages(en), ...flattenMessages(zh)];
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each(['en', 'zh'])('every file in %s/ is registered', (language) => {
  const expectedFiles = Object.keys(catalogues).map((namespace) => `${namespace}.json`);
  expect(readdirSync(join(__dirname, language)).sort()).toEqual(expectedFiles.sort());
});
