import { showErrorToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { fitLeadTime, isCourseEnabled, resolveSessionReminder } from '../domain/reminder';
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
    // A teacher may go live before `startAt`.
    if (session.state !== 'scheduled' || new Date(session.startAt) <= now) return null;
    const reminder = resolveSessionReminder(list, session);
    function toggle() {
      haptics.notifySelection();
      writeToggle(session, reminder).catch(showErrorToast);
    }
    return { isOn: reminder.enabled, leadMin: reminder.leadMin, toggle };
  };
}
