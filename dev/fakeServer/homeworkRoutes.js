import { addDays, isPast } from 'date-fns';

import { HttpError } from './HttpError';

/** Homework of `buildSession()` that is due in three days, with `fields` replaced. */
export function buildHomework(questions, fields = {}) {
  const homework = {
    id: 'homework-1',
    sessionId: 'session-1',
    sessionTitle: 'Limits and continuity',
    courseId: 'calculus',
    courseTitle: 'Calculus from the ground up',
    subject: 'maths',
    title: 'Limit exercises',
    dueAt: addDays(new Date(), 3).toISOString(),
    questionCount: questions.length,
    totalPoints: questions.reduce((total, { points }) => total + points, 0),
    state: 'not_started',
    unmarkedCount: 0,
    ...fields,
  };
  const answers = questions.map(({ id }) => ({
    questionId: id,
    response: [],
    photos: [],
    comment: '',
  }));
  return { homework, questions, answers };
}

function findDetail({ state, params }) {
  const detail = state.homework.find(({ homework }) => homework.id === params.homeworkId);
  if (!detail) throw new HttpError(404, 'homework_not_found');
  return detail;
}

const findAnswer = (detail, id) => detail.answers.find(({ questionId }) => questionId === id);

function withholdKeys(detail) {
  if (detail.homework.submittedAt) return detail;
  const withheld = { answer: [], acceptedAnswers: [], explanation: '' };
  return {
    ...detail,
    questions: detail.questions.map((question) => ({ ...question, ...withheld })),
  };
}

function gradeAnswers({ homework, questions, answers }) {
  homework.score = 0;
  questions.forEach((question, index) => {
    const answer = answers[index];
    if (question.type === 'written' && answer.response.length + answer.photos.length > 0) {
      homework.unmarkedCount += 1;
      return;
    }
    answer.correct = answer.response.join() === question.answer.join();
    answer.points = answer.correct ? question.points : 0;
    homework.score += answer.points;
  });
}

export const homeworkRoutes = {
  createState: () => ({ homework: [] }),
  handlers: {
    'GET /homework': ({ state }) => ({ items: state.homework.map(({ homework }) => homework) }),
    'GET /homework/:homeworkId': (request) => withholdKeys(findDetail(request)),
    'PUT /homework/:homeworkId/answers/:questionId': (request) => {
      const detail = findDetail(request);
      if (detail.homework.submittedAt) return;
      detail.homework.state = 'draft';
      findAnswer(detail, request.params.questionId).response = request.body.response;
    },
    'POST /homework/:homeworkId/answers/:questionId/photos': (request) => {
      const detail = findDetail(request);
      const { photos } = findAnswer(detail, request.params.questionId);
      photos.push({ id: `photo-${photos.length + 1}`, url: '/media/token/photo.jpg' });
      return withholdKeys(detail);
    },
    'DELETE /homework/:homeworkId/photos/:photoId': (request) => {
      const detail = findDetail(request);
      for (const answer of detail.answers) {
        answer.photos = answer.photos.filter(({ id }) => id !== request.params.photoId);
      }
      return withholdKeys(detail);
    },
    'POST /homework/:homeworkId/submission': (request) => {
      const detail = findDetail(request);
      const { homework } = detail;
      if (homework.submittedAt) return detail;
      for (const { questionId, response } of request.body.answers) {
        findAnswer(detail, questionId).response = response;
      }
      homework.submittedAt = new Date().toISOString();
      homework.state = isPast(homework.dueAt) ? 'late' : 'submitted';
      gradeAnswers(detail);
      return detail;
    },
  },
};
