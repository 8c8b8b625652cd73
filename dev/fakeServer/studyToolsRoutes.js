import { applyNoteChanges } from '../../app/src/domain/questionNotes';

export const studyToolsRoutes = {
  createState: () => ({ notes: [], reports: [], statisticsByQuestionId: {} }),
  handlers: {
    'GET /me/notes': ({ state }) => ({ items: state.notes }),
    'PATCH /me/notes/:questionId': ({ state, params, body }) => {
      state.notes = applyNoteChanges(state.notes, [{ ...params, ...body }]);
    },
    'GET /questions/:questionId/statistics': ({ state, params }) => ({
      statistics: state.statisticsByQuestionId[params.questionId],
    }),
    'POST /question-reports': ({ state, body }) => {
      if (!state.reports.some(({ id }) => id === body.id)) state.reports.push(body);
    },
  },
};
