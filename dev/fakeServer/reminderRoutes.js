import { addHours, startOfHour } from 'date-fns';

/** An enabled custom reminder that fires once, in two to three hours, with `fields` replaced. */
export function buildReminder(fields = {}) {
  return {
    id: 'reminder-1',
    type: 'custom',
    title: 'Morning vocabulary',
    fireAt: startOfHour(addHours(new Date(), 3)).toISOString(),
    repeat: 'none',
    leadMin: 0,
    enabled: true,
    at: '2026-06-01T02:00:00Z',
    ...fields,
  };
}

/** Writes apply in arrival order. The rules between devices are in Go. */
export const reminderRoutes = {
  createState: () => ({ reminders: [], courseReminders: [], isReminderMailEnabled: false }),
  handlers: {
    'GET /reminders': ({ state }) => ({
      items: state.reminders,
      courses: state.courseReminders,
      isMailEnabled: state.isReminderMailEnabled,
      isMailAvailable: state.user.emailConfirmed,
    }),
    'PUT /reminders/:id': ({ state, params: { id }, body }) => {
      state.reminders = [...state.reminders.filter((row) => row.id !== id), { id, ...body }];
    },
    'DELETE /reminders/:id': ({ state, params }) => {
      state.reminders = state.reminders.filter((row) => row.id !== params.id);
    },
    'PUT /courses/:courseId/reminder': ({ state, params: { courseId }, body }) => {
      const others = state.courseReminders.filter((row) => row.courseId !== courseId);
      state.courseReminders = [...others, { courseId, ...body }];
    },
    'PUT /me/reminder-mail': ({ state, body }) => {
      state.isReminderMailEnabled = body.enabled;
    },
  },
};
