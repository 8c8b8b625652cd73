import { buildQuestion } from '@ashore/dev/fakeServer';

import { createMemoryStore } from '../testing/services';
import { createFigurePrefetcher } from './figurePrefetcher';
import { createUserStore } from './userStore';

const getName = (digit) => `${String(digit).repeat(64)}.png`;
const getMarkup = (digit) => `![](/figures/${getName(digit)})`;

async function createPrefetcherWith(question) {
  const store = createUserStore(createMemoryStore(), 'user');
  const figureStore = { load: jest.fn(async (name) => `file:///${name}`) };
  const prefetcher = createFigurePrefetcher(store, figureStore);
  await prefetcher.addQuestions([buildQuestion(question)]);
  return { store, figureStore, prefetcher };
}

test('downloads the figures of every field once', async () => {
  const { figureStore, prefetcher } = await createPrefetcherWith({
    stem: getMarkup(1),
    options: [getMarkup(2), getMarkup(1)],
    explanation: getMarkup(3),
    passage: { id: 'passage', text: getMarkup(4) },
  });

  await prefetcher.downloadPending();
  await prefetcher.downloadPending();

  expect(figureStore.load.mock.calls.flat()).toEqual([1, 2, 3, 4].map(getName));
});

test('retries only the failed download after a restart', async () => {
  const { store, figureStore, prefetcher } = await createPrefetcherWith({
    stem: getMarkup(1) + getMarkup(2),
  });
  figureStore.load.mockRejectedValueOnce(new Error('Network is unreachable'));
  await prefetcher.downloadPending();
  figureStore.load.mockClear();

  await createFigurePrefetcher(store, figureStore).downloadPending();

  expect(figureStore.load.mock.calls.flat()).toEqual([getName(1)]);
});

test('starts no further batch after it is stopped', async () => {
  const { figureStore, prefetcher } = await createPrefetcherWith({
    stem: [1, 2, 3, 4, 5].map(getMarkup).join(''),
  });
  figureStore.load.mockImplementation(async () => prefetcher.stop());

  await prefetcher.downloadPending();

  expect(figureStore.load).not.toHaveBeenCalledWith(getName(5));
});
