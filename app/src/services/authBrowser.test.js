import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { buildPageUrl } from '@ashore/common/api/hostedPages.js';
import { createAuthBrowser } from './authBrowser';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

function authorize() {
  return createAuthBrowser('ashore://auth').authorize((parameters) =>
    buildPageUrl('http://ashore.test', '/auth/sign-in', parameters),
  );
}

const getParameter = (url, name) => new URL(url).searchParams.get(name);

function redirectWithState(getState) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: `ashore://auth?code=one-time-code&state=${getState(url)}`,
  }));
}

test('returns the code with the verifier of the S256 challenge that it sent', async () => {
  redirectWithState((url) => getParameter(url, 'state'));

  const { code, codeVerifier } = await authorize();

  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(code).toBe('one-time-code');
  expect(getParameter(openAuthSessionAsync.mock.lastCall[0], 'codeChallenge')).toBe(
    expectedChallenge,
  );
});

test('rejects a redirect that carries another state', async () => {
  redirectWithState(() => 'another-state');

  await expect(authorize()).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('returns null when the user closes the page', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await authorize()).toBeNull();
});
