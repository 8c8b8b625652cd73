import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { addHours, addMinutes, startOfMinute, subMinutes } from 'date-fns';
import { expect, test as baseTest } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';
import { pressButton } from '../support/practice.js';

const title = 'Limits and continuity';

const test = baseTest.extend({
  /** Gives `student` a course with weekly sessions. Returns them with an admin's `api`. */
  enrolStudent: ({ createUser, student }, provide) =>
    provide(async (firstStart, titles = [title]) => {
      const { api } = await createUser({ role: 'admin' });
      const course = await publishCourse(api, { title: 'Calculus' });
      await student.api.post(`/courses/${course.id}/join`);
      return { api, sessions: await addSessions(api, course.id, { titles, firstStart }) };
    }),
});

const getStartIn = (hourCount) => startOfMinute(addHours(new Date(), hourCount));
const getGridBell = (page) => page.getByRole('switch', { name: /^Reminder for/ });

function listFireTimes(page) {
  return page.evaluate(() => window.fakeNotifier.state.scheduled.map(({ fireAt }) => fireAt));
}

/** Opens the week of the next class, which is the next one when the test runs late on a Sunday. */
async function openTimetable(page) {
  await pressButton(page, 'Timetable');
  const nextClass = page.getByRole('button', { name: /Next class: / });
  const rowBell = page.getByRole('switch', { name: `Remind me: ${title}` });
  await nextClass.or(rowBell).waitFor();
  if (await nextClass.isVisible()) await nextClass.click();
}

async function openReminders(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
}

async function addCustomReminder(page, reminderTitle) {
  await pressButton(page, 'New reminder');
  await page.getByRole('textbox', { name: 'Title' }).fill(reminderTitle);
  await page.getByRole('radio', { name: 'Daily' }).click();
  await pressButton(page, 'Save');
}

async function fetchReminderTitles(api) {
  return (await api.get('/reminders')).data.items.map((reminder) => reminder.title);
}

test('the bell of a session in 1 hour fires 15 minutes before it starts @acceptance', async ({
  page,
  student,
  enrolStudent,
}) => {
  const startAt = getStartIn(1);
  const expectedFireAt = subMinutes(startAt, 15);
  await enrolStudent(startAt);
  await page.clock.install();
  await launchApp(page, student);
  await openTimetable(page);

  await getGridBell(page).click();
  await expect.poll(() => listFireTimes(page)).toEqual([expectedFireAt.toISOString()]);

  const notification = page.getByRole('button', { name: `Notification: ${title}` });
  await page.clock.pauseAt(expectedFireAt.getTime() - 2000);
  await expect(notification).toBeHidden();
  await page.clock.runFor(3000);
  await expect(notification).toBeVisible();

  await page.clock.resume();
  await notification.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('with permission denied the banner shows and a reminder is still stored @acceptance', async ({
  page,
  student,
}) => {
  await launchApp(page, student);
  await page.evaluate(() => window.fakeNotifier.setPermission('denied'));
  await openReminders(page);
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();

  await addCustomReminder(page, 'Morning vocabulary');

  await expect.poll(() => fetchReminderTitles(student.api)).toEqual(['Morning vocabulary']);
  await page.reload();
  await openReminders(page);
  await expect(page.getByRole('button', { name: /^Morning vocabulary, Daily at/ })).toBeVisible();
  expect(await listFireTimes(page)).toEqual([]);
});

test('a reschedule moves the notification and a cancellation removes it', async ({
  page,
  student,
  enrolStudent,
}) => {
  const { api, sessions } = await enrolStudent(getStartIn(1));
  const sessionPath = `/staff/sessions/${sessions[0].id}`;
  await launchApp(page, student);
  await openTimetable(page);
  await page.getByRole('switch', { name: /^Remind me of every class/ }).click();
  await expect.poll(() => listFireTimes(page)).toHaveLength(1);

  const startAt = getStartIn(5);
  await api.put(sessionPath, { title, startAt, durationMin: 90 });
  await page.reload();
  await expect.poll(() => listFireTimes(page)).toEqual([addMinutes(startAt, -15).toISOString()]);

  await api.put(`${sessionPath}/cancellation`);
  await page.reload();
  await expect.poll(() => listFireTimes(page)).toEqual([]);
});

test('the timetable and a daily reminder keep local time across a DST change', async ({
  openDevice,
  student,
  enrolStudent,
}) => {
  // New York is on standard time on 1 March and on daylight time by the 15th, in every year.
  const year = new Date().getFullYear() + 1;
  await enrolStudent(new Date(`${year}-03-15T02:00:00Z`));
  await student.api.put(`/reminders/${crypto.randomUUID()}`, {
    type: 'custom',
    title: 'Morning vocabulary',
    fireAt: `${year}-03-01T07:30:00-05:00`,
    repeat: 'daily',
    enabled: true,
    at: new Date(),
  });
  const page = await openDevice({ timezoneId: 'America/New_York' });
  await page.clock.install({ time: new Date(`${year}-03-14T20:00:00Z`) });
  await launchApp(page, student);
  await page.evaluate(() => window.fakeNotifier.setPermission('granted'));
  await page.reload();
  await openTimetable(page);

  await expect(getGridBell(page)).toHaveAccessibleName(/14 Mar, 22:00/);
  await expect.poll(() => listFireTimes(page)).toEqual([`${year}-03-15T11:30:00.000Z`]);
});
