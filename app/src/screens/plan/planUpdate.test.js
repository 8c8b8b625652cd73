import { buildAttempt, buildQuestions, createFakeServer } from '@ashore/dev/fakeServer';
import { buildPlan, buildProfile } from '@ashore/dev/fakeServer/planRoutes';
import { act, screen, waitFor } from '@testing-library/react-native';

import { press, renderApp } from '../../testing/renderApp';

const questions = buildQuestions(30);
const offerTitle = 'Update your plan?';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-03T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

const buildAttempts = (count, correct) =>
  questions.slice(0, count).map((question) => buildAttempt(question, { correct }));
const listWrites = (server) =>
  server.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

async function openPlan(state) {
  const app = await renderApp({ server: createFakeServer({ questions, ...state }) });
  await press('Full plan');
  await screen.findByText('Completion by week');
  return app;
}

async function acceptOffer() {
  await press('Update plan');
  await waitFor(() => expect(screen.queryByText(offerTitle)).toBeNull());
}

test('the strategy card gives each subject’s minutes and their reasons', async () => {
  await openPlan();

  const name = 'Maths I, 75 min a day, Level 2 of 5 · 150 marks · 62% of the day';
  expect(screen.getByRole('group', { name })).toBeOnTheScreen();
});

test('results that contradict a level change nothing without consent', async () => {
  const { server } = await openPlan({ attempts: buildAttempts(30, true) });

  await screen.findByText('Maths I: level 2 → 5');

  expect(listWrites(server)).toEqual([]);
});

test('consent saves the new level and regenerates the plan', async () => {
  const { server } = await openPlan({ attempts: buildAttempts(30, true) });

  await acceptOffer();

  expect(server.state.profile.levels.maths).toBe(5);
  expect(listWrites(server)).toEqual(['PUT /me/profile', 'POST /plans']);
});

test('a weak chapter enters the plan without regenerating it', async () => {
  const { server } = await openPlan({ attempts: buildAttempts(5, false) });

  await acceptOffer();

  expect(server.state.plan.weakChapterIds).toEqual(['limits']);
  expect(listWrites(server)).toEqual(['PUT /plans/current/weak-chapters']);
});

test('missed days are replanned on consent', async () => {
  const { server } = await openPlan({ plan: buildPlan(buildProfile(), '2027-02-27') });
  await screen.findByText(/^Nothing was ticked for 4 days/);

  await acceptOffer();

  expect(listWrites(server)).toEqual(['POST /plans']);
});

test('a postponed offer stays hidden after a restart', async () => {
  const { restartApp } = await openPlan({ attempts: buildAttempts(5, false) });
  await press('Not this week');

  await restartApp();
  await press('Full plan');
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.queryByText(offerTitle)).toBeNull();
});
