import { launchWithHistory, launchWithoutHistory } from '../launch.js';
import { choose, closeSheet, goBack, openTab, press, scrollToEnd } from '../steps.js';

const openList = [openTab('QuestionBank'), press('homework:title')];

export const homeworkScreens = [
  {
    name: 'homework-list',
    open: [launchWithHistory, ...openList],
    empty: [launchWithoutHistory, ...openList],
    dataPath: /^\/homework$/,
    hasOfflineState: true,
    views: {
      overdue: [press(/Replacing infinitesimals|等价无穷小替换/)],
      submitted: [goBack, choose('homework:view.submitted')],
      marked: [press(/Domains and symmetry|定义域与奇偶性/)],
      explanation: [press('homework:explanations')],
    },
  },
  {
    name: 'homework',
    open: [launchWithHistory, ...openList, press(/Continuity and roots|连续性与零点定理/)],
    dataPath: /^\/homework\/./,
    hasOfflineState: true,
    views: {
      'submit-dialog': [press('homework:submit.action')],
      choice: [closeSheet, press(/^(Question|第) 1\D/)],
      written: [press(/^(Next|下一)/), press(/^(Next|下一)/), scrollToEnd],
    },
  },
];
