import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildTargetReminder } from '../../domain/reminder';
import { changeAppState, pressBackButton } from '../../testing/device';
import {
  buildSessionAt,
  expectFireTimes,
  getWednesdayTime,
  renderAppWithCourse,
  startClockOnWednesday,
} from '../../testing/reminders';
import { openTab, press } from '../../testing/renderApp';

const bellName = 'Remind me: Limits and continuity';
const courseSwitchName = /^Remind me of every class/;
const laterSession = buildSessionAt(14, { id: 'session-2', title: 'Derivatives' });

startClockOnWednesday();

async function renderTimetable(options) {
  const app = await renderAppWithCourse(options);
  await press('Timetable');
  return app;
}

test('opens from the Courses tab on this week', async () => {
  await renderAppWithCourse();
  await openTab('Courses');

  await press('Timetable');

  expect(await screen.findByRole('heading', { name: '31 May – 6 June' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Wednesday 2 June, 1 class' })).toBeChecked();
});

test('Today returns from another week', async () => {
  await renderTimetable();
  await press('Next week');
  expect(await screen.findByText('No classes this day')).toBeOnTheScreen();

  await press('Today');

  expect(await screen.findByRole('switch', { name: bellName })).toBeOnTheScreen();
});

test('the back button returns to Home on Android', async () => {
  await renderTimetable();
  await screen.findByRole('switch', { name: bellName });

  await pressBackButton();

  await waitFor(() => {
    const isOpen = screen.queryByRole('heading', { name: 'Timetable' }) !== null;
    expect(isOpen).toBe(Platform.OS !== 'android');
  });
});

describe('a bell', () => {
  test('asks for permission and reminds 15 minutes before the start', async () => {
    const { notifier } = await renderTimetable({ permission: 'undetermined' });

    await press(/^Reminder for Wed 2 Jun, 10:00/, 'switch');

    await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);
    expect(screen.getByRole('switch', { name: bellName })).toBeChecked();
  });

  test('can be turned off and on again', async () => {
    const { notifier } = await renderTimetable();
    await press(bellName, 'switch');
    await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);

    await press(bellName, 'switch');
    await expectFireTimes(notifier, []);
    await press(bellName, 'switch');

    await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);
  });

  test('reminds at the start when under 15 minutes are left', async () => {
    jest.setSystemTime(getWednesdayTime(9, 50));
    const { notifier } = await renderTimetable();

    await press(bellName, 'switch');

    await expectFireTimes(notifier, [getWednesdayTime(10)]);
  });

  test('is absent from a cancelled session', async () => {
    await renderTimetable({ sessions: [buildSessionAt(10, { state: 'cancelled' })] });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: bellName })).toBeNull();
  });
});

test('a reminder from another phone is scheduled after the banner asks for permission', async () => {
  const reminders = [{ ...buildTargetReminder('live', 'session-1'), at: '2027-06-01T00:00:00Z' }];
  const { notifier } = await renderTimetable({ permission: 'undetermined', reminders });

  await press('Turn on');

  await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);
});

test('a class that went live early opens from the grid', async () => {
  await renderTimetable({ sessions: [buildSessionAt(10, { state: 'live' })] });

  await press(/^Wed 2 Jun, 10:00, Limits and continuity/);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

describe('a course switch', () => {
  test('covers a session that is added later', async () => {
    const { notifier, server } = await renderTimetable();
    await press(courseSwitchName, 'switch');

    server.state.sessions.push(laterSession);
    await changeAppState('active');

    await expectFireTimes(notifier, [getWednesdayTime(9, 45), getWednesdayTime(13, 45)]);
  });

  test('lets one session be silenced', async () => {
    const { notifier } = await renderTimetable({ sessions: [buildSessionAt(10), laterSession] });
    await press(courseSwitchName, 'switch');

    await press(bellName, 'switch');

    await expectFireTimes(notifier, [getWednesdayTime(13, 45)]);
  });
});

test('overlapping sessions each have a bell in the list of their day', async () => {
  const startAt = getWednesdayTime(24 + 10).toISOString();
  await renderTimetable({
    sessions: [buildSessionAt(10, { startAt }), { ...laterSession, startAt }],
  });

  await press(/^2 overlapping classes/);

  expect(screen.getAllByRole('switch', { name: /^Remind me: / })).toHaveLength(2);
});

test('without courses it leads to Courses', async () => {
  await renderTimetable({ sessions: [] });

  await press('Browse courses');

  expect(await screen.findByRole('heading', { name: 'Courses' })).toBeOnTheScreen();
});

test('works offline after a relaunch', async () => {
  const { notifier, server, restartApp } = await renderTimetable();
  await screen.findByRole('switch', { name: bellName });
  await act(async () => server.setOnline(false));
  await restartApp();

  await press('Timetable');
  await press(bellName, 'switch');

  await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);
});
