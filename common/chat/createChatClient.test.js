import { buildCourse, buildSession, createFakeServer, HttpError } from '@ashore/dev/fakeServer';
import { fixedToken } from '@ashore/dev/fakeServer/fixtures.js';
import { createApiClient } from '../api/client.js';
import { getRetryDelayMs } from './chatSocket.js';
import { createChatClient } from './createChatClient.js';

const longestRetryDelayMs = 24_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const createServer = () =>
  createFakeServer({ courses: [buildCourse({ isOwned: true })], sessions: [buildSession()] });

async function connectChat({ http }) {
  const chat = createChatClient({
    ...http,
    sessionId: 'session-1',
    client: createApiClient({ ...http, token: fixedToken }),
    getToken: () => fixedToken,
  });
  chat.connect();
  await jest.advanceTimersByTimeAsync(0);
  return chat;
}

function refuseJoins(server, status, code) {
  return server.chat.override('join', () => {
    throw new HttpError(status, code);
  });
}

test('retries a join that failed', async () => {
  const server = createServer();
  const acceptJoins = refuseJoins(server, 500, 'internal');
  const chat = await connectChat(server);
  expect(chat.getState().connectionState).toBe('reconnecting');

  acceptJoins();
  await jest.advanceTimersByTimeAsync(longestRetryDelayMs);

  expect(chat.getState().connectionState).toBe('connected');
});

test('does not retry a join that was refused for good', async () => {
  const server = createServer();
  const acceptJoins = refuseJoins(server, 403, 'course_not_owned');
  const chat = await connectChat(server);

  acceptJoins();
  await jest.advanceTimersByTimeAsync(longestRetryDelayMs);

  expect(chat.getState().connectionState).toBe('refused');
});

test('fetches no history after a reconnection that missed nothing', async () => {
  const server = createServer();
  const chat = await connectChat(server);
  const expectedRequestCount = server.requests.length;

  server.chat.setRunning(false);
  server.chat.setRunning(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(chat.getState().connectionState).toBe('connected');
  expect(server.requests).toHaveLength(expectedRequestCount);
});

test.each([
  { randomValue: 0, expected: [2000, 4000, 8000, 8000] },
  { randomValue: 1, expected: [6000, 12_000, 24_000, 24_000] },
])(
  'the retry delay doubles up to a limit, with jitter $randomValue',
  ({ randomValue, expected }) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);

    expect([1, 2, 3, 4].map(getRetryDelayMs)).toEqual(expected);
  },
);
