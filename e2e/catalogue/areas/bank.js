import { launchWithHistory, launchWithoutHistory } from '../launch.js';
import {
  choose,
  closeSheet,
  openTab,
  press,
  scrollBy,
  scrollToEnd,
  stubResponse,
  waitForText,
} from '../steps.js';

const openBank = openTab('QuestionBank');
const waitForDownload = waitForText('bank:sync.updated');
// Subjects download in order, and 408 is the last.
const waitForAllSubjects = [choose(/408/), waitForDownload, choose(/^Politics|^政治/)];
const openInsights = [openBank, ...waitForAllSubjects, press('insights:title')];
const openNotebook = [openBank, press('bank:shortcuts.notebook')];
const figureSearchTerms = { en: 'postorder this tree', zh: '下图 后序遍历' };
const searchFor =
  (text) =>
  ({ page }) =>
    page.getByRole('searchbox').fill(text);

/** Practice draws questions at random, so the first one may be of any type. */
async function answerQuestion(session) {
  const { page } = session;
  const option = page.getByRole('radio', { name: /^B\. / });
  await option
    .or(page.getByRole('checkbox', { name: /^B\. / }))
    .or(page.getByRole('textbox'))
    .first()
    .click();
  await page.keyboard.type('1');
  await press(/^(Submit|Model answer|提交|查看参考答案)$/)(session);
}

export const bankScreens = [
  {
    name: 'bank',
    open: [launchWithHistory, openBank],
    empty: [
      stubResponse('/questions', {
        items: [],
        removedIds: [],
        cursor: '',
        hasMore: false,
        remainingCount: 0,
      }),
      launchWithoutHistory,
      openBank,
      waitForText('bank:empty.title'),
    ],
    dataPath: /^\/questions$/,
    hasOfflineState: true,
    views: {
      maths: [choose(/^Math|^数学/), waitForDownload],
      chapters: [scrollBy(400)],
      'past-papers-sheet': [press('bank:papers.title')],
    },
  },
  {
    name: 'practice',
    open: [launchWithoutHistory, openBank, waitForDownload, press('bank:practice20')],
    empty: [
      launchWithoutHistory,
      openBank,
      waitForDownload,
      press('bank:wrongOnly', 'switch'),
      press('bank:practice20'),
    ],
    hasOfflineState: true,
    views: {
      feedback: [answerQuestion],
      'note-sheet': [press('notes:addNote')],
      'report-sheet': [closeSheet, press('notes:report.title')],
      'answer-sheet': [closeSheet, press('question:sheet.title')],
      'finish-dialog': [press('practice:finish')],
      summary: [press('practice:confirmFinish.confirm')],
    },
  },
  {
    name: 'figure',
    open: [
      launchWithoutHistory,
      openBank,
      ...waitForAllSubjects,
      press('search:title'),
      ({ page, language }) => searchFor(figureSearchTerms[language])({ page }),
      press('notes:practise'),
    ],
    views: { viewer: [press('question:figure.enlarge')] },
  },
  {
    name: 'insights',
    open: [launchWithHistory, ...openInsights],
    empty: [launchWithoutHistory, ...openInsights],
    dataPath: /^\/me\/progress/,
    hasOfflineState: true,
    views: { middle: [scrollBy(600)], end: [scrollToEnd] },
  },
  {
    name: 'search',
    open: [launchWithHistory, openBank, ...waitForAllSubjects, press('search:title')],
    views: { matches: [searchFor('lim'), waitForText('notes:practise')] },
  },
  {
    name: 'saved-questions',
    open: [launchWithHistory, openBank, ...waitForAllSubjects, press('notes:title')],
    empty: [launchWithoutHistory, openBank, press('notes:title')],
    dataPath: /^\/me\/notes/,
    hasOfflineState: true,
    views: { note: [press('notes:editNote')] },
  },
  {
    name: 'notebook',
    open: [launchWithHistory, ...openNotebook],
    empty: [launchWithoutHistory, ...openNotebook],
    dataPath: /^\/wrong-items/,
    hasOfflineState: true,
    views: {
      'chapter-filter': [press('notebook:chapterFilter')],
      'export-dialog': [closeSheet, press('notebook:export.open')],
      'delete-dialog': [closeSheet, press('common:delete')],
      mastered: [closeSheet, choose('notebook:mastered')],
    },
  },
];
