import { fetchAllQuestions } from '@ashore/common/api/chatApi.js';
import { useCachedQuery } from './useCachedQuery';

/**
 * A session's answered questions, oldest first, cached for offline use. Each is a ChatMessage with
 * `text`, the teacher's written `reply` if any, and `offsetSeconds`, its moment in the replay.
 */
export function useAnsweredQuestions(sessionId) {
  return useCachedQuery({
    queryKey: ['courses', 'answeredQuestions', sessionId],
    fetchData: (client) => fetchAllQuestions(client, sessionId, 'answered'),
  });
}
