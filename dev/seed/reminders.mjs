import { randomUUID } from 'node:crypto';
import { isFuture, nextSunday, parse as parseTime } from 'date-fns';

const customReminders = [
  {
    title: { en: 'Morning vocabulary', zh: '早起背单词' },
    getFireAt: (now) => parseTime('07:30', 'HH:mm', now),
    repeat: 'daily',
    enabled: false,
  },
  {
    title: { en: 'Review the notebook', zh: '复习错题本' },
    getFireAt: (now) => parseTime('20:00', 'HH:mm', nextSunday(now)),
    repeat: 'weekly',
    enabled: true,
  },
];

/** Gives the returning student two custom reminders, one class's bell and one course's switch. */
export async function seedReminders({ language, accounts }) {
  const { api } = accounts.returningStudent;
  const at = new Date();
  for (const { title, getFireAt, ...fields } of customReminders) {
    const reminder = { ...fields, type: 'custom', title: title[language], fireAt: getFireAt(at) };
    await api.put(`/reminders/${randomUUID()}`, { ...reminder, at });
  }

  const sessions = (await api.get('/me/sessions')).data.items;
  const next = sessions.find(({ state, startAt }) => state === 'scheduled' && isFuture(startAt));
  await api.put(`/reminders/${next.id}`, { type: 'live', refId: next.id, enabled: true, at });
  const { courseId } = sessions.find((session) => session.courseId !== next.courseId);
  await api.put(`/courses/${courseId}/reminder`, { enabled: true, at });
}
