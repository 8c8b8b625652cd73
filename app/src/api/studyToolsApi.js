/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuestionNote'][]>} */
export async function fetchQuestionNotes(client) {
  const { data } = await client.get('/me/notes');
  return data.items;
}

export async function saveQuestionNote(client, { questionId, text, baseText, isFavourite, at }) {
  await client.patch(`/me/notes/${questionId}`, { text, baseText, isFavourite, at });
}

/** @returns {Promise<Schemas['QuestionStatistics'] | null>} Null until enough students answer. */
export async function fetchQuestionStatistics(client, questionId) {
  const { data } = await client.get(`/questions/${questionId}/statistics`);
  return data.statistics ?? null;
}

export async function createQuestionReport(client, { at, ...report }) {
  await client.post('/question-reports', report);
}
