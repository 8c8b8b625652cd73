import { QuestionBankScreen } from '../screens/bank/QuestionBankScreen';
import { CourseScreen } from '../screens/courses/CourseScreen';
import { CoursesScreen } from '../screens/courses/CoursesScreen';
import { SessionScreen } from '../screens/courses/SessionScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { MockBriefingScreen } from '../screens/exam/MockBriefingScreen';
import { MockExamScreen } from '../screens/exam/MockExamScreen';
import { MockPapersScreen } from '../screens/exam/MockPapersScreen';
import { MockReviewScreen } from '../screens/exam/MockReviewScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HomeworkListScreen } from '../screens/homework/HomeworkListScreen';
import { HomeworkQuestionsScreen } from '../screens/homework/HomeworkQuestionsScreen';
import { HomeworkScreen } from '../screens/homework/HomeworkScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { NotebookScreen } from '../screens/notebook/NotebookScreen';
import { SavedQuestionsScreen } from '../screens/notes/SavedQuestionsScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { PracticeSummaryScreen } from '../screens/practice/PracticeSummaryScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { PurchasesScreen } from '../screens/purchases/PurchasesScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';

/** The tabs, in order. A tab's label is `tabs.<name>` in the common namespace. */
export const tabRoutes = [
  { name: 'Home', component: HomeScreen, icon: 'home-outline', selectedIcon: 'home' },
  {
    name: 'Courses',
    component: CoursesScreen,
    icon: 'play-box-multiple-outline',
    selectedIcon: 'play-box-multiple',
  },
  {
    name: 'QuestionBank',
    component: QuestionBankScreen,
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  { name: 'Me', component: MeScreen, icon: 'account-outline', selectedIcon: 'account' },
];

/** The screens that open above the tabs. Each draws its own Header. */
export const stackRoutes = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Purchases', component: PurchasesScreen },
  { name: 'Plan', component: PlanScreen },
  { name: 'Course', component: CourseScreen },
  { name: 'Session', component: SessionScreen },
  { name: 'Downloads', component: DownloadsScreen },
  { name: 'Timetable', component: TimetableScreen },
  { name: 'Reminders', component: RemindersScreen },
  { name: 'HomeworkList', component: HomeworkListScreen },
  { name: 'HomeworkQuestions', component: HomeworkQuestionsScreen },
  { name: 'Homework', component: HomeworkScreen },
  { name: 'Notebook', component: NotebookScreen },
  { name: 'Insights', component: InsightsScreen },
  { name: 'SavedQuestions', component: SavedQuestionsScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'Practice', component: PracticeScreen },
  { name: 'PracticeSummary', component: PracticeSummaryScreen },
  { name: 'MockPapers', component: MockPapersScreen },
  { name: 'MockBriefing', component: MockBriefingScreen },
  { name: 'MockExam', component: MockExamScreen },
  { name: 'MockReview', component: MockReviewScreen },
];
