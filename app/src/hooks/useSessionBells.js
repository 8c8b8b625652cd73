import { showErrorToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import {
  fitLeadTime,
  isCourseEnabled,
  isUpcoming,
  resolveSessionReminder,
} from '../domain/reminder';
import { toSessionTarget } from '../domain/timetable';
import { useReminderActions } from './useReminderActions';

/**
 * Returns `getBell(session)`: `{isOn, leadMin, toggle}`, or null for a session that has started
 * or is cancelled.
 *
 * @param {import('../domain/reminder').ReminderList} list
 */
export function useSessionBells(list, now) {
  const { haptics } = useServices();
  const { saveReminder, deleteReminder } = useReminderActions();

  function writeToggle(session, reminder) {
    if (!reminder.enabled) {
      return saveReminder({ ...fitLeadTime(reminder, session.startAt, new Date()), enabled: true });
    }
    // Under a course's switch, only a disabled reminder keeps this one session silent.
    return isCourseEnabled(list, session.courseId)
      ? saveReminder({ ...reminder, enabled: false })
      : deleteReminder(reminder.id);
  }

  return function getBell(session) {
    if (!isUpcoming(toSessionTarget(session), now)) return null;
    const reminder = resolveSessionReminder(list, session);
    function toggle() {
      haptics.notifySelection();
      writeToggle(session, reminder).catch(showErrorToast);
    }
    return { isOn: reminder.enabled, leadMin: reminder.leadMin, toggle };
  };
}
