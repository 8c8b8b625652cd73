/** @typedef {import('../apiTypes').components['schemas']['User']} User */

/** @returns {Promise<{token: string, user: User}>} */
export async function createSession(client, { code, codeVerifier }) {
  const { data } = await client.post('/auth/session', { code, codeVerifier });
  return data;
}

export async function deleteSession(client) {
  await client.delete('/auth/session');
}

/** @returns {Promise<User>} */
export async function fetchCurrentUser(client) {
  const { data } = await client.get('/me');
  return data;
}

/**
 * @param {Partial<Pick<User, 'displayName' | 'language'>>} changes
 * @returns {Promise<User>}
 */
export async function updateCurrentUser(client, changes) {
  const { data } = await client.patch('/me', changes);
  return data;
}

export async function deleteCurrentUser(client) {
  await client.delete('/me');
}
