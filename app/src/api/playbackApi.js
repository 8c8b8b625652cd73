/** @typedef {import('@ashore/common/apiTypes').components['schemas']['PlaybackLink']} PlaybackLink */

/** @returns {Promise<PlaybackLink>} Its `url` is a path on the server. */
export async function createPlaybackLink(client, sessionId) {
  const { data } = await client.post(`/sessions/${sessionId}/playback-link`);
  return data;
}

/** Resolves after a refusal too: the position in a revoked course must not stay in the queue. */
export async function savePlaybackPosition(client, { sessionId, seconds, at }) {
  try {
    await client.put(`/sessions/${sessionId}/position`, { seconds, at });
  } catch (error) {
    if (error.isTransient) throw error;
  }
}
