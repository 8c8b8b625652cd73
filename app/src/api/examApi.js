/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MockPaper'][]>} */
export async function fetchMockPapers(client) {
  const { data } = await client.get('/mock-papers');
  return data.items;
}

/** @returns {Promise<Schemas['MockResultSummary'][]>} Oldest first. */
export async function fetchMockResults(client) {
  const { data } = await client.get('/mock-results');
  return data.items;
}

/** @returns {Promise<Schemas['MockResult']>} */
export async function fetchMockResult(client, resultId) {
  const { data } = await client.get(`/mock-results/${resultId}`);
  return data;
}

/** @returns {Promise<Schemas['MockResult']>} A new result, or the open one for this paper. */
export async function startMockExam(client, paperId) {
  const { data } = await client.post(`/mock-papers/${paperId}/results`);
  return data;
}

export async function saveMockAnswers(client, { resultId, answers }) {
  await client.post(`/mock-results/${resultId}/answers`, { answers });
}

export async function submitMockExam(client, { resultId, answers, at }) {
  await client.put(`/mock-results/${resultId}/submission`, { answers, submittedAt: at });
}

export async function saveMockSelfMark(client, { resultId, questionId, points, at }) {
  await client.post(`/mock-results/${resultId}/self-marks`, { questionId, points, markedAt: at });
}
