import { buildQuestion, createFakeServer } from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, pressBackButton } from '../../testing/device';
import { press, renderApp } from '../../testing/renderApp';

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;
const studyTask = /^Study: Dialectics/;
const studyCheckbox = /^Done: Study: Dialectics/;

// 23:00 on Monday 1 March in the profile's time zone, Asia/Shanghai.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function suspendApp(durationMs) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

test('shows the days to the exam and the day of the phase', async () => {
  await renderApp();

  expect(await screen.findByText('Foundation · day 1 of 20')).toBeOnTheScreen();
  expect(screen.getByText('20')).toBeOnTheScreen();
});

test('a tick updates the ring and the time left', async () => {
  await renderApp();

  await press(studyCheckbox, 'checkbox');

  expect(await screen.findByLabelText('1 of 3 tasks done today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Left today, 1.3 h' })).toBeOnTheScreen();
});

test('an offline tick survives a restart and is sent on reconnect', async () => {
  const { server, restartApp } = await renderApp();
  await screen.findByRole('button', { name: studyTask });
  await act(async () => server.setOnline(false));
  await press(studyCheckbox, 'checkbox');

  await restartApp();
  expect(await screen.findByRole('checkbox', { name: studyCheckbox })).toBeChecked();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  await act(async () => server.setOnline(true));

  await waitFor(() => expect(server.state.planTicks['2027-03-01-study']?.done).toBe(true));
});

test('rolls over at midnight in the profile’s time zone on return to the foreground', async () => {
  await renderApp();
  await screen.findByText('Monday 1 March');

  await suspendApp(90 * minuteMs);

  expect(screen.getByText('Tuesday 2 March')).toBeOnTheScreen();
  expect(screen.getByText('Foundation · day 2 of 20')).toBeOnTheScreen();
});

test.each([
  [20, 'It’s exam day. Good luck!'],
  [21, 'Your exam date has passed'],
])('after %d days the tasks give way to "%s"', async (dayCount, expected) => {
  await renderApp();
  await screen.findByText('Today’s tasks');

  await suspendApp(dayCount * dayMs);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Today’s tasks')).toBeNull();
});

test('a drill task opens the questions of its chapter', async () => {
  const questions = [
    buildQuestion({ id: 'other', chapter: 'matrices' }),
    buildQuestion({ id: 'expected', chapter: 'limits' }),
  ];
  await renderApp({ server: createFakeServer({ questions }) });

  await press(/^Practise: Limits and continuity/);

  expect(await screen.findByText('Stem of expected')).toBeOnTheScreen();
});

test('generates a missing plan', async () => {
  await renderApp({ server: createFakeServer({ plan: null }) });

  await press('Generate my plan');

  expect(await screen.findByText('Today’s tasks')).toBeOnTheScreen();
});

test('offers a retry when the plan fails to load', async () => {
  const server = createFakeServer();
  const restoreRoute = server.fail('GET /plans/current');
  await renderApp({ server });
  await screen.findByText('Couldn’t load your plan');
  restoreRoute();

  await press('Try again');

  expect(await screen.findByText('Today’s tasks')).toBeOnTheScreen();
});

describe('self-study timer', () => {
  async function startStudyTimer() {
    const app = await renderApp();
    await press(studyTask);
    await press('Start timer');
    return app;
  }

  test('keeps running in the background', async () => {
    await startStudyTimer();

    await suspendApp(46 * minuteMs);

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  });

  test('stops while paused', async () => {
    await startStudyTimer();
    await press('Pause');

    await suspendApp(10 * minuteMs);

    expect(screen.getByText('45:00')).toBeOnTheScreen();
  });

  test('resumes after a restart', async () => {
    const { restartApp } = await startStudyTimer();
    await suspendApp(10.5 * minuteMs);

    await restartApp();
    await press(studyTask);

    expect(await screen.findByText(/^34:\d\d$/)).toBeOnTheScreen();
  });

  test('ticks its task', async () => {
    await startStudyTimer();

    await press('Mark as done');

    expect(await screen.findByRole('checkbox', { name: studyCheckbox })).toBeChecked();
  });

  test('closes on the back button', async () => {
    await startStudyTimer();

    await pressBackButton();

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });
});

test('continues an unfinished practice', async () => {
  const server = createFakeServer({
    questions: [buildQuestion({ id: 'a' }), buildQuestion({ id: 'b' })],
  });
  const { restartApp } = await renderApp({ server });
  await press(/^Practise: Limits and continuity/);
  await press(/Second option/, 'radio');
  await press('Submit');
  await restartApp();

  await press('Continue practice, Maths I · 1 of 2 answered');

  expect(await screen.findByText(/^Stem of/)).toBeOnTheScreen();
});
