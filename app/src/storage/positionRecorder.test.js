import { createMemoryStore } from '../testing/services';
import { createPositionRecorder, readStoredPosition } from './positionRecorder';
import { playbackPositionRequest } from './requestKinds';
import { openRequestQueue } from './requestQueue';
import { createUserStore } from './userStore';

const classSeconds = 90 * 60;

async function openRecorder() {
  const store = createUserStore(createMemoryStore(), 'user-1');
  const client = { put: jest.fn() };
  const queue = await openRequestQueue({ store, client, kinds: [playbackPositionRequest] });
  const clock = { createTimestamp: () => new Date().toISOString() };
  const recorder = createPositionRecorder({
    store,
    queue,
    clock,
    sessionId: 'session-1',
    createId: () => String(Date.now()),
  });

  async function play(durationSeconds, { isOnline }) {
    for (let seconds = 1; seconds <= durationSeconds; seconds++) {
      await jest.advanceTimersByTimeAsync(1000);
      recorder.record(seconds);
      if (isOnline) await queue.flush();
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  return { store, queue, recorder, play };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores the position on the device every 5 seconds', async () => {
  const { store, play } = await openRecorder();

  await play(14, { isOnline: true });

  expect(await readStoredPosition(store, 'session-1')).toMatchObject({ seconds: 10 });
});

it('enqueues one position a minute while online', async () => {
  const { queue, play } = await openRecorder();

  await play(5 * 60, { isOnline: true });

  const actual = queue.getState().requests.map(({ payload }) => payload.seconds);
  expect(actual).toEqual([60, 120, 180, 240, 300]);
});

it('enqueues two positions for a whole class watched offline', async () => {
  const { queue, recorder, play } = await openRecorder();

  await play(classSeconds, { isOnline: false });
  await recorder.flush();

  const actual = queue.getState().requests.map(({ payload }) => payload.seconds);
  expect(actual).toEqual([60, classSeconds]);
});

it('enqueues nothing if nothing was played', async () => {
  const { queue, recorder } = await openRecorder();

  await recorder.flush();

  expect(queue.getState().requests).toEqual([]);
});
