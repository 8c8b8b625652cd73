import { useReminderNotifications } from '../hooks/useReminderNotifications';

/** Keeps the hook's renders away from the navigator. Renders nothing. */
export function ReminderRunner() {
  useReminderNotifications();
  return null;
}
