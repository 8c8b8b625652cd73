/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Course'][]>} */
export async function fetchCourses(client) {
  const { data } = await client.get('/staff/courses');
  return data.items;
}

/** @returns {Promise<Schemas['CourseDetail']>} */
export async function fetchCourse(client, courseId) {
  const { data } = await client.get(`/staff/courses/${encodeURIComponent(courseId)}`);
  return data;
}

/** @returns {Promise<Schemas['CourseDetail']>} */
export async function createCourse(client, input) {
  const { data } = await client.post('/staff/courses', input);
  return data;
}

export async function updateCourse(client, courseId, input) {
  await client.put(`/staff/courses/${courseId}`, input);
}

export async function publishCourse(client, courseId) {
  await client.put(`/staff/courses/${courseId}/publication`);
}

export async function unpublishCourse(client, courseId) {
  await client.delete(`/staff/courses/${courseId}/publication`);
}

export async function createSessionSeries(client, courseId, series) {
  await client.post(`/staff/courses/${courseId}/sessions`, series);
}

export async function updateSession(client, sessionId, input) {
  await client.put(`/staff/sessions/${sessionId}`, input);
}

export async function cancelSession(client, sessionId) {
  await client.put(`/staff/sessions/${sessionId}/cancellation`);
}

export async function uploadMaterial(client, { courseId, sessionId, file }, requestConfig) {
  const config = { ...requestConfig, params: { sessionId } };
  await client.postForm(`/staff/courses/${courseId}/materials`, { file }, config);
}

/** @returns {Promise<Schemas['MediaLink']>} */
export async function createMaterialLink(client, materialId) {
  const { data } = await client.post(`/materials/${materialId}/link`);
  return data;
}

export async function deleteMaterial(client, materialId) {
  await client.delete(`/staff/materials/${materialId}`);
}

/** @returns {Promise<Schemas['RosterPage']>} */
export async function fetchRoster(client, { courseId, ...params }) {
  const { data } = await client.get(`/staff/courses/${courseId}/roster`, { params });
  return data;
}

export async function grantCourse(client, courseId, email) {
  await client.post(`/staff/courses/${courseId}/roster`, { email });
}

export async function revokeCourse(client, courseId, userId) {
  await client.delete(`/staff/courses/${courseId}/roster/${userId}`);
}
