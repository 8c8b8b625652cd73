import { buildQuestions, createFakeServer } from '@ashore/dev/fakeServer';

import { openTestDevice } from '../testing/openTestDevice';
import { startSyncScheduler } from './syncScheduler';

const questions = buildQuestions(2);
let device;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await openTestDevice({ server: createFakeServer({ questions }) });
  scheduler = startSyncScheduler(device.queue);
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

async function countRequestsAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return device.server.requests.length;
}

test('sends a request as soon as it is stored', async () => {
  await device.enqueueAttempt(questions[0]);

  expect(await countRequestsAfter(0)).toBe(1);
});

test('doubles the delay after each failure', async () => {
  device.server.fail('POST /attempts', 503);
  await device.enqueueAttempt(questions[0]);

  const actual = [];
  for (const delayMs of [1_999, 1, 3_999, 1]) actual.push(await countRequestsAfter(delayMs));

  expect(actual).toEqual([1, 2, 2, 3]);
});

test('does not cut the backoff short for a new request', async () => {
  device.server.fail('POST /attempts', 503);
  await device.enqueueAttempt(questions[0]);
  await jest.advanceTimersByTimeAsync(0);

  await device.enqueueAttempt(questions[1]);

  expect(await countRequestsAfter(0)).toBe(1);
});

test('retries a refused request with backoff', async () => {
  await device.enqueueAttempt({ id: 'unknown', version: 1 });

  expect(await countRequestsAfter(2_000)).toBe(2);
});

test('stops retrying once stopped', async () => {
  device.server.fail('POST /attempts', 503);
  await device.enqueueAttempt(questions[0]);
  await jest.advanceTimersByTimeAsync(0);

  scheduler.stop();

  expect(await countRequestsAfter(60_000)).toBe(1);
});
