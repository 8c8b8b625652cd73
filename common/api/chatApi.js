/** @typedef {import('../apiTypes').components['schemas']['ChatMessage']} ChatMessage */
/** @typedef {import('../apiTypes').components['schemas']['ChatMessagePage']} ChatMessagePage */

/**
 * @param {{filter?: 'all' | 'questions', before?: number, after?: number, limit?: number}} params
 * @returns {Promise<ChatMessagePage>}
 */
export async function fetchMessages(client, sessionId, params) {
  const { data } = await client.get(`/sessions/${sessionId}/messages`, { params });
  return data;
}

/**
 * Fetches every page of a session's questions, oldest first.
 *
 * @param {'questions' | 'answered'} filter
 * @returns {Promise<ChatMessage[]>}
 */
export async function fetchAllQuestions(client, sessionId, filter) {
  let page = await fetchMessages(client, sessionId, { filter, limit: 500 });
  let questions = page.items;
  while (page.hasMore) {
    const before = questions[0].sequence;
    page = await fetchMessages(client, sessionId, { filter, limit: 500, before });
    questions = [...page.items, ...questions];
  }
  return questions;
}

/** @returns {Promise<ChatMessage>} */
export async function saveReply(client, messageId, text) {
  const { data } = await client.put(`/staff/messages/${messageId}/reply`, { text });
  return data;
}
