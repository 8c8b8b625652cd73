import { applyNotebookEvents } from '../../app/src/domain/notebook';
import { applyAttemptsToProgress, applyAttemptsToResults } from '../../app/src/domain/progress';
import { findQuestion } from './bankRoutes';

function isCorrect(question, { response, selfMarkedCorrect, selfMarkedPoints }) {
  if (question.type === 'written') return selfMarkedPoints >= question.points * 0.6;
  if (question.type !== 'fill') return [...response].sort().join() === question.answer.join();
  const isAccepted = (forms, index) => forms.includes(response[index]?.trim());
  return selfMarkedCorrect ?? question.acceptedAnswers.every(isAccepted);
}

function appendOnce(list, item) {
  if (!list.some(({ id }) => id === item.id)) list.push(item);
}

function recordAttempt(state, attempt) {
  const question = findQuestion(state, attempt.questionId, attempt.questionVersion);
  if (!question) return { id: attempt.id, status: 'refused', code: 'question_not_found' };
  const correct = isCorrect(question, attempt);
  appendOnce(state.attempts, { ...attempt, correct });
  return { id: attempt.id, status: 'accepted', correct };
}

function listWrongItems({ state }) {
  const attemptEvents = state.attempts.map((attempt) => ({ ...attempt, kind: 'attempt' }));
  const items = applyNotebookEvents([], [...attemptEvents, ...state.notebookEvents]);
  return {
    items: items.map((item) => ({ ...item, question: findQuestion(state, item.questionId) })),
  };
}

export const practiceRoutes = {
  createState: () => ({ attempts: [], notebookEvents: [] }),
  handlers: {
    'POST /attempts': ({ state, body }) => ({
      results: body.attempts.map((attempt) => recordAttempt(state, attempt)),
    }),
    'GET /wrong-items': listWrongItems,
    'DELETE /wrong-items/:questionId': ({ state, params, query }) =>
      appendOnce(state.notebookEvents, { ...params, ...query, kind: 'delete' }),
    'PUT /wrong-items/:questionId/mastered': ({ state, params, body }) =>
      appendOnce(state.notebookEvents, { ...params, ...body, kind: 'mark' }),
    'GET /me/progress': ({ state, query }) =>
      applyAttemptsToProgress(
        { attemptCount: 0, correctCount: 0, studyDays: [] },
        state.attempts,
        query.timeZone,
      ),
    'GET /question-results': ({ state, query }) => ({
      items: applyAttemptsToResults([], state.attempts).filter(
        ({ questionId }) => findQuestion(state, questionId).subject === query.subject,
      ),
    }),
  },
};
