import { launchWithHistory, launchWithoutHistory } from '../launch.js';
import {
  choose,
  closeSheet,
  openTab,
  press,
  scrollBy,
  scrollToEnd,
  stubResponse,
} from '../steps.js';

const openPapers = [openTab('QuestionBank'), press('exam:title')];
const openMathsPapers = [...openPapers, choose(/^Math|^数学/)];
const openMathsPaper = [...openMathsPapers, press(/(Mock|模拟卷) 2/)];
const openQuestion = (number) => press(new RegExp(`^(Question|第) ${number}\\D`));
const jumpToQuestion = (number) => [press('question:sheet.title'), openQuestion(number)];

export const examScreens = [
  {
    name: 'mock-papers',
    open: [launchWithHistory, ...openMathsPapers],
    empty: [stubResponse('/mock-papers', { items: [] }), launchWithHistory, ...openPapers],
    dataPath: /^\/mock-papers$/,
    hasOfflineState: true,
  },
  {
    name: 'mock-unpublished',
    open: [stubResponse('/mock-papers', { items: [] }), launchWithHistory, ...openMathsPapers],
    views: { result: [press(/\d \/ 150/)] },
  },
  {
    name: 'mock-briefing',
    open: [launchWithHistory, ...openMathsPaper],
    hasOfflineState: true,
    views: { end: [scrollToEnd] },
  },
  {
    name: 'mock-exam',
    open: [launchWithoutHistory, ...openMathsPaper, press('exam:briefing.start')],
    hasOfflineState: true,
    views: {
      'answer-sheet': [choose(/^B\. /), press('exam:flag'), press('question:sheet.title')],
      fill: [openQuestion(11)],
      written: jumpToQuestion(17),
      'leave-dialog': [press(/^(Close|Back|关闭|返回)$/)],
      'submit-dialog': [closeSheet, press('question:sheet.title'), press('exam:submit.open')],
      unmarked: [press('exam:submit.confirm')],
      'self-mark': [press('exam:result.markWritten_other'), scrollToEnd],
    },
  },
  {
    name: 'mock-passage',
    open: [
      launchWithoutHistory,
      ...openPapers,
      choose(/^English|^英语/),
      press(/Short paper|小测卷/),
      press('exam:briefing.start'),
    ],
  },
  {
    name: 'mock-result',
    open: [launchWithHistory, ...openMathsPaper, press(/\d \/ 150/)],
    dataPath: /^\/mock-results\/./,
    views: {
      middle: [scrollBy(500)],
      end: [scrollToEnd],
      review: [press('exam:result.reviewWrong_other')],
    },
  },
];
