import { mergeAnswers } from '../../app/src/domain/exam';
import { gradeExam } from '../../app/src/domain/examScore';
import { HttpError } from './HttpError';

/** A Maths paper with one section for each type among `questions`, which are in section order. */
export function buildMockPaper(questions, fields = {}) {
  const sumPoints = (items) => items.reduce((sum, { points }) => sum + points, 0);
  const sections = [...new Set(questions.map(({ type }) => type))].map((type) => {
    const items = questions.filter((question) => question.type === type);
    const name = `Section ${type}`;
    return { name, type, questionCount: items.length, totalPoints: sumPoints(items) };
  });
  return {
    id: 'paper-1',
    title: 'Mock 1',
    subject: 'maths',
    durationMin: 60,
    fullMarks: sumPoints(questions),
    sections,
    questions,
    ...fields,
  };
}

/** An open result of `paper`, with `fields` replaced. */
export function buildMockResult(paper, fields = {}) {
  const { id: paperId, durationMin, ...content } = paper;
  return {
    ...content,
    id: 'result-1',
    paperId,
    state: 'open',
    startedAt: new Date(Date.now()).toISOString(),
    deadlineAt: new Date(Date.now() + durationMin * 60_000).toISOString(),
    answers: [],
    selfMarks: [],
    ...fields,
  };
}

function findResult({ state, params }) {
  const result = state.mockResults.find(({ id }) => id === params.resultId);
  if (!result) throw new HttpError(404, 'mock_result_not_found');
  return result;
}

function addScores(result) {
  const { score, selfMarkedScore } = gradeExam(result, result.questions);
  return { ...result, score, selfMarkedScore };
}

function startExam({ state, params: { paperId } }) {
  const isOpen = (result) => result.paperId === paperId && result.state === 'open';
  if (!state.mockResults.some(isOpen)) {
    const paper = state.mockPapers.find(({ id }) => id === paperId);
    const id = `result-${state.mockResults.length + 1}`;
    state.mockResults.push(buildMockResult(paper, { id }));
  }
  return addScores(state.mockResults.find(isOpen));
}

function saveAnswers(request) {
  const result = findResult(request);
  result.answers = mergeAnswers(result.answers, request.body.answers);
}

function submitExam(request) {
  saveAnswers(request);
  Object.assign(findResult(request), { state: 'submitted', submittedAt: request.body.submittedAt });
}

function saveSelfMark(request) {
  const result = findResult(request);
  const isOther = ({ questionId }) => questionId !== request.body.questionId;
  result.selfMarks = [...result.selfMarks.filter(isOther), request.body];
}

export const examRoutes = {
  createState: () => ({ mockPapers: [], mockResults: [] }),
  handlers: {
    'GET /mock-papers': ({ state }) => ({
      items: state.mockPapers.map(({ questions, ...paper }) => paper),
    }),
    'POST /mock-papers/:paperId/results': startExam,
    'GET /mock-results': ({ state }) => ({ items: state.mockResults.map(addScores) }),
    'GET /mock-results/:resultId': (request) => addScores(findResult(request)),
    'POST /mock-results/:resultId/answers': saveAnswers,
    'PUT /mock-results/:resultId/submission': submitExam,
    'POST /mock-results/:resultId/self-marks': saveSelfMark,
  },
};
