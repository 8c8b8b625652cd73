// A screen's modules are evaluated when it first opens, and not at launch.

/** The tabs, in order. A tab's label is `tabs.<name>` in the common namespace. */
export const tabRoutes = [
  {
    name: 'Home',
    getComponent: () => require('../screens/home/HomeScreen').HomeScreen,
    icon: 'home-outline',
    selectedIcon: 'home',
  },
  {
    name: 'Courses',
    getComponent: () => require('../screens/courses/CoursesScreen').CoursesScreen,
    icon: 'play-box-multiple-outline',
    selectedIcon: 'play-box-multiple',
  },
  {
    name: 'QuestionBank',
    getComponent: () => require('../screens/bank/QuestionBankScreen').QuestionBankScreen,
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  {
    name: 'Me',
    getComponent: () => require('../screens/me/MeScreen').MeScreen,
    icon: 'account-outline',
    selectedIcon: 'account',
  },
];

/** The screens that open above the tabs. Each draws its own Header. */
export const stackRoutes = [
  {
    name: 'EditProfile',
    getComponent: () => require('../screens/profile/EditProfileScreen').EditProfileScreen,
  },
  {
    name: 'Purchases',
    getComponent: () => require('../screens/purchases/PurchasesScreen').PurchasesScreen,
  },
  { name: 'Plan', getComponent: () => require('../screens/plan/PlanScreen').PlanScreen },
  { name: 'Course', getComponent: () => require('../screens/courses/CourseScreen').CourseScreen },
  {
    name: 'Session',
    getComponent: () => require('../screens/courses/SessionScreen').SessionScreen,
  },
  {
    name: 'Downloads',
    getComponent: () => require('../screens/downloads/DownloadsScreen').DownloadsScreen,
  },
  {
    name: 'Timetable',
    getComponent: () => require('../screens/timetable/TimetableScreen').TimetableScreen,
  },
  {
    name: 'Reminders',
    getComponent: () => require('../screens/reminders/RemindersScreen').RemindersScreen,
  },
  {
    name: 'HomeworkList',
    getComponent: () => require('../screens/homework/HomeworkListScreen').HomeworkListScreen,
  },
  {
    name: 'HomeworkQuestions',
    getComponent: () =>
      require('../screens/homework/HomeworkQuestionsScreen').HomeworkQuestionsScreen,
  },
  {
    name: 'Homework',
    getComponent: () => require('../screens/homework/HomeworkScreen').HomeworkScreen,
  },
  {
    name: 'Notebook',
    getComponent: () => require('../screens/notebook/NotebookScreen').NotebookScreen,
  },
  {
    name: 'Insights',
    getComponent: () => require('../screens/insights/InsightsScreen').InsightsScreen,
  },
  {
    name: 'SavedQuestions',
    getComponent: () => require('../screens/notes/SavedQuestionsScreen').SavedQuestionsScreen,
  },
  { name: 'Search', getComponent: () => require('../screens/search/SearchScreen').SearchScreen },
  {
    name: 'Practice',
    getComponent: () => require('../screens/practice/PracticeScreen').PracticeScreen,
  },
  {
    name: 'PracticeSummary',
    getComponent: () => require('../screens/practice/PracticeSummaryScreen').PracticeSummaryScreen,
  },
  {
    name: 'MockPapers',
    getComponent: () => require('../screens/exam/MockPapersScreen').MockPapersScreen,
  },
  {
    name: 'MockBriefing',
    getComponent: () => require('../screens/exam/MockBriefingScreen').MockBriefingScreen,
  },
  {
    name: 'MockExam',
    getComponent: () => require('../screens/exam/MockExamScreen').MockExamScreen,
  },
  {
    name: 'MockReview',
    getComponent: () => require('../screens/exam/MockReviewScreen').MockReviewScreen,
  },
];
