import { buildReminder } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, openKeyboard, pressBackButton, windowMetrics } from '../../testing/device';
import {
  expectFireTimes,
  getWednesdayTime,
  renderAppWithCourse,
  startClockOnWednesday,
} from '../../testing/reminders';
import { openTab, press } from '../../testing/renderApp';

const deniedMessage = /^Notifications are off/;
const eveningReminder = buildReminder({ fireAt: getWednesdayTime(21).toISOString() });

startClockOnWednesday();

async function openReminders() {
  await openTab('Me');
  await press(/^Reminders/);
}

async function renderReminders(options) {
  const app = await renderAppWithCourse(options);
  await openReminders();
  return app;
}

async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function startCustomReminder(title) {
  await press('New reminder');
  await typeInto('Title', title);
}

async function pickTime(date) {
  await press(/^Time/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
}

async function saveLiveReminder(leadText) {
  await press('New reminder');
  await press('Live class', 'radio');
  await typeInto('Minutes before', leadText);
  await press('Save');
}

describe('a custom reminder', () => {
  test('repeats daily at the chosen time', async () => {
    const { notifier } = await renderReminders();
    await startCustomReminder('Vocabulary');
    await pickTime(getWednesdayTime(7, 30));
    await press('Daily', 'radio');

    await press('Save');

    expect(await screen.findByText('Daily at 7:30')).toBeOnTheScreen();
    await expectFireTimes(notifier, [getWednesdayTime(24 + 7, 30)]);
    expect(notifier.state.scheduled[0]).toMatchObject({ title: 'Vocabulary', repeat: 'daily' });
  });

  test('needs a title and a time to come', async () => {
    await renderReminders();
    await startCustomReminder('  ');
    await pickTime(getWednesdayTime(8));

    await press('Save');

    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  });

  test('moves its notification when it is edited', async () => {
    const { notifier } = await renderReminders({ reminders: [eveningReminder] });
    await press(/^Morning vocabulary/);
    await pickTime(getWednesdayTime(22));

    await press('Save');

    await expectFireTimes(notifier, [getWednesdayTime(22)]);
  });

  test('is silent when switched off', async () => {
    const { notifier } = await renderReminders({ reminders: [eveningReminder] });
    await expectFireTimes(notifier, [getWednesdayTime(21)]);

    await press('Remind me: Morning vocabulary', 'switch');

    await expectFireTimes(notifier, []);
  });

  test('is deleted after a confirmation', async () => {
    const { notifier, server } = await renderReminders({ reminders: [eveningReminder] });
    await press(/^Morning vocabulary/);

    await press('Delete');
    await press('Delete reminder');

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
    await expectFireTimes(notifier, []);
    expect(server.state.reminders).toEqual([]);
  });

  test('saved offline outlasts a relaunch and is sent on reconnect', async () => {
    const { server, restartApp } = await renderReminders();
    await act(async () => server.setOnline(false));
    await startCustomReminder('Vocabulary');
    await press('Save');

    await restartApp();
    await openReminders();
    expect(await screen.findByText('Vocabulary')).toBeOnTheScreen();
    await act(async () => server.setOnline(true));

    await waitFor(() => expect(server.state.reminders).toMatchObject([{ title: 'Vocabulary' }]));
  });
});

describe('the lead time of a live reminder', () => {
  test.each([
    ['0', getWednesdayTime(10)],
    ['２０', getWednesdayTime(9, 40)],
  ])('is kept as typed: %s', async (leadText, expectedTime) => {
    const { notifier } = await renderReminders();

    await saveLiveReminder(leadText);

    await expectFireTimes(notifier, [expectedTime]);
  });

  test.each([
    ['121', 'Enter a whole number from 0 to 120.'],
    ['', 'Enter a whole number from 0 to 120.'],
    ['90', 'That moment has passed. Choose fewer minutes.'],
  ])('is refused with a reason: "%s"', async (leadText, expectedMessage) => {
    await renderReminders();

    await saveLiveReminder(leadText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('with permission denied', () => {
  test('a reminder is stored but not scheduled', async () => {
    const { notifier, server } = await renderReminders({ permission: 'denied' });
    await startCustomReminder('Vocabulary');

    await press('Save');

    await waitFor(() => expect(server.state.reminders).toHaveLength(1));
    expect(screen.getByText(deniedMessage)).toBeOnTheScreen();
    expect(notifier.state.scheduled).toEqual([]);
  });

  test('allowing it in the settings removes the banner and arms the reminders', async () => {
    const { notifier } = await renderReminders({
      permission: 'denied',
      reminders: [eveningReminder],
    });
    await press('Settings');
    expect(notifier.calls).toContainEqual({ method: 'openSettings' });

    await changeAppState('background');
    notifier.setPermission('granted');
    await changeAppState('active');

    await expectFireTimes(notifier, [getWednesdayTime(21)]);
    expect(screen.queryByText(deniedMessage)).toBeNull();
  });
});

describe('the sheet', () => {
  test('rises above the keyboard', async () => {
    await renderReminders();
    await press('New reminder');

    await openKeyboard('overlay', 300);

    const expectedPadding = 300 - windowMetrics.insets.bottom;
    expect(screen.getByTestId('overlay')).toHaveStyle({ paddingBottom: expectedPadding });
  });

  test('closes on the back button', async () => {
    await renderReminders();
    await press('New reminder');

    await pressBackButton();

    expect(screen.queryByTestId('bottom-sheet')).toBeNull();
  });

  test('asks before the back button discards typed text', async () => {
    await renderReminders();
    await startCustomReminder('Vocabulary');

    await pressBackButton();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps typed text while the app is in the background', async () => {
    await renderReminders();
    await startCustomReminder('Vocabulary');

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Vocabulary');
  });
});

test('the student can opt in to mail', async () => {
  const { server } = await renderReminders();

  await press('Also remind me by email', 'switch');

  await waitFor(() => expect(server.state.isReminderMailEnabled).toBe(true));
});
