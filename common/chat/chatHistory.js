import { fetchAllQuestions, fetchMessages } from '../api/chatApi.js';
import { mergeHistoryPage, mergeMessages } from './chatState.js';

/** After more missed changes than this, the latest page replaces the list. */
export const maxCatchUpCount = 1000;

async function fetchQuestionPage(client, sessionId, isHost) {
  if (!isHost) return fetchMessages(client, sessionId, { filter: 'questions' });
  return { items: await fetchAllQuestions(client, sessionId, 'questions'), hasMore: false };
}

async function fetchLatest(client, sessionId, { isHost, sequence }) {
  const [page, questionPage] = await Promise.all([
    fetchMessages(client, sessionId, { filter: 'all' }),
    fetchQuestionPage(client, sessionId, isHost),
  ]);
  return (state) => {
    // Whatever was stored before this join may have changed unseen.
    const storedMessages = state.storedMessages.filter(
      (message) => message.changeSequence > sequence,
    );
    const withPage = mergeHistoryPage({ ...state, storedMessages }, 'all', page);
    return mergeHistoryPage(withPage, 'questions', questionPage);
  };
}

async function fetchChanges(client, sessionId, cursor) {
  const changedMessages = [];
  let page;
  do {
    const after = changedMessages.at(-1)?.changeSequence ?? cursor;
    page = await fetchMessages(client, sessionId, { after, limit: 500 });
    changedMessages.push(...page.items);
  } while (page.hasMore);
  return (state) => mergeMessages(state, changedMessages);
}

/**
 * Fetches what happened before a join, and resolves to a function that applies it to the state.
 *
 * @param {number | null} cursor The sequence number up to which the state is complete.
 * @param {{isHost: boolean, sequence: number}} room The acknowledgement of `join`.
 */
export async function fetchMissedHistory(client, sessionId, cursor, room) {
  if (cursor === null || room.sequence - cursor > maxCatchUpCount) {
    return fetchLatest(client, sessionId, room);
  }
  if (room.sequence === cursor) return (state) => state;
  return fetchChanges(client, sessionId, cursor);
}
