import { createHash, randomBytes } from 'node:crypto';
import axios from 'axios';
import { getServerUrl, runServerCommand } from './server.mjs';

/** @typedef {{email: string, password: string, name: string, role: string}} Login */

/** Returns an axios instance for the server of `settings`. Its errors quote the response. */
export function createApiClient(settings, headers) {
  const client = axios.create({ baseURL: getServerUrl(settings), headers, proxy: false });
  client.interceptors.response.use(undefined, (error) => {
    if (!error.response) throw error;
    const { config, status, data } = error.response;
    const message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    throw Object.assign(new Error(message), { status, code: data?.code });
  });
  return client;
}

/**
 * Signs in through the hosted form, as the app does.
 * @param {Login} login
 * @returns the login with its `user`, `token` and `api`, an axios instance that sends the token.
 */
export async function signIn(settings, login) {
  const client = createApiClient(settings);
  const codeVerifier = randomBytes(32).toString('base64url');
  const form = new URLSearchParams({ email: login.email, password: login.password });
  const redirect = await client.post('/auth/sign-in', form, {
    params: {
      redirectUri: 'ashore://auth',
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      state: randomBytes(16).toString('hex'),
    },
    maxRedirects: 0,
    validateStatus: (status) => status >= 300 && status < 400,
  });
  const code = new URL(redirect.headers.location).searchParams.get('code');
  const { token, user } = (await client.post('/auth/session', { code, codeVerifier })).data;
  const api = createApiClient(settings, { Authorization: `Bearer ${token}` });
  return { ...login, user, token, api };
}

/**
 * Creates a user with `ashore create-user` and signs in.
 * @param {Login} login
 */
export async function createAccount(settings, login) {
  const options = ['--email', login.email, '--name', login.name, '--role', login.role];
  await runServerCommand(settings, ['create-user', ...options], { input: login.password });
  return signIn(settings, login);
}
