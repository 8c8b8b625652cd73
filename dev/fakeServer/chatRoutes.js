import { assertCourseAccess } from './courseRoutes';
import { HttpError } from './HttpError';

/** Another student's message in `buildSession()`, numbered `sequence`, with `fields` replaced. */
export function buildMessage(sequence, fields = {}) {
  return {
    id: `message-${sequence}`,
    sessionId: 'session-1',
    userId: 'student-2',
    displayName: 'Chen',
    isTeacher: false,
    text: `Message ${sequence}`,
    isQuestion: false,
    answered: false,
    sentAt: '2026-06-01T02:00:00Z',
    sequence,
    changeSequence: sequence,
    ...fields,
  };
}

/** Refuses as the server does unless the user owns or teaches the session's course. */
export function getAccessibleSession(state, sessionId) {
  const session = state.sessions.find(({ id }) => id === sessionId);
  if (!session) throw new HttpError(404, 'session_not_found');
  assertCourseAccess(state, session.courseId);
  return session;
}

const filters = {
  all: () => true,
  questions: (message) => message.isQuestion,
  answered: (message) => message.answered,
};

function listMessages({ state, params, query }) {
  const { filter = 'all', before = Infinity, after, limit = 100 } = query;
  getAccessibleSession(state, params.id);
  const messages = state.messages.filter(({ sessionId }) => sessionId === params.id);
  if (after !== undefined) {
    const changes = messages
      .filter((message) => message.changeSequence > after)
      .sort((first, second) => first.changeSequence - second.changeSequence);
    return { items: changes.slice(0, limit), hasMore: changes.length > limit };
  }
  const matches = messages.filter(
    (message) => !message.deleted && message.sequence < before && filters[filter](message),
  );
  return { items: matches.slice(-limit), hasMore: matches.length > limit };
}

/** There are no messages until a test passes `messages`, oldest first. */
export const chatRoutes = {
  createState: () => ({ messages: [], mutes: [], viewerCount: 1 }),
  handlers: { 'GET /sessions/:id/messages': listMessages },
};
