import { useTranslation } from 'react-i18next';
import { isCourseEnabled, isUpcoming, leadRulesByType } from '../../domain/reminder';
import { toSessionTarget } from '../../domain/timetable';
import { useOwnedSessions } from '../../hooks/useOwnedSessions';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useReminderLabels } from '../../hooks/useReminderLabels';
import { getSubjectAppearance } from '../../styles';
import { IconCircle, ListCard, ListRow, SectionHeader, showErrorToast, Switch } from '../ui';

function listCourses(sessions, now) {
  const coursesById = new Map();
  for (const session of sessions) {
    const { courseId: id, courseTitle: title, subject } = session;
    const course = coursesById.get(id) ?? { id, title, subject, upcomingCount: 0 };
    if (isUpcoming(toSessionTarget(session), now)) course.upcomingCount += 1;
    coursesById.set(id, course);
  }
  return [...coursesById.values()];
}

/** One switch for each owned course, which covers all of its sessions, later ones too. */
export function CourseSwitches({ list, now }) {
  const { t } = useTranslation('reminders');
  const { getLead } = useReminderLabels();
  const { setCourseReminder } = useReminderActions();
  const courses = listCourses(useOwnedSessions().data ?? [], now);
  if (courses.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('courses.title')}
        caption={getLead(leadRulesByType.live.defaultMin)}
      />
      <ListCard>
        {courses.map(({ id, title, subject, upcomingCount }) => (
          <ListRow
            key={id}
            leading={<IconCircle {...getSubjectAppearance(subject)} />}
            title={title}
            subtitle={t('courses.upcoming', { count: upcomingCount })}
            trailing={
              <Switch
                label={t('courses.switch', { title })}
                value={isCourseEnabled(list, id)}
                onValueChange={(enabled) => setCourseReminder(id, enabled).catch(showErrorToast)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
