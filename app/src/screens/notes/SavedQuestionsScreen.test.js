import { buildQuestions, createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../testing/renderApp';

const favourite = { questionId: 'question-1', text: '', isFavourite: true };
const note = { questionId: 'question-2', text: 'Mind the sign', isFavourite: false };

const createServer = (notes) => createFakeServer({ questions: buildQuestions(2), notes });

async function renderSavedQuestions(server = createServer([favourite, note])) {
  await renderApp({ server });
  await openTab('Question Bank');
  await press('Maths I', 'radio');
  await screen.findByText(/saved offline/);
  await press('Favourites and notes');
}

test('practises the favourites', async () => {
  await renderSavedQuestions();

  await press('Practise all');

  await screen.findByRole('heading', { name: '1 / 1' });
  expect(screen.getByText('Stem of question-1')).toBeOnTheScreen();
});

test('removing the last star shows the empty state', async () => {
  await renderSavedQuestions();

  await press('Remove from favourites');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('emptying a note deletes it', async () => {
  await renderSavedQuestions();
  await press('Notes', 'radio');

  await press('Edit note');
  fireEvent.changeText(await screen.findByLabelText('My note'), '');
  await press('Delete note');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('keeps the note of a question that left the bank', async () => {
  await renderSavedQuestions(createServer([{ ...note, questionId: 'retired' }]));

  await press('Notes', 'radio');

  expect(await screen.findByText(/was retired/)).toBeOnTheScreen();
  expect(screen.getByText('Mind the sign')).toBeOnTheScreen();
});

test('shows a favourite whose question downloads after the list opens', async () => {
  const server = createServer([favourite]);
  const restoreRoute = server.fail('GET /questions');
  await renderApp({ server });
  await openTab('Question Bank');
  await press('Favourites and notes');
  await screen.findByText(/isn’t on this phone/);
  restoreRoute();

  await act(async () => server.setOnline(false));
  await act(async () => server.setOnline(true));

  expect(await screen.findByText('Stem of question-1')).toBeOnTheScreen();
});

test('shows a note from another device offline on its first visit', async () => {
  const { server } = await renderApp({ server: createServer([note]) });
  await openTab('Question Bank');
  await press('Maths I', 'radio');
  await screen.findByText(/saved offline/);
  act(() => server.setOnline(false));

  await press('Favourites and notes');
  await press('Notes', 'radio');

  expect(await screen.findByText('Mind the sign')).toBeOnTheScreen();
});

test('offers a retry when the list fails to load', async () => {
  const server = createServer([favourite]);
  const restoreRoute = server.fail('GET /me/notes');
  await renderSavedQuestions(server);
  await screen.findByText('Couldn’t load this page');
  restoreRoute();

  await press('Try again');

  expect(await screen.findByText('Stem of question-1')).toBeOnTheScreen();
});
