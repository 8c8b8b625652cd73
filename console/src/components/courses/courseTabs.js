import { CourseQuestionPanel } from '../homework/CourseQuestionPanel';
import { HomeworkPanel } from '../homework/HomeworkPanel';
import { MaterialPanel } from './MaterialPanel';
import { RosterPanel } from './RosterPanel';
import { SessionPanel } from './SessionPanel';

/**
 * The tabs of a course's page, in order. `key` is the URL's `tab` parameter, `label` is a
 * translation key, and `Component` receives `{course, sessions, materials}`.
 */
export const courseTabs = [
  { key: 'sessions', label: 'courses:sessions.title', Component: SessionPanel },
  { key: 'materials', label: 'courses:materials.title', Component: MaterialPanel },
  { key: 'homework', label: 'homework:title', Component: HomeworkPanel },
  { key: 'questions', label: 'homework:courseQuestions.title', Component: CourseQuestionPanel },
  { key: 'roster', label: 'courses:roster.title', Component: RosterPanel },
];
