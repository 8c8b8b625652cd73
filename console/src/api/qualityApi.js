/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuestionReportPage']>} */
export async function fetchReports(client, { state, ...filters }) {
  const params = { ...filters, isResolved: state === 'resolved' };
  const { data } = await client.get('/staff/question-reports', { params });
  return data;
}

export async function setReportResolved(client, id, isResolved) {
  await client.put(`/staff/question-reports/${id}/resolved`, { isResolved });
}

/** @returns {Promise<Schemas['SuspectKeyPage']>} */
export async function fetchSuspectKeys(client, params) {
  const { data } = await client.get('/staff/suspect-keys', { params });
  return data;
}

export async function confirmAnswerKey(client, questionId, version) {
  await client.post(`/staff/suspect-keys/${questionId}/confirm`, { version });
}
