import { buildQuestion, createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { changeAppState } from '../../testing/device';
import { openTab, press, renderApp } from '../../testing/renderApp';

const question = buildQuestion();
const statistics = { version: 1, studentCount: 24, correctCount: 14, commonWrongChoice: 'C' };

async function startPractice(state) {
  const app = await renderApp({ server: createFakeServer({ questions: [question], ...state }) });
  await openTab('Question Bank');
  await press('Maths I', 'radio');
  await screen.findByText(/saved offline/);
  await press('Practice 20');
  await screen.findByRole('radio', { name: /First option/ });
  return app;
}

async function answerWrongly() {
  await press(/First option/, 'radio');
  await press('Submit');
  await screen.findByText(/^Not quite/);
}

async function typeNote(text) {
  await press('Add a note');
  fireEvent.changeText(await screen.findByLabelText('My note'), text);
}

test('shows how other students did, only after the answer', async () => {
  await startPractice({ statisticsByQuestionId: { [question.id]: statistics } });
  expect(screen.queryByText(/get this right/)).toBeNull();

  await answerWrongly();

  expect(await screen.findByText('58% get this right · most slip on C')).toBeOnTheScreen();
  expect(screen.getByText('From the first answers of 24 students.')).toBeOnTheScreen();
});

test('hides the figures of another version', async () => {
  await startPractice({ statisticsByQuestionId: { [question.id]: { ...statistics, version: 2 } } });

  await answerWrongly();

  expect(screen.queryByText(/get this right/)).toBeNull();
});

test('a note and a star made offline survive a restart and are sent on reconnect', async () => {
  const { server, restartApp } = await startPractice();
  await answerWrongly();
  await act(async () => server.setOnline(false));
  await press('Add to favourites');
  await typeNote(' 先泰勒展开 ');
  await press('Save');
  await screen.findByText('先泰勒展开');

  await restartApp();
  await openTab('Question Bank');
  await press('Favourites and notes');
  expect(await screen.findByText('先泰勒展开')).toBeOnTheScreen();
  await act(async () => server.setOnline(true));

  const expected = { questionId: question.id, text: '先泰勒展开', isFavourite: true };
  await waitFor(() => expect(server.state.notes).toEqual([expected]));
});

test('a note that syncs during an edit is not sent as its base, so the server keeps it', async () => {
  const { server } = await startPractice();
  await answerWrongly();
  await typeNote('From the phone');
  server.state.notes = [{ questionId: question.id, text: 'From the tablet', isFavourite: false }];
  await changeAppState('active');
  await screen.findByText('From the tablet', { includeHiddenElements: true });

  await press('Save');

  const findChange = () => server.requests.find(({ route }) => route.startsWith('PATCH /me/notes'));
  await waitFor(() =>
    expect(findChange().body).toMatchObject({ text: 'From the phone', baseText: '' }),
  );
});

test('closing an edited note asks first', async () => {
  await startPractice();
  await answerWrongly();
  await typeNote('Half a thought');

  fireEvent(screen.getByTestId('bottom-sheet'), 'requestClose');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a report made offline is sent on reconnect', async () => {
  const { server } = await startPractice();
  await answerWrongly();
  await act(async () => server.setOnline(false));

  await press('Report a problem');
  await press('The answer', 'radio');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'It should be A');
  await press('Send report');
  await screen.findByText('Saved. It will be sent when you’re online.');
  await act(async () => server.setOnline(true));

  const expected = { questionId: question.id, reason: 'answer', comment: 'It should be A' };
  await waitFor(() => expect(server.state.reports).toMatchObject([expected]));
});

test('a mistake made offline is under its chapter in the notebook', async () => {
  const { server } = await startPractice();
  await act(async () => server.setOnline(false));
  await answerWrongly();
  await press('Close');

  await press('Notebook');
  await press('Chapter: All chapters');

  expect(await screen.findByRole('radio', { name: /Limits and continuity/ })).toBeOnTheScreen();
});

describe('the offline indicator', () => {
  const offlineMessage = 'You’re offline. Showing what’s saved.';
  const queryIndicator = () =>
    within(screen.getByTestId('header')).queryByRole('button', { name: /^You’re offline/ });

  test('appears in the header when the connection is lost', async () => {
    const { server } = await startPractice();

    await act(async () => server.setOnline(false));

    expect(queryIndicator()).toHaveAccessibleName(offlineMessage);
  });

  test('disappears on reconnect', async () => {
    const { server } = await startPractice();
    await act(async () => server.setOnline(false));

    await act(async () => server.setOnline(true));

    await waitFor(() => expect(queryIndicator()).toBeNull());
  });

  test('says how many answers wait when it is pressed', async () => {
    const { server } = await startPractice();
    await act(async () => server.setOnline(false));
    await answerWrongly();

    await press(/^You’re offline/);

    expect(
      await screen.findByText('You’re offline. 1 answer will be sent later.'),
    ).toBeOnTheScreen();
  });
});
