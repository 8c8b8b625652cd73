/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

// The notebook arrives with all its questions, which can be megabytes.
const notebookTimeoutMs = 60_000;

/**
 * @param {Schemas['AttemptInput'][]} attempts
 * @returns {Promise<Schemas['AttemptResult'][]>}
 */
export async function createAttempts(client, attempts) {
  const { data } = await client.post('/attempts', { attempts });
  return data.results;
}

/** @returns {Promise<Schemas['WrongItem'][]>} */
export async function fetchWrongItems(client) {
  const { data } = await client.get('/wrong-items', { timeout: notebookTimeoutMs });
  return data.items;
}

export async function deleteWrongItem(client, { questionId, id, at }) {
  await client.delete(`/wrong-items/${questionId}`, { params: { id, at } });
}

export async function setWrongItemMastered(client, { questionId, id, mastered, at }) {
  await client.put(`/wrong-items/${questionId}/mastered`, { id, mastered, at });
}

/** @returns {Promise<Schemas['Progress']>} */
export async function fetchProgress(client, timeZone) {
  const { data } = await client.get('/me/progress', { params: { timeZone } });
  return data;
}

/** @returns {Promise<Schemas['QuestionResult'][]>} The latest attempt at each question. */
export async function fetchQuestionResults(client, subject) {
  const { data } = await client.get('/question-results', { params: { subject } });
  return data.items;
}
