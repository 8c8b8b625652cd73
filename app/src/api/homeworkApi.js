/** @typedef {import('@ashore/common/apiTypes').components['schemas']['Homework']} Homework */
/** @typedef {import('@ashore/common/apiTypes').components['schemas']['HomeworkDetail']} HomeworkDetail */

const photoUploadTimeoutMs = 120_000;

/** @returns {Promise<Homework[]>} By due date. */
export async function fetchHomeworkList(client) {
  const { data } = await client.get('/homework');
  return data.items;
}

/** @returns {Promise<HomeworkDetail>} */
export async function fetchHomework(client, homeworkId) {
  const { data } = await client.get(`/homework/${homeworkId}`);
  return data;
}

/** A draft of deleted homework is dropped, because it would otherwise stay queued for ever. */
export async function saveHomeworkAnswer(client, { homeworkId, questionId, response, at }) {
  try {
    await client.put(`/homework/${homeworkId}/answers/${questionId}`, { response, at });
  } catch (error) {
    if (error.code !== 'homework_not_found') throw error;
  }
}

/** @returns {Promise<HomeworkDetail>} */
export async function submitHomework(client, homeworkId, answers) {
  const { data } = await client.post(`/homework/${homeworkId}/submission`, { answers });
  return data;
}

/** @returns {Promise<HomeworkDetail>} `file` comes from the `photoPicker` service. */
export async function uploadHomeworkPhoto(client, homeworkId, questionId, file) {
  const form = new FormData();
  form.append('file', file);
  const { data } = await client.post(`/homework/${homeworkId}/answers/${questionId}/photos`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: photoUploadTimeoutMs,
  });
  return data;
}

/** @returns {Promise<HomeworkDetail>} */
export async function deleteHomeworkPhoto(client, homeworkId, photoId) {
  const { data } = await client.delete(`/homework/${homeworkId}/photos/${photoId}`);
  return data;
}
