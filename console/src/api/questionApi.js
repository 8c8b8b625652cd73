import { limits } from '../domain/question';
import { downloadWorkbook } from './downloadWorkbook';

/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

const regradeTimeoutMs = 300_000;

/** @returns {Promise<Schemas['StaffQuestionPage']>} */
export async function fetchQuestions(client, params) {
  const { data } = await client.get('/staff/questions', { params });
  return data;
}

/** @returns {Promise<Schemas['StaffQuestion'][]>} The questions on a passage, in their order. */
export async function fetchPassageGroup(client, { passageId, state }) {
  const { items } = await fetchQuestions(client, {
    passageId,
    state,
    pageSize: limits.maxPassageIndex,
  });
  return items.toSorted(
    (first, second) => first.content.passageIndex - second.content.passageIndex,
  );
}

/** Replaces each of `questions` that is on a passage with its published group. */
export async function expandPassageGroups(client, questions) {
  const onePerGroup = new Map(
    questions.map((question) => [question.passageId ?? question.id, question]),
  );
  const groups = [...onePerGroup.values()].map((question) =>
    question.passageId
      ? fetchPassageGroup(client, { passageId: question.passageId, state: 'published' })
      : [question],
  );
  return (await Promise.all(groups)).flat();
}

/** @returns {Promise<Schemas['StaffQuestion']>} */
export async function fetchQuestion(client, id) {
  const { data } = await client.get(`/staff/questions/${encodeURIComponent(id)}`);
  return data;
}

export async function createQuestion(client, { subject, content, inPracticeBank }) {
  const { data } = await client.post('/staff/questions', { subject, content, inPracticeBank });
  return data;
}

export async function saveDraft(client, { id, revision }, content) {
  const { data } = await client.put(`/staff/questions/${id}/draft`, { revision, content });
  return data;
}

export async function saveExplanation(client, { id, revision }, { explanation }) {
  const { data } = await client.put(`/staff/questions/${id}/explanation`, {
    revision,
    explanation,
  });
  return data;
}

export async function discardDraft(client, { id, revision }) {
  await client.delete(`/staff/questions/${id}/draft`, { params: { revision } });
}

export async function publishQuestion(client, { id, revision }) {
  const { data } = await client.post(`/staff/questions/${id}/publish`, { revision });
  return data;
}

export async function retireQuestion(client, id) {
  await client.post(`/staff/questions/${id}/retire`);
}

export async function setInPracticeBank(client, id, inPracticeBank) {
  await client.put(`/staff/questions/${id}/practice-bank`, { inPracticeBank });
}

/** @returns {Promise<Schemas['RegradeResult']>} */
export async function regradeQuestion(client, id) {
  const config = { timeout: regradeTimeoutMs };
  const { data } = await client.post(`/staff/questions/${id}/regrade`, undefined, config);
  return data;
}

/** @returns {Promise<Schemas['QuestionVersion'][]>} */
export async function fetchVersions(client, id) {
  const { data } = await client.get(`/staff/questions/${id}/versions`);
  return data.items;
}

/** @returns {Promise<Schemas['BulkQuestionResult']>} */
export async function changeQuestions(client, { action, ids, chapterId }) {
  const { data } = await client.post('/staff/bulk-question-changes', { action, ids, chapterId });
  return data;
}

/** @returns {Promise<string[][]>} The forms that publishing would derive from each key. */
export async function fetchDerivedAnswers(client, answer, signal) {
  const { data } = await client.post('/staff/derived-answers', { answer }, { signal });
  return data.derivedAnswers;
}

/** @returns {Promise<Schemas['StaffPassagePage']>} */
export async function fetchPassages(client, params) {
  const { data } = await client.get('/staff/passages', { params });
  return data;
}

/** @returns {Promise<Schemas['StaffPassage']>} */
export async function updatePassage(client, id, text) {
  const { data } = await client.put(`/staff/passages/${id}`, { text });
  return data;
}

/** @returns {Promise<Schemas['Figure']>} */
export async function uploadFigure(client, file, requestConfig) {
  const { data } = await client.postForm('/staff/figures', { file }, requestConfig);
  return data;
}

export function exportQuestions(client, params, fileName) {
  return downloadWorkbook(client, '/staff/question-export', params, fileName);
}
