import * as icons from '@ant-design/icons';

export const staff = ['teacher', 'editor', 'admin'];
export const editors = ['editor', 'admin'];
export const teachers = ['teacher', 'admin'];
export const admins = ['admin'];

/** The headings of the menu, in order. Their text is `menuGroups` in common.json. */
export const menuGroups = ['content', 'teaching', 'admin'];

/**
 * Every page, one line each, in menu order. `screen` names a file under screens/ and its export,
 * which loads on first use. A page with an `icon` is in the menu, under its `group` if it has one,
 * and its label is `title` in locales/<language>/<path>.json.
 */
// prettier-ignore
export const pages = [
  { path: 'overview', screen: 'overview/OverviewScreen', roles: staff, icon: icons.DashboardOutlined },
  { path: 'questions', screen: 'questions/QuestionsScreen', roles: staff, icon: icons.FileTextOutlined, group: 'content' },
  { path: 'questions/new', screen: 'questions/NewQuestionScreen', roles: editors },
  { path: 'questions/:id', screen: 'questions/QuestionScreen', roles: staff },
  { path: 'import', screen: 'import/ImportScreen', roles: editors, icon: icons.ImportOutlined, group: 'content' },
  { path: 'reports', screen: 'quality/ReportsScreen', roles: editors, icon: icons.FlagOutlined, group: 'content' },
  { path: 'keys', screen: 'quality/SuspectKeysScreen', roles: editors, icon: icons.FileSearchOutlined, group: 'content' },
  { path: 'papers', screen: 'papers/PapersScreen', roles: editors, icon: icons.FieldTimeOutlined, group: 'content' },
  { path: 'papers/:paperId', screen: 'papers/PaperScreen', roles: editors },
  { path: 'syllabus', screen: 'syllabus/SyllabusScreen', roles: editors, icon: icons.ApartmentOutlined, group: 'content' },
  { path: 'syllabus/:code', screen: 'syllabus/SubjectScreen', roles: editors },
  { path: 'courses', screen: 'courses/CoursesScreen', roles: teachers, icon: icons.VideoCameraOutlined, group: 'teaching' },
  { path: 'courses/:courseId', screen: 'courses/CourseScreen', roles: teachers },
  { path: 'courses/:courseId/import', screen: 'import/ImportScreen', roles: teachers },
  { path: 'homework/:homeworkId', screen: 'homework/HomeworkScreen', roles: teachers },
  { path: 'homework/:homeworkId/submissions/:userId', screen: 'homework/SubmissionScreen', roles: teachers },
  { path: 'live', screen: 'live/LiveClassesScreen', roles: teachers, icon: icons.PlaySquareOutlined, group: 'teaching' },
  { path: 'live/:sessionId', screen: 'live/StudioScreen', roles: teachers },
  { path: 'users', screen: 'users/UsersScreen', roles: admins, icon: icons.TeamOutlined, group: 'admin' },
  { path: 'audit', screen: 'audit/AuditScreen', roles: admins, icon: icons.HistoryOutlined, group: 'admin' },
];

export function getMenuPages(role) {
  return pages.filter((page) => page.icon && page.roles.includes(role));
}
