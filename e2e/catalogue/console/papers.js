import { buildSection, publishPaper } from '@ashore/dev/stack/papers.mjs';
import { click, describePage, openPage } from './steps.js';

const loginKey = 'editor';
const subject = 'economics-396';
const texts = {
  en: {
    title: 'Economics mock 1',
    section: 'Single choice',
    homework: 'Limits',
    course: 'Calculus',
  },
  zh: {
    title: '经济类联考模拟卷一',
    section: '单项选择题',
    homework: '极限',
    course: '微积分精讲',
  },
};

/** The oldest paper is the demo's first, which a student has sat. */
async function getDemoPaperPath({ getDemoAccount }) {
  const { api } = await getDemoAccount(loginKey);
  const { items } = (await api.get('/staff/mock-papers?subject=maths')).data;
  return `papers/${items.at(-1).paper.id}`;
}

async function publishReservedQuestion(api, stem) {
  const content = {
    type: 'single',
    stem,
    options: ['$0$', '$1$'],
    answer: ['B'],
    acceptedAnswers: [],
    explanation: '',
  };
  const input = { subject, content, inPracticeBank: false };
  const { id, revision } = (await api.post('/staff/questions', input)).data;
  await api.post(`/staff/questions/${id}/publish`, { revision });
  return { id, type: content.type };
}

/** Publishes a paper, then retires its first question. Its second is reported as in homework. */
async function createIncompletePaper({ page, language, getDemoAccount, cleanups }) {
  const { api } = await getDemoAccount(loginKey);
  const text = texts[language];
  const retired = await publishReservedQuestion(api, '$\\lim_{x\\to0}\\cos x$ = ?');
  const withheld = await publishReservedQuestion(api, '$\\lim_{x\\to0}e^x$ = ?');
  const sections = [buildSection(text.section, 5, [retired, withheld])];
  const paperId = await publishPaper(api, {
    title: text.title,
    subject,
    durationMin: 30,
    fullMarks: 10,
    sections,
  });
  cleanups.push(() => api.delete(`/staff/mock-papers/${paperId}`));
  await api.post(`/staff/questions/${retired.id}/retire`);

  const item = {
    questionId: withheld.id,
    homeworkTitle: text.homework,
    courseTitle: text.course,
    dueAt: new Date(),
  };
  await page.route('**/staff/withheld-questions?*', (route) =>
    route.fulfill({ json: { items: [item] } }),
  );
  return `papers/${paperId}`;
}

export const paperScreens = [
  describePage({
    name: 'papers',
    loginKey,
    path: 'papers',
    apiPath: '/staff/mock-papers',
    isList: true,
    views: {
      new: [click('button', 'papers:create.title')],
      'needs-fixing': [openPage(createIncompletePaper)],
      'needs-fixing-row': [openPage('papers')],
    },
  }),
  describePage({
    name: 'paper',
    loginKey,
    path: getDemoPaperPath,
    apiPath: '/staff/mock-papers/.+',
    views: {
      scores: [click('tab', 'papers:scores.title')],
      picker: [click('tab', 'papers:paper'), click('button', 'papers:addQuestions')],
    },
  }),
];
