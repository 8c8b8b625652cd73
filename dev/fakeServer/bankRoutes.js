import { fixedPresets, fixedSubjects } from './fixtures';

const defaultExamDelayMs = 300 * 24 * 60 * 60 * 1000;

/** Returns the latest copy of a question, or of one of its versions. */
export function findQuestion(state, questionId, version) {
  return state.questions.findLast(
    (question) => question.id === questionId && (!version || question.version === version),
  );
}

// `state.questions` is a change log, and a cursor is a position in it. To edit or retire a question,
// push a changed copy; a copy with `isRemoved` takes it out of the practice bank.
function listQuestionChanges({ state, query }) {
  const changes = state.questions.filter((question) => question.subject === query.subject);
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = Math.min(startIndex + state.questionPageSize, changes.length);
  const page = changes.slice(startIndex, endIndex);
  const questions = [...new Map(page.map((question) => [question.id, question])).values()];
  return {
    items: questions.filter((question) => !question.isRemoved),
    removedIds: questions.filter((question) => question.isRemoved).map(({ id }) => id),
    cursor: String(endIndex),
    hasMore: endIndex < changes.length,
    remainingCount: changes.length - endIndex,
  };
}

export const bankRoutes = {
  createState: () => ({ subjects: fixedSubjects, questions: [], questionPageSize: 500 }),
  handlers: {
    'GET /subjects': ({ state }) => ({
      items: state.subjects,
      presets: fixedPresets,
      defaultExamDate: new Date(Date.now() + defaultExamDelayMs).toISOString().slice(0, 10),
    }),
    'GET /questions': listQuestionChanges,
  },
};
