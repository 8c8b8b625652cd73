import { buildReminder } from '@ashore/dev/fakeServer';
import { act, screen } from '@testing-library/react-native';
import { buildTargetReminder } from '../domain/reminder';
import { changeAppState } from '../testing/device';
import {
  expectFireTimes,
  getWednesdayTime,
  renderAppWithCourse,
  startClockOnWednesday,
} from '../testing/reminders';
import { openTab, press, renderApp } from '../testing/renderApp';

const liveReminder = { ...buildTargetReminder('live', 'session-1'), at: '2027-06-01T00:00:00Z' };

startClockOnWednesday();

async function renderArmedApp() {
  const app = await renderAppWithCourse({ reminders: [liveReminder] });
  await expectFireTimes(app.notifier, [getWednesdayTime(9, 45)]);
  return app;
}

test('a reschedule re-arms the reminder', async () => {
  const { notifier, server } = await renderArmedApp();

  server.state.sessions[0].startAt = getWednesdayTime(16).toISOString();
  await changeAppState('active');

  await expectFireTimes(notifier, [getWednesdayTime(15, 45)]);
});

test.each([
  ['a cancelled session', (state) => (state.sessions[0].state = 'cancelled')],
  ['a revoked course', (state) => (state.courses[0].isOwned = false)],
  ['an account deleted on another device', (state) => (state.isAccountDeleted = true)],
])('%s disarms the reminder', async (name, applyChange) => {
  const { notifier, server } = await renderArmedApp();

  applyChange(server.state);
  await changeAppState('active');

  await expectFireTimes(notifier, []);
});

test('signing out cancels every notification', async () => {
  const { notifier } = await renderArmedApp();
  await openTab('Me');

  await press('Sign out');
  await press('Yes, sign out');

  await expectFireTimes(notifier, []);
});

test('a relaunch neither duplicates nor cancels a notification', async () => {
  const { notifier, restartApp } = await renderArmedApp();

  await restartApp();
  await screen.findByRole('button', { name: 'Timetable' });

  await expectFireTimes(notifier, [getWednesdayTime(9, 45)]);
  expect(notifier.calls.filter(({ method }) => method === 'cancel')).toEqual([]);
});

test('a reminder that has fired is not armed again', async () => {
  const { notifier } = await renderArmedApp();
  jest.setSystemTime(getWednesdayTime(9, 46));
  notifier.fireDue(new Date());

  await changeAppState('active');

  expect(notifier.state.scheduled).toEqual([]);
});

test('a failure to schedule is reported', async () => {
  const { notifier } = await renderArmedApp();
  notifier.schedule = () => Promise.reject(new Error('alarm limit reached'));

  await changeAppState('active');

  expect(await screen.findByText(/^Your phone couldn’t set a reminder/)).toBeOnTheScreen();
});

describe('a tap', () => {
  test('opens the class on a cold start', async () => {
    const { notifier, server, services } = await renderArmedApp();
    screen.unmount();

    notifier.tap(notifier.state.scheduled[0]);
    await renderApp({ server, services });

    expect(await screen.findByRole('heading', { name: 'Limits and continuity' })).toBeOnTheScreen();
  });

  test('on a custom reminder opens Reminders', async () => {
    const fireAt = getWednesdayTime(21);
    const reminders = [buildReminder({ fireAt: fireAt.toISOString() })];
    const { notifier } = await renderAppWithCourse({ reminders });
    await expectFireTimes(notifier, [fireAt]);

    await act(async () => notifier.tap(notifier.state.scheduled[0]));

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });
});
