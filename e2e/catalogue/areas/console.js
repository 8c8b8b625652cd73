import { desktop, signInToConsole } from '../../support/console.js';
import { uploadFile } from '../../support/consoleQuestions.js';
import { getNamePattern } from '../steps.js';

const { viewport } = desktop;
const importedCsv = 'stem,A,B,answer\n$1+1$ = ?,2,3,A\n$2+2$ = ?,4,5,C';

function signInAs(loginKey, path) {
  return async ({ page, getDemoAccount }) =>
    signInToConsole(page, await getDemoAccount(loginKey), path);
}

/** `name` is a RegExp or a `namespace:key` of the console's text. */
function click(role, name) {
  return async ({ page, language }) => {
    const pattern = getNamePattern(name, language, 'console');
    await page.getByRole(role, { name: pattern }).first().click();
  };
}

function openPage(path) {
  return ({ page }) => page.goto(`/console/${path}`, { waitUntil: 'networkidle' });
}

async function openFirstRow({ page }) {
  const listUrl = page.url();
  await page.getByRole('table').getByRole('link').first().click();
  await page.waitForURL((url) => url.href !== listUrl);
}

/** A formula shows as its source until MathJax has loaded. */
async function waitForFormulas({ page }) {
  await page.getByRole('table').locator('svg[role=img]').first().waitFor();
  await page.getByText('$').first().waitFor({ state: 'hidden' });
}

const pressEscape = ({ page }) => page.keyboard.press('Escape');
const waitForHeading = ({ page }) => page.getByRole('heading').first().waitFor();

export const consoleScreens = [
  {
    name: 'console-sign-in',
    viewport,
    open: [openPage('')],
    views: { student: [signInAs('newStudent'), waitForHeading] },
  },
  {
    name: 'console-content',
    viewport,
    open: [signInAs('editor', 'overview'), waitForHeading],
    views: {
      questions: [openPage('questions')],
      question: [openFirstRow],
      'new-question': [openPage('questions/new')],
      import: [openPage('import?subject=economics-396')],
      'import-preview': [({ page }) => uploadFile(page, 'questions.csv', importedCsv)],
      reports: [openPage('reports')],
      keys: [openPage('keys')],
      papers: [openPage('papers')],
      paper: [openFirstRow],
      syllabus: [openPage('syllabus')],
      subject: [openPage('syllabus/maths')],
      forbidden: [openPage('users')],
      'not-found': [openPage('unknown')],
    },
  },
  {
    name: 'console-teaching',
    viewport,
    open: [signInAs('teacher', 'courses'), waitForHeading],
    views: {
      course: [click('link', /Calculus from|高等数学基础精讲/)],
      'add-sessions': [click('button', 'courses:series.title')],
      materials: [pressEscape, click('tab', 'courses:materials.title')],
      'course-questions': [click('tab', 'homework:courseQuestions.title'), waitForFormulas],
      roster: [click('tab', 'courses:roster.title')],
      'homework-list': [click('tab', 'homework:title')],
      homework: [click('link', /Domains and|定义域与奇偶性/)],
      submission: [click('button', 'homework:mark.view')],
      live: [openPage('live')],
      studio: [({ page }) => page.getByRole('table').getByRole('button').first().click()],
    },
  },
  {
    name: 'console-admin',
    viewport,
    open: [signInAs('admin', 'users'), waitForHeading],
    views: {
      invite: [click('button', 'users:invite.title')],
      audit: [openPage('audit')],
    },
  },
];
