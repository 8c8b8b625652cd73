import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const rootDirectory = join(__dirname, '../..');

/** An apperror constructor's literal code, an `api.Error` literal, or a `codeName` constant. */
const codePattern = /(?<=apperror\.\w+\("|api\.Error\{Code: "|const code[A-Z]\w+ = ")\w+/g;

/** The server sends this only after the client has closed the connection. */
const undeliveredCode = 'cancelled';

const readText = (...segments) => readFileSync(join(rootDirectory, ...segments), 'utf8');
const readJson = (...segments) => JSON.parse(readText(...segments));

function listServerCodes(directory) {
  const codes = readdirSync(join(rootDirectory, directory), { recursive: true })
    .filter((name) => /(?<!_test)\.go$/.test(name))
    .flatMap((name) => readText(directory, name).match(codePattern) ?? []);
  return [...new Set(codes)].filter((code) => code !== undeliveredCode);
}

function listAppCodes(language) {
  return Object.keys(readJson('app/src/locales', language, 'errors.json'));
}

function listConsoleCodes(language) {
  const directory = join('console/src/locales', language);
  return readdirSync(join(rootDirectory, directory)).flatMap((name) =>
    Object.keys(readJson(directory, name).errors ?? {}),
  );
}

function listHostedPageCodes(language) {
  return Object.keys(readJson('server/internal/account/locales', `${language}.json`));
}

test('the scan finds each way in which the server declares a code', () => {
  expect(listServerCodes('server/internal')).toEqual(
    expect.arrayContaining(['course_not_found', 'internal', 'stale_revision']),
  );
});

describe.each(['en', 'zh'])('in %s', (language) => {
  const findUntranslated = (codes, translatedCodes) =>
    codes.filter((code) => !translatedCodes.includes(code));

  test('the app, the console or the hosted pages translate every server error code', () => {
    const translatedCodes = [
      ...listAppCodes(language),
      ...listConsoleCodes(language),
      ...listHostedPageCodes(language),
    ];

    expect(findUntranslated(listServerCodes('server/internal'), translatedCodes)).toEqual([]);
  });

  test.each([
    ['app', listAppCodes],
    ['console', listConsoleCodes],
  ])('the %s translates the codes that any request can return', (name, listCodes) => {
    const generalCodes = listServerCodes('server/internal/httpserver');

    expect(findUntranslated(generalCodes, listCodes(language))).toEqual([]);
  });
});
