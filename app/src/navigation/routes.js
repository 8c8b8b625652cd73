import { MeScreen } from '../screens/me/MeScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { PracticeSummaryScreen } from '../screens/practice/PracticeSummaryScreen';

/** The tabs, in order. A tab's label is `tabs.<name>` in the common namespace. */
export const tabRoutes = [
  { name: 'Me', component: MeScreen, icon: 'account-outline', selectedIcon: 'account' },
];

/** The screens that open above the tabs. Each draws its own Header. */
export const stackRoutes = [
  { name: 'Practice', component: PracticeScreen },
  { name: 'PracticeSummary', component: PracticeSummaryScreen },
];
