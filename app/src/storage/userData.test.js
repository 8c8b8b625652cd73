import { buildAttempt, buildQuestions, createFakeServer, fixedUser } from '@ashore/dev/fakeServer';

import { createAndroidStore } from '../testing/androidStore';
import { openTestDevice } from '../testing/openTestDevice';
import { fetchNotebook } from './notebookQuery';
import { wipeUserData } from './userData';

const [question] = buildQuestions(1);
const buildSnapshot = (data) => ({
  queryKey: ['test'],
  data,
  kindNames: [],
  acknowledgementIndex: 0,
  fetchedAtMs: 0,
});

describe('accounts', () => {
  test('another user sees nothing of the first', async () => {
    const { keyValueStore, enqueueAttempt, snapshots } = await openTestDevice();
    await enqueueAttempt(question);
    await snapshots.save(buildSnapshot('private'));

    const other = await openTestDevice({ keyValueStore, userId: 'other' });

    expect([other.listUnsent(), other.snapshots.initialSnapshots]).toEqual([[], []]);
  });

  test('a wipe removes only that user’s values', async () => {
    const { keyValueStore, enqueueAttempt } = await openTestDevice();
    await enqueueAttempt(question);
    await keyValueStore.multiSet([['user/other/value', '1']]);

    await wipeUserData(keyValueStore, fixedUser.id);

    expect([...keyValueStore.values.keys()]).toEqual(['user/other/value']);
  });

  test('work in flight cannot write after a wipe', async () => {
    const { keyValueStore, store } = await openTestDevice();

    await wipeUserData(keyValueStore, fixedUser.id);

    await expect(store.set('late', 1)).rejects.toThrow('closed');
    expect(keyValueStore.values.size).toBe(0);
  });
});

test('opens and keeps its unsent requests when no write can succeed', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const device = await openTestDevice({ server: createFakeServer({ questions: [question] }) });
  await device.enqueueAttempt(question);
  await device.queue.flush();
  await device.enqueueAttempt(question);
  device.keyValueStore.capacityBytes = 0;

  const restarted = await device.restart();

  expect(restarted.listUnsent()).toHaveLength(1);
  warn.mockRestore();
});

describe('cached values', () => {
  test('another format version discards the cache and keeps the queue', async () => {
    const device = await openTestDevice();
    await device.enqueueAttempt(question);
    await device.snapshots.save(buildSnapshot('old'));
    await device.store.set('cacheFormatVersion', 0);

    const restarted = await device.restart();

    expect(restarted.snapshots.initialSnapshots).toEqual([]);
    expect(restarted.listUnsent()).toHaveLength(1);
  });

  test('a snapshot over 2 MB survives a restart', async () => {
    const device = await openTestDevice();
    const text = '上岸😀'.repeat(300_000);
    await device.snapshots.save(buildSnapshot(text));

    const [actual] = (await device.restart()).snapshots.initialSnapshots;

    expect(actual.data === text).toBe(true);
  });

  test('a snapshot that shrinks frees its parts', async () => {
    const device = await openTestDevice();
    await device.snapshots.save(buildSnapshot('x'.repeat(1_000_000)));

    await device.snapshots.save(buildSnapshot('x'));

    expect(device.keyValueStore.usedBytes).toBeLessThan(1_000);
  });

  test('a corrupt snapshot is skipped', async () => {
    const device = await openTestDevice();
    await device.snapshots.save(buildSnapshot('value'));
    device.keyValueStore.corrupt('["test"]/0');

    expect((await device.restart()).snapshots.initialSnapshots).toEqual([]);
  });
});

describe('notebook questions', () => {
  function openDeviceWithMistakes(questions) {
    const attempts = questions.map((wrongQuestion) => buildAttempt(wrongQuestion));
    const server = createFakeServer({ questions, attempts });
    return openTestDevice({ server, keyValueStore: createAndroidStore() });
  }

  test('a notebook of 2,000 items is readable after a restart', async () => {
    const questions = buildQuestions(2_000, { explanation: '解'.repeat(400) });
    const device = await openDeviceWithMistakes(questions);
    await device.snapshots.save(buildSnapshot(await fetchNotebook(device.client, device)));

    const restarted = await device.restart();

    expect(restarted.snapshots.initialSnapshots[0].data).toHaveLength(2_000);
    expect(await restarted.getQuestions(['question-2000'])).toEqual([questions[1_999]]);
  });

  test('a corrupt question is stored again by the next fetch', async () => {
    const device = await openDeviceWithMistakes([question]);
    await fetchNotebook(device.client, device);
    device.keyValueStore.corrupt('notebook/question/');
    expect(await device.getQuestions([question.id])).toEqual([]);

    await fetchNotebook(device.client, device);

    expect(await device.getQuestions([question.id])).toEqual([question]);
  });

  test('the question of a deleted item is removed', async () => {
    const device = await openDeviceWithMistakes([question]);
    await fetchNotebook(device.client, device);
    device.server.state.attempts = [];

    await fetchNotebook(device.client, device);

    expect(await device.getQuestions([question.id])).toEqual([]);
  });
});

describe('clock', () => {
  const nowMs = Date.parse('2027-03-01T08:00:00Z');
  beforeEach(() => jest.useFakeTimers({ now: nowMs }));
  afterEach(() => jest.useRealTimers());

  test('keeps the server offset across a restart', async () => {
    const device = await openTestDevice();
    device.clock.setServerTime(nowMs + 3_600_000);

    const { clock } = await device.restart();

    expect(clock.createTimestamp()).toBe('2027-03-01T09:00:00.000Z');
  });

  test('keeps timestamps increasing when latency lowers the offset', async () => {
    const { clock } = await openTestDevice();
    clock.createTimestamp();

    clock.setServerTime(nowMs - 500);

    expect(clock.createTimestamp()).toBe('2027-03-01T08:00:00.001Z');
  });
});
