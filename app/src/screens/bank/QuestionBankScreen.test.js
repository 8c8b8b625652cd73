import {
  buildAttempt,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { bankRoutes } from '@ashore/dev/fakeServer/bankRoutes';
import { buildProfile } from '@ashore/dev/fakeServer/planRoutes';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createAndroidStore } from '../../testing/androidStore';
import { changeAppState } from '../../testing/device';
import { openTab, press, renderApp } from '../../testing/renderApp';

const limits = buildQuestions(6, {}, 'limits');
const matrix = buildQuestion({ id: 'matrix', chapter: 'matrices', examYear: 2024 });

function createServer(state) {
  return createFakeServer({ questions: [...limits, matrix], ...state });
}

async function openMaths(label = 'Maths I') {
  await openTab('Question Bank');
  await press(label, 'radio');
}

async function renderMaths(server = createServer(), services = undefined) {
  const app = await renderApp({ server, services });
  await openMaths();
  return app;
}

const findButton = (name) => screen.findByRole('button', { name });

test('shows each chapter’s done count and mastery, and tags a weak one', async () => {
  const attempts = limits.slice(0, 5).map((q, index) => buildAttempt(q, { correct: index === 0 }));

  await renderMaths(createServer({ attempts }));

  expect(
    await findButton('Practise Limits and continuity, 28% mastery · 5/6, Weak'),
  ).toBeOnTheScreen();
  expect(await findButton('Calculus, 5/6')).toBeExpanded();
});

test('shows only the student’s subjects and the chapters of their variant', async () => {
  const profile = buildProfile({ levels: { maths: 3 }, variants: { maths: 'maths-2' } });
  await renderApp({ server: createServer({ profile }) });

  await openMaths('Maths II');

  expect(await screen.findByText('Limits and continuity')).toBeOnTheScreen();
  expect(screen.queryByText('Infinite series')).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Politics' })).toBeNull();
});

test('Practice 20 starts a practice of the whole subject', async () => {
  await renderMaths();
  await screen.findByText('Limits and continuity');

  await press('Practice 20');

  expect(await screen.findByText('1 / 7')).toBeOnTheScreen();
});

test('a chapter starts a practice of its own questions', async () => {
  await renderMaths();

  await press('Linear algebra, 0/1');
  await press('Practise Matrices, 0/1');

  expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
});

test('Wrong only limits the practice to notebook questions', async () => {
  await renderMaths(createServer({ attempts: limits.slice(0, 2).map((q) => buildAttempt(q)) }));
  await screen.findByText('Limits and continuity');

  await press('Wrong only', 'switch');
  await press('Practice 20');

  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
});

test('a past-paper year filters the tree and the practice', async () => {
  await renderMaths();
  await screen.findByText('Limits and continuity');

  await press('Past papers');
  await press('2024 paper', 'radio');

  expect(await findButton('Calculus, 0/0')).toBeOnTheScreen();
  await press('Practice 20');
  expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
});

test('works after a restart without a network', async () => {
  const { server, restartApp } = await renderMaths();
  await screen.findByText('Updated today · saved offline');
  act(() => server.setOnline(false));

  await restartApp();
  await openMaths();

  expect(await findButton('Practise Limits and continuity, 0/6')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Showing what’s saved.')).toBeOnTheScreen();
});

test('downloads new questions on reconnect', async () => {
  const { server } = await renderMaths();
  await findButton('Calculus, 0/6');
  act(() => server.setOnline(false));
  server.state.questions.push(buildQuestion({ id: 'new' }));

  act(() => server.setOnline(true));

  expect(await findButton('Calculus, 0/7')).toBeOnTheScreen();
});

test('shows answers from another device on return to the foreground', async () => {
  const { server } = await renderMaths();
  await findButton('Calculus, 0/6');
  await changeAppState('background');
  server.state.attempts.push(buildAttempt(limits[0]));

  await changeAppState('active');

  expect(await findButton('Calculus, 1/6')).toBeOnTheScreen();
});

test('shows download progress while the first pages are usable', async () => {
  const server = createServer({ questionPageSize: 4 });
  let releasePage;
  const pageGate = new Promise((resolve) => (releasePage = resolve));
  server.override('GET /questions', async (request) => {
    if (request.query.cursor === '4') await pageGate;
    return bankRoutes.handlers['GET /questions'](request);
  });

  await renderMaths(server);

  expect(await screen.findByText('Downloading 4 of 7')).toBeOnTheScreen();
  expect(await findButton('Calculus, 0/4')).toBeOnTheScreen();
  releasePage();
  expect(await screen.findByText('Updated today · saved offline')).toBeOnTheScreen();
});

test('a subject without questions says so and cannot be practised', async () => {
  await renderMaths(createServer({ questions: [] }));

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Practice 20' })).not.toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const server = createServer();
  const restoreRoute = server.fail('GET /questions');
  await renderMaths(server);
  await screen.findByText('Couldn’t download the questions');
  const retryButton = screen.getByRole('button', { name: 'Try again' });

  restoreRoute();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Limits and continuity')).toBeOnTheScreen();
});

test('a subject that was never downloaded asks for a connection', async () => {
  const server = createServer();
  server.fail('GET /questions');
  await renderMaths(server);

  act(() => server.setOnline(false));

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('says when storage is full, and downloads the rest once space is freed', async () => {
  const keyValueStore = createAndroidStore({ capacityBytes: 200_000 });
  const server = createServer({ questions: buildQuestions(600), questionPageSize: 100 });
  await renderMaths(server, { keyValueStore });
  expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();

  keyValueStore.capacityBytes = Infinity;
  await press('Retry');

  expect(await findButton('Calculus, 0/600')).toBeOnTheScreen();
  expect(screen.queryByText(/^Storage is full/)).toBeNull();
});
