import * as icons from '@ant-design/icons';
import { adminRoles, editingRoles, staffRoles, teachingRoles } from '../domain/roles';

/** The headings of the menu, in order. Their text is `menuGroups` in common.json. */
export const menuGroups = ['content', 'teaching', 'admin'];

/**
 * Every page, one line each, in menu order. `screen` names a file under screens/ and its export,
 * which loads on first use. A page with an `icon` is in the menu, under its `group` if it has one,
 * and its label is `title` in locales/<language>/<path>.json. The menu marks the first segment of
 * the open page's path, or its `menuPath`.
 */
// prettier-ignore
export const pages = [
  { path: 'overview', screen: 'overview/OverviewScreen', roles: staffRoles, icon: icons.DashboardOutlined },
  { path: 'questions', screen: 'questions/QuestionsScreen', roles: staffRoles, icon: icons.FileTextOutlined, group: 'content' },
  { path: 'questions/new', screen: 'questions/NewQuestionScreen', roles: editingRoles },
  { path: 'questions/:id', screen: 'questions/QuestionScreen', roles: staffRoles },
  { path: 'import', screen: 'import/ImportScreen', roles: editingRoles, icon: icons.ImportOutlined, group: 'content' },
  { path: 'reports', screen: 'quality/ReportsScreen', roles: editingRoles, icon: icons.FlagOutlined, group: 'content' },
  { path: 'keys', screen: 'quality/SuspectKeysScreen', roles: editingRoles, icon: icons.FileSearchOutlined, group: 'content' },
  { path: 'papers', screen: 'papers/PapersScreen', roles: editingRoles, icon: icons.FieldTimeOutlined, group: 'content' },
  { path: 'papers/:paperId', screen: 'papers/PaperScreen', roles: editingRoles },
  { path: 'syllabus', screen: 'syllabus/SyllabusScreen', roles: editingRoles, icon: icons.ApartmentOutlined, group: 'content' },
  { path: 'syllabus/:code', screen: 'syllabus/SubjectScreen', roles: editingRoles },
  { path: 'courses', screen: 'courses/CoursesScreen', roles: teachingRoles, icon: icons.VideoCameraOutlined, group: 'teaching' },
  { path: 'courses/:courseId', screen: 'courses/CourseScreen', roles: teachingRoles },
  { path: 'courses/:courseId/import', screen: 'import/ImportScreen', roles: teachingRoles },
  { path: 'homework/:homeworkId', screen: 'homework/HomeworkScreen', roles: teachingRoles, menuPath: 'courses' },
  { path: 'homework/:homeworkId/submissions/:userId', screen: 'homework/SubmissionScreen', roles: teachingRoles, menuPath: 'courses' },
  { path: 'live', screen: 'live/LiveClassesScreen', roles: teachingRoles, icon: icons.PlaySquareOutlined, group: 'teaching' },
  { path: 'live/:sessionId', screen: 'live/StudioScreen', roles: teachingRoles },
  { path: 'users', screen: 'users/UsersScreen', roles: adminRoles, icon: icons.TeamOutlined, group: 'admin' },
  { path: 'audit', screen: 'audit/AuditScreen', roles: adminRoles, icon: icons.HistoryOutlined, group: 'admin' },
];

export function getMenuPages(role) {
  return pages.filter((page) => page.icon && page.roles.includes(role));
}
