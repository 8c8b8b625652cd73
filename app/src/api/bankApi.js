/** @typedef {import('@ashore/common/apiTypes').components['schemas']} Schemas */

// A page holds hundreds of questions, which a slow mobile link cannot deliver in the default time.
const questionPageTimeoutMs = 60_000;

/** @returns {Promise<Schemas['QuestionPage']>} The changes to `subject` after `cursor`. */
export async function fetchQuestionPage(client, { subject, cursor }) {
  const { data } = await client.get('/questions', {
    params: { subject, cursor },
    timeout: questionPageTimeoutMs,
  });
  return data;
}
