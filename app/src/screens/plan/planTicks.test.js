import {
  buildMockPaper,
  buildQuestions,
  buildSession,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createSessionServer, openSession, replayFields } from '../../testing/openSession';
import { press, renderApp } from '../../testing/renderApp';
import { loadVideo } from '../../testing/video';

const questions = buildQuestions(1);

/** Makes `fields` the only task of the plan's first day, with the id `task`. */
function scheduleTask({ state: { plan } }, fields) {
  const date = plan.phases[0].startDate;
  plan.weeks[0].tasks = [{ id: 'task', date, subject: 'maths', minutes: 60, ...fields }];
}

function waitForTick(server) {
  return waitFor(() => expect(server.state.planTicks.task?.done).toBe(true));
}

async function openDrill() {
  const server = createFakeServer({ questions });
  scheduleTask(server, { kind: 'drill', refId: 'limits' });
  await renderApp({ server });
  await press(/^Practise: Limits/);
  return server;
}

test('finishing a practice ticks its task', async () => {
  const server = await openDrill();

  await press(/^A\. /, 'radio');
  await press('Submit');
  await press('Finish');

  await waitForTick(server);
});

test('a practice that was skipped ticks nothing', async () => {
  const server = await openDrill();

  await press('Answer sheet');
  await press('Finish');
  await press('Finish anyway');
  await screen.findByText('Nothing answered');

  expect(server.state.planTicks).toEqual({});
});

async function submitPaper() {
  const server = createFakeServer({ mockPapers: [buildMockPaper(questions)] });
  scheduleTask(server, { kind: 'paper' });
  await renderApp({ server });
  await press(/^Mock paper/);
  await press(/^Mock 1/);
  await press('Start the exam');

  await press(/^B\. /, 'radio');
  await press('Answer sheet');
  await press('Submit paper');
  await press('Submit now');
  return server;
}

test('submitting a paper ticks its task', async () => {
  const server = await submitPaper();

  await waitForTick(server);
});

test('reopening a paper’s result leaves its unticked task alone', async () => {
  const server = await submitPaper();
  await press('Close');
  await press('Back');
  await press(/Mock paper/, 'checkbox');
  await waitFor(() => expect(server.state.planTicks.task.done).toBe(false));

  await press(/^Mock paper/);
  await press(/^Mock 1/);
  await press(/5 \/ 5$/);
  await screen.findByRole('heading', { name: 'Mock 1' });

  expect(server.requests.filter(({ route }) => route === 'PUT /plan-tasks/:id')).toHaveLength(2);
});

test('watching a replay to its end ticks its task', async () => {
  const server = createSessionServer(replayFields);
  scheduleTask(server, { kind: 'session', refId: buildSession().id });
  await openSession(server);
  const player = await loadVideo();

  await act(async () => player.emit('playToEnd'));

  await waitForTick(server);
});
