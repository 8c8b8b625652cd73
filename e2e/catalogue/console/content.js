import { uploadFile } from '../../support/consoleQuestions.js';
import { stubResponse } from '../steps.js';
import { click, closeDialog, describePage, findId, openPage, signInAs } from './steps.js';

const loginKey = 'editor';
const importHeaders = { en: 'stem,A,B,answer', zh: '题干,A,B,答案' };
const importRows = '$1+1$ = ?,2,3,A\n$2+2$ = ?,4,5,C';
const importPath = 'import?subject=economics-396';
const noActivity = { activeStudentCount: 0, attemptCount: 0, newStudentCount: 0 };

function getQuestionPath(query, isMatch) {
  return async (session) =>
    `questions/${await findId(session, `/staff/questions?${query}`, isMatch)}`;
}

function uploadImport(content) {
  return async ({ page }) => {
    await uploadFile(page, 'questions.csv', content);
    await page.waitForURL(/uploadId/);
  };
}

function uploadQuestionRows(session) {
  return uploadImport(`${importHeaders[session.language]}\n${importRows}`)(session);
}

export const contentScreens = [
  describePage({
    name: 'overview',
    loginKey,
    path: 'overview',
    apiPath: '/staff/(activity|chapter-coverage)',
    empty: [
      stubResponse('/staff/activity', {
        studentCount: 0,
        current: noActivity,
        previous: noActivity,
        days: Array(30).fill(noActivity),
      }),
      signInAs(loginKey),
      openPage('overview'),
    ],
  }),
  describePage({
    name: 'questions',
    loginKey,
    path: 'questions',
    apiPath: '/staff/questions',
    isList: true,
    views: {
      selection: [({ page }) => page.getByRole('checkbox').nth(1).click()],
      'no-matches': [openPage('questions?search=zzzz')],
      new: [openPage('questions/new')],
    },
  }),
  describePage({
    name: 'question',
    loginKey,
    path: getQuestionPath('subject=maths&type=single'),
    apiPath: '/staff/questions/.+',
    views: {
      history: [click('button', 'questions:history.title')],
      'fill-in': [openPage(getQuestionPath('subject=maths&type=fill'))],
      passage: [
        openPage(getQuestionPath('subject=english&pageSize=100', (item) => item.passageId)),
        ({ page }) => page.locator('li[aria-current=true]').hover(),
      ],
      explanation: [signInAs('teacher'), openPage(getQuestionPath('subject=maths&type=written'))],
    },
  }),
  describePage({
    name: 'import',
    loginKey,
    path: importPath,
    apiPath: '/subjects',
    views: {
      'not-utf-8': [uploadImport(Buffer.from('cce2b8c92cb4f0b0b80a312c32', 'hex'))],
      preview: [openPage(importPath), uploadQuestionRows],
      fix: [click('button', 'import:fix.title')],
    },
  }),
  describePage({
    name: 'reports',
    loginKey,
    path: 'reports',
    apiPath: '/staff/question-reports',
    isList: true,
  }),
  describePage({
    name: 'keys',
    loginKey,
    path: 'keys',
    apiPath: '/staff/suspect-keys',
    isList: true,
  }),
  describePage({
    name: 'syllabus',
    loginKey,
    path: 'syllabus',
    apiPath: '/staff/chapter-coverage',
  }),
  describePage({
    name: 'subject',
    loginKey,
    path: 'syllabus/maths',
    apiPath: '/staff/chapter-coverage',
    views: {
      edit: [click('button', 'syllabus:editSubject')],
      chapter: [closeDialog, click('button', 'syllabus:addChapter')],
      year: [closeDialog, click('button', 'syllabus:year.title')],
      specialised: [openPage('syllabus/cs-408')],
    },
  }),
];
