import {
  buildAttempt,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../testing/renderApp';

const question = buildQuestion({ stem: 'Find the limit' });

/** A server on which each of `questions` was answered wrongly once. */
function createServer(questions = [question]) {
  const attempts = questions.map((wrongQuestion) => buildAttempt(wrongQuestion));
  return createFakeServer({ questions: [...questions], attempts });
}

async function openNotebook() {
  await openTab('Question Bank');
  await press('Notebook');
}

async function renderNotebook(server = createServer()) {
  const app = await renderApp({ server });
  await openNotebook();
  return app;
}

async function deleteItem() {
  await press('Delete');
  await press('Delete from notebook');
}

async function redoWrongly() {
  await press('Redo');
  await press(/First option/, 'radio');
  await press('Submit');
  await screen.findByText(/^Not quite/);
  await press('Close');
}

const findHeading = (name) => screen.findByRole('heading', { name });

test('groups wrong questions by subject', async () => {
  const politics = buildQuestion({ id: 'marx', subject: 'politics', chapter: 'dialectics' });

  await renderNotebook(createServer([...buildQuestions(2), politics]));

  expect(await findHeading('Politics · 1')).toBeOnTheScreen();
  expect(await findHeading('Maths I · 2')).toBeOnTheScreen();
});

test('renders only a window of 2,000 items', async () => {
  await renderNotebook(createServer(buildQuestions(2_000)));

  await findHeading('Maths I · 2000');

  expect(screen.getAllByRole('button', { name: 'Redo' }).length).toBeLessThan(50);
});

test('a retired question is tagged and can be redone', async () => {
  await renderNotebook(createServer([{ ...question, retired: true }]));
  expect(await screen.findByText('Retired')).toBeOnTheScreen();

  await press('Redo');

  expect(await screen.findByRole('radio', { name: /Second option/ })).toBeOnTheScreen();
});

test('shows the progress towards mastery', async () => {
  const server = createServer();
  server.state.attempts.push(buildAttempt(question, { correct: true, isRedo: true }));

  await renderNotebook(server);

  expect(await screen.findByText('1 of 2 correct redos')).toBeOnTheScreen();
});

test('marking an item moves it to Mastered', async () => {
  await renderNotebook();

  await press('Mark as mastered');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  await press('Mastered', 'radio');
  expect(await screen.findByText('Find the limit')).toBeOnTheScreen();
});

test('a mark can be undone', async () => {
  await renderNotebook();
  await press('Mark as mastered');
  await screen.findByText('Nothing left to review');

  await press('Undo');

  expect(await findHeading('Maths I · 1')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the item', async () => {
  const { server } = await renderNotebook();

  await press('Delete');
  await press('Cancel');

  expect(await findHeading('Maths I · 1')).toBeOnTheScreen();
  expect(server.state.notebookEvents).toEqual([]);
});

test('an offline deletion survives a restart and is sent on reconnect', async () => {
  const { server, restartApp } = await renderNotebook();
  await findHeading('Maths I · 1');
  act(() => server.setOnline(false));
  await deleteItem();

  await restartApp();
  await openNotebook();
  expect(await screen.findByText('No wrong answers yet')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. 1 change will be sent later.')).toBeOnTheScreen();
  act(() => server.setOnline(true));

  await waitFor(() => expect(server.state.notebookEvents).toMatchObject([{ kind: 'delete' }]));
});

test('an accepted deletion stays applied while the notebook cannot be fetched', async () => {
  const { server, restartApp } = await renderNotebook();
  await findHeading('Maths I · 1');
  server.fail('GET /wrong-items');
  await deleteItem();
  await waitFor(() => expect(server.state.notebookEvents).toHaveLength(1));

  await restartApp();
  await openNotebook();

  expect(await screen.findByText('No wrong answers yet')).toBeOnTheScreen();
});

test('a wrong redo counts once when its response is lost', async () => {
  const { server, restartApp } = await renderNotebook();
  server.loseNextResponse('POST /attempts');
  await redoWrongly();
  expect(await screen.findByText('Wrong twice')).toBeOnTheScreen();

  await restartApp();
  await openNotebook();

  expect(await screen.findByText('Wrong twice')).toBeOnTheScreen();
  expect(server.requests.filter(({ route }) => route === 'POST /attempts')).toHaveLength(2);
});

test('a deletion that cannot be stored shows an error and keeps the item', async () => {
  const { services } = await renderNotebook();
  await findHeading('Maths I · 1');
  services.keyValueStore.multiSet = () => Promise.reject(new Error('Disk is full'));

  await deleteItem();

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(await findHeading('Maths I · 1')).toBeOnTheScreen();
});

test('the empty notebook leads to the Question Bank', async () => {
  await renderNotebook(createServer([]));

  await press('Start practising');

  expect(await findHeading('Question Bank')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createServer();
  const restoreRoute = server.fail('GET /wrong-items');
  await renderNotebook(server);
  await screen.findByText('Couldn’t load your notebook');

  restoreRoute();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Find the limit')).toBeOnTheScreen();
});
