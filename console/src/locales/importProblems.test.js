import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import catalogue from './en/import.json';

const codesFile = join(__dirname, '../../../server/internal/bank/importer/problem/codes.go');

test('every problem code of the importer has a text', () => {
  const expected = readFileSync(codesFile, 'utf8').match(/(?<=Code = ")\w+/g);

  expect(Object.keys(catalogue.problems).sort()).toEqual(expected.sort());
});
