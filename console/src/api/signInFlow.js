import { createSession, deleteSession } from '@ashore/common/api/accountApi.js';
import { ApiError } from '@ashore/common/api/ApiError.js';
import { createApiClient } from '@ashore/common/api/client.js';
import { buildPageUrl } from '@ashore/common/api/hostedPages.js';
import { serverUrl } from './serverUrl';
import { getToken, setToken } from './tokenStore';

const pendingSignInKey = 'ashore.console.pendingSignIn';
const redirectUri = `${window.location.origin}${import.meta.env.BASE_URL}callback`;

function encodeBase64Url(bytes) {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createRandomToken() {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

/** Leaves for the hosted sign-in page (PKCE S256). `returnPath` opens after the sign-in. */
export async function startSignIn({ language, returnPath }) {
  const codeVerifier = createRandomToken();
  const state = createRandomToken();
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const codeChallenge = encodeBase64Url(new Uint8Array(digest));
  sessionStorage.setItem(pendingSignInKey, JSON.stringify({ codeVerifier, state, returnPath }));
  window.location.assign(
    buildPageUrl(serverUrl, '/auth/sign-in', { redirectUri, codeChallenge, state, language }),
  );
}

/**
 * Exchanges the code in the callback's query for a token, and stores it.
 *
 * @param {URLSearchParams} query
 * @returns {Promise<string>} The `returnPath` of startSignIn.
 */
export async function finishSignIn(query) {
  const pending = JSON.parse(sessionStorage.getItem(pendingSignInKey));
  if (!pending || pending.state !== query.get('state')) {
    throw new ApiError({ code: 'state_mismatch', message: 'state matches no pending sign-in' });
  }
  const grant = { code: query.get('code'), codeVerifier: pending.codeVerifier };
  const { token } = await createSession(createApiClient({ baseUrl: serverUrl }), grant);
  sessionStorage.removeItem(pendingSignInKey);
  setToken(token);
  return pending.returnPath;
}

/** Revokes the token. This browser forgets it even when the server cannot be reached. */
export async function signOut() {
  const client = createApiClient({ baseUrl: serverUrl, token: getToken() });
  await Promise.allSettled([deleteSession(client)]);
  setToken(null);
}
