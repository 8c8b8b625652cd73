import { buildMessage } from '@ashore/dev/fakeServer/chatRoutes.js';
import {
  initialChatState,
  maxRetainedCount,
  mergeHistoryPage,
  mergeMessages,
  selectMessages,
  setPendingMessage,
  trimMessages,
} from './chatState.js';

const listSequences = (state, filter = 'all') =>
  selectMessages(state, filter).map(({ sequence }) => sequence);

test('orders messages by sequence and keeps one copy of each', () => {
  const actual = mergeMessages(
    initialChatState,
    [2, 1, 2, 3].map((sequence) => buildMessage(sequence)),
  );

  expect(listSequences(actual)).toEqual([1, 2, 3]);
});

test('an older copy does not bring a deleted message back', () => {
  const deleted = buildMessage(1, { deleted: true, changeSequence: 2 });

  expect(listSequences(mergeMessages(initialChatState, [deleted, buildMessage(1)]))).toEqual([]);
});

test('a late failure does not mark a stored message as unsent', () => {
  const state = mergeMessages(initialChatState, [buildMessage(1)]);

  const actual = setPendingMessage(state, { id: 'message-1', error: { code: 'network' } });

  expect(actual.pendingMessages).toEqual([]);
});

test('a question from before the loaded history shows only among the questions', () => {
  const state = mergeHistoryPage(initialChatState, 'all', {
    items: [buildMessage(9)],
    hasMore: true,
  });

  const actual = mergeMessages(state, [buildMessage(2, { isQuestion: true })]);

  expect(listSequences(actual, 'all')).toEqual([9]);
  expect(listSequences(actual, 'questions')).toEqual([2]);
});

test('trimming keeps the latest messages and every question', () => {
  const messages = Array.from({ length: maxRetainedCount + 2 }, (_, index) =>
    buildMessage(index + 1, { isQuestion: index === 0 }),
  );

  const actual = trimMessages(mergeMessages(initialChatState, messages));

  expect(actual.windows.all).toEqual({ startSequence: 3, hasEarlier: true });
  expect(actual.storedMessages).toHaveLength(maxRetainedCount + 1);
  expect(listSequences(actual, 'questions')).toEqual([1]);
});
