/** @typedef {import('@ashore/common/apiTypes').components['schemas']['Course']} Course */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['CourseDetail']} CourseDetail */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['CourseSession']} CourseSession */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['MediaLink']} MediaLink */

/** @returns {Promise<Course[]>} */
export async function fetchCourses(client) {
  const { data } = await client.get('/courses');
  return data.items;
}

/** @returns {Promise<CourseDetail>} */
export async function fetchCourse(client, courseId) {
  const { data } = await client.get(`/courses/${courseId}`);
  return data;
}

export async function joinCourse(client, courseId) {
  await client.post(`/courses/${courseId}/join`);
}

/** @returns {Promise<CourseSession[]>} */
export async function fetchOwnedSessions(client) {
  const { data } = await client.get('/me/sessions');
  return data.items;
}

/** @returns {Promise<CourseSession>} */
export async function fetchSession(client, sessionId) {
  const { data } = await client.get(`/sessions/${sessionId}`);
  return data;
}

/** @returns {Promise<MediaLink>} Its `url` is a path on the server. */
export async function createMaterialLink(client, materialId) {
  const { data } = await client.post(`/materials/${materialId}/link`);
  return data;
}
