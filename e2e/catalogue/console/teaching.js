import { click, closeDialog, describePage, findId, openPage, signInAs } from './steps.js';

const loginKey = 'teacher';

function findCourseId(session) {
  return findId(
    session,
    '/staff/courses',
    ({ productId }) => productId === 'ashore.course.calculus',
  );
}

async function findHomeworkId(session) {
  const listPath = `/staff/courses/${await findCourseId(session)}/homework`;
  return findId(session, listPath, ({ title }) => /Domains and|定义域与奇偶性/.test(title));
}

async function getSubmissionPath(session) {
  const { user } = await session.getDemoAccount('returningStudent');
  return `homework/${await findHomeworkId(session)}/submissions/${user.id}`;
}

function getStudioPath(state) {
  return async (session) => {
    const { api } = await session.getDemoAccount(loginKey);
    const { sessions } = (await api.get(`/staff/courses/${await findCourseId(session)}`)).data;
    return `live/${sessions.find((candidate) => candidate.state === state).id}`;
  };
}

export const teachingScreens = [
  describePage({
    name: 'courses',
    loginKey,
    path: 'courses',
    apiPath: '/staff/courses',
    isList: true,
    views: {
      new: [signInAs('admin'), openPage('courses'), click('button', 'courses:newCourse')],
    },
  }),
  describePage({
    name: 'course',
    loginKey,
    path: async (session) => `courses/${await findCourseId(session)}`,
    apiPath: '/staff/courses/.+',
    views: {
      'add-sessions': [click('button', 'courses:series.title')],
      materials: [closeDialog, click('tab', 'courses:materials.title')],
      questions: [click('tab', 'homework:courseQuestions.title')],
      roster: [click('tab', 'courses:roster.title')],
      homework: [click('tab', 'homework:title')],
      'set-homework': [click('button', 'homework:set.title')],
    },
  }),
  describePage({
    name: 'homework',
    loginKey,
    path: async (session) => `homework/${await findHomeworkId(session)}`,
    apiPath: '/staff/homework/.+',
  }),
  describePage({
    name: 'submission',
    loginKey,
    path: getSubmissionPath,
    apiPath: '/staff/homework/.+',
  }),
  describePage({ name: 'live', loginKey, path: 'live', apiPath: '/me/sessions', isList: true }),
  describePage({
    name: 'studio',
    loginKey,
    path: getStudioPath('scheduled'),
    apiPath: '/staff/sessions/.+/broadcast',
    views: { replay: [openPage(getStudioPath('replay_ready'))] },
  }),
];
