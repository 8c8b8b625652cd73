import { buildQuestion, createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../testing/renderApp';

const questions = [buildQuestion({ id: 'limit', stem: '求下列极限' }), buildQuestion()];

async function searchOffline(typedText) {
  const { server } = await renderApp({ server: createFakeServer({ questions }) });
  await openTab('Question Bank');
  await press('Search questions');
  await screen.findByText(/all 2 questions on this phone/);
  await act(async () => server.setOnline(false));
  fireEvent.changeText(screen.getByRole('searchbox'), typedText);
}

test('finds a Chinese word offline and practises the match', async () => {
  await searchOffline('极限');
  await screen.findByRole('heading', { name: '1 match' });

  await press('Practise all');

  await screen.findByRole('heading', { name: '1 / 1' });
  expect(screen.getByText('求下列极限')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchOffline('矩阵');

  expect(await screen.findByText('No questions match')).toBeOnTheScreen();
});
