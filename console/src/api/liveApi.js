import { fetchCourses } from './courseApi';

/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

const chunkTimeoutMs = 30_000;

const getSessionPath = (sessionId) => `/sessions/${encodeURIComponent(sessionId)}`;

/**
 * `/me/sessions` also lists the courses that a teacher owns as a student, which are left out.
 * @returns {Promise<Schemas['CourseSession'][]>}
 */
export async function fetchTaughtSessions(client) {
  const [sessions, courses] = await Promise.all([client.get('/me/sessions'), fetchCourses(client)]);
  const taughtIds = new Set(courses.map((course) => course.id));
  return sessions.data.items.filter((session) => taughtIds.has(session.courseId));
}

/** @returns {Promise<Schemas['CourseSession']>} */
export async function fetchSession(client, sessionId) {
  const { data } = await client.get(getSessionPath(sessionId));
  return data;
}

/** @returns {Promise<Schemas['BroadcastStatus']>} */
export async function fetchBroadcastStatus(client, sessionId) {
  const { data } = await client.get(`/staff${getSessionPath(sessionId)}/broadcast`);
  return data;
}

export async function startBroadcast(client, sessionId) {
  await client.put(`/staff${getSessionPath(sessionId)}/broadcast`);
}

export async function stopBroadcast(client, sessionId) {
  await client.delete(`/staff${getSessionPath(sessionId)}/broadcast`);
}

/** @returns {Promise<Schemas['ChunkReceipt']>} */
export async function sendChunk(client, sessionId, { recordingId, index, elapsedMs, content }) {
  const path = `/staff${getSessionPath(sessionId)}/recordings/${recordingId}/chunks/${index}`;
  const { data } = await client.put(path, content, {
    params: { elapsedMs },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: chunkTimeoutMs,
  });
  return data;
}

export async function uploadReplay(client, sessionId, file, requestConfig) {
  await client.putForm(`/staff${getSessionPath(sessionId)}/replay`, { file }, requestConfig);
}

/** @returns {Promise<Schemas['PlaybackLink']>} */
export async function createPlaybackLink(client, sessionId) {
  const { data } = await client.post(`${getSessionPath(sessionId)}/playback-link`);
  return data;
}
