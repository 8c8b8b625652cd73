import { buildCourse, buildSession, createFakeServer } from '@ashore/dev/fakeServer';
import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { listRerenderedTexts } from '../../testing/listRerenderedTexts';
import { press, renderApp } from '../../testing/renderApp';

function createOwnerServer(sessionFields) {
  return createFakeServer({
    courses: [buildCourse({ isOwned: true })],
    sessions: [buildSession(sessionFields)],
  });
}

async function waitForTick() {
  const getLabel = () => screen.getByText(/^Live in /).props.children;
  const previousLabel = getLabel();
  await waitFor(() => expect(getLabel()).not.toBe(previousLabel));
}

it('leads from "No courses yet" to the course list', async () => {
  await renderApp({ server: createFakeServer({ courses: [buildCourse()] }) });
  await screen.findByText('No courses yet');

  await press('Browse');

  expect(await screen.findByText(/Calculus/)).toBeOnTheScreen();
});

it('counts down to the next class', async () => {
  const startAt = addMinutes(new Date(), 43).toISOString();

  await renderApp({ server: createOwnerServer({ startAt }) });

  expect(await screen.findByText(/^Live in 4[23]:\d\d$/)).toBeOnTheScreen();
});

it('renders only the countdown on a tick', async () => {
  const startAt = addMinutes(new Date(), 43).toISOString();
  await renderApp({ server: createOwnerServer({ startAt }) });
  await screen.findByText(/^Live in /);
  await waitForTick();

  const texts = await listRerenderedTexts(waitForTick);

  const iconGlyph = expect.stringMatching(/^.$/u);
  expect(texts).toEqual([iconGlyph, expect.stringMatching(/^Live in /)]);
});

it('opens the next class', async () => {
  await renderApp({ server: createOwnerServer() });

  await press('Open, Limits and continuity');

  expect(await screen.findByRole('heading', { name: 'Limits and continuity' })).toBeOnTheScreen();
});

it('tells an owner that no class is coming up', async () => {
  await renderApp({ server: createOwnerServer({ state: 'cancelled' }) });

  expect(await screen.findByText('No classes coming up')).toBeOnTheScreen();
});

it('opens a session from its plan task', async () => {
  const server = createOwnerServer();
  Object.assign(server.state.plan.weeks[0].tasks[0], { kind: 'session', refId: 'session-1' });
  await renderApp({ server });

  await press(/^Limits and continuity, /);

  expect(await screen.findByRole('heading', { name: 'Limits and continuity' })).toBeOnTheScreen();
});
