import { buildQuestions, createFakeServer, HttpError } from '@ashore/dev/fakeServer';
import { practiceRoutes } from '@ashore/dev/fakeServer/practiceRoutes';

import { fetchProgress } from '../api/practiceApi';
import { openTestDevice } from '../testing/openTestDevice';
import { attemptRequest, notebookDeletionRequest } from './requestKinds';
import { isInSnapshot } from './requestQueue';

const questions = buildQuestions(250);
const [first, second, third] = questions;
const unknownQuestion = { id: 'unknown', version: 1 };
const submitAttempts = practiceRoutes.handlers['POST /attempts'];

const openDevice = () =>
  openTestDevice({ server: createFakeServer({ questions: [...questions] }) });
const listStoredIds = ({ server }) => server.state.attempts.map(({ id }) => id);

function enqueueDeletion({ queue }, question) {
  const payload = { id: 'deletion', at: new Date().toISOString(), questionId: question.id };
  return queue.enqueue(notebookDeletionRequest, payload);
}

describe('storage', () => {
  test('keeps unsent requests across a restart', async () => {
    const device = await openDevice();
    const attempt = await device.enqueueAttempt(first);

    const restarted = await device.restart();

    expect(restarted.listUnsent().map(({ payload }) => payload)).toEqual([attempt]);
  });

  test('rejects a request that cannot be stored, and does not show it', async () => {
    const device = await openDevice();
    device.keyValueStore.capacityBytes = device.keyValueStore.usedBytes;

    await expect(device.enqueueAttempt(first)).rejects.toThrow('full');

    expect(device.listUnsent()).toEqual([]);
  });

  test('stores a repeated id once', async () => {
    const device = await openDevice();

    await Promise.all([1, 2].map(() => device.enqueueAttempt(first, { id: 'same' })));

    expect(device.listUnsent()).toHaveLength(1);
  });

  test('recovers every request, in order, when the index is corrupt', async () => {
    const device = await openDevice();
    for (const question of questions.slice(0, 12)) await device.enqueueAttempt(question);
    device.keyValueStore.corrupt('queue/index');

    expect((await device.restart()).listUnsent()).toEqual(device.listUnsent());
  });

  test('keeps the other requests when one is corrupt', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    const intact = await device.enqueueAttempt(second);
    device.keyValueStore.corrupt('queue/request/1');

    expect((await device.restart()).listUnsent().map(({ payload }) => payload)).toEqual([intact]);
  });

  test('drains when storage is too full to record an acknowledgement', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    device.keyValueStore.capacityBytes = device.keyValueStore.usedBytes;

    await device.queue.flush();

    expect((await device.restart()).listUnsent()).toEqual([]);
  });

  test('keeps a request of a kind that this version does not know', async () => {
    const device = await openDevice();
    await device.store.setMany([
      ['queue/request/1', { sequence: 1, kind: 'future', payload: { id: 'future' } }],
      ['queue/index', { sequences: [1] }],
    ]);
    const restarted = await device.restart();
    await restarted.enqueueAttempt(first);

    await restarted.queue.flush();

    expect(restarted.listUnsent().map(({ kind }) => kind)).toEqual(['future']);
  });
});

describe('delivery', () => {
  test('batches consecutive attempts, 100 to a request', async () => {
    const device = await openDevice();
    for (const question of questions) await device.enqueueAttempt(question);

    await device.queue.flush();

    expect(device.server.requests.map(({ body }) => body.attempts.length)).toEqual([100, 100, 50]);
  });

  test('keeps the order of requests of different kinds', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    await enqueueDeletion(device, second);
    await device.enqueueAttempt(third);

    await device.queue.flush();

    expect(device.server.requests.map(({ route }) => route)).toEqual([
      'POST /attempts',
      'DELETE /wrong-items/:questionId',
      'POST /attempts',
    ]);
  });

  test('sends a request once when flushes overlap', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);

    await Promise.all([device.queue.flush(), device.queue.flush(), device.queue.flush()]);

    expect(device.server.requests).toHaveLength(1);
  });

  test.each([401, 429, 500, 503])('pauses on status %i and loses nothing', async (status) => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    await enqueueDeletion(device, second);
    device.server.fail('POST /attempts', status);

    await device.queue.flush();

    expect(device.server.requests).toHaveLength(1);
    expect(device.listUnsent()).toHaveLength(2);
    expect(device.queue.getState().pauseError.status).toBe(status);
  });

  test('sends nothing after it is closed', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);

    await device.queue.close();
    await device.queue.flush();

    expect(device.server.requests).toEqual([]);
  });
});

describe('refusal', () => {
  test('holds back only later requests for the same entity', async () => {
    const device = await openDevice();
    const refused = await device.enqueueAttempt(first, { questionVersion: 9 });
    const heldBack = await device.enqueueAttempt(first);
    const unrelated = await device.enqueueAttempt(second);

    await device.queue.flush();

    expect(listStoredIds(device)).toEqual([unrelated.id]);
    expect(device.listUnsent()).toMatchObject([
      { payload: refused, refusalCode: 'question_not_found' },
      { payload: heldBack },
    ]);
  });

  test('a discard removes only the refused request and sends its successor', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first, { questionVersion: 9 });
    const heldBack = await device.enqueueAttempt(first);
    await device.queue.flush();

    await device.queue.discardRefused();

    expect(listStoredIds(device)).toEqual([heldBack.id]);
    expect((await device.restart()).listUnsent()).toEqual([]);
  });

  test('delivers the refused request and its successors on a later retry', async () => {
    const device = await openDevice();
    const refused = await device.enqueueAttempt(first, { questionVersion: 2 });
    const heldBack = await device.enqueueAttempt(first);
    await device.queue.flush();
    device.server.state.questions.push({ ...first, version: 2 });

    await device.queue.flush({ retryRefused: true });

    expect(listStoredIds(device)).toEqual([refused.id, heldBack.id]);
  });

  test('does not repeat a refused request on an ordinary flush', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(unknownQuestion);
    await device.queue.flush();

    await device.queue.flush();

    expect(device.server.requests).toHaveLength(1);
  });

  test('isolates the payload that fails a whole batch', async () => {
    const device = await openDevice();
    device.server.override('POST /attempts', (request) => {
      const isMalformed = request.body.attempts.some(({ id }) => id === 'malformed');
      if (isMalformed) throw new HttpError(400, 'invalid_request');
      return submitAttempts(request);
    });
    await device.enqueueAttempt(first);
    await device.enqueueAttempt(second, { id: 'malformed' });
    await device.enqueueAttempt(third);

    await device.queue.flush();

    expect(device.listUnsent().map(({ payload }) => payload.id)).toEqual(['malformed']);
  });
});

describe('snapshots', () => {
  const readProgress = ({ queue, client }) =>
    queue.readSnapshot(() => fetchProgress(client, 'UTC'));

  /** The count that a screen shows: the snapshot's, plus the requests that it does not reflect. */
  function countAttempts({ queue }, snapshot) {
    const missing = queue.getState().requests.filter((request) => !isInSnapshot(request, snapshot));
    return snapshot.data.attemptCount + missing.length;
  }

  test('counts an accepted attempt once, before and after the next fetch', async () => {
    const device = await openDevice();
    const earlier = await readProgress(device);
    await device.enqueueAttempt(first);
    await device.queue.flush();

    const later = await readProgress(device);

    expect([countAttempts(device, earlier), countAttempts(device, later)]).toEqual([1, 1]);
  });

  test('counts an attempt once after its response was lost', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    device.server.loseNextResponse('POST /attempts');
    await device.queue.flush();
    const restarted = await device.restart();

    expect(countAttempts(restarted, await readProgress(restarted))).toBe(1);
  });

  test('takes no snapshot while the outcome of a request is unknown', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    device.server.loseNextResponse('POST /attempts');

    await expect(readProgress(device)).rejects.toMatchObject({ code: 'network' });
  });

  test('counts an attempt once when it is made during a fetch', async () => {
    const device = await openDevice();
    let flush;

    const snapshot = await device.queue.readSnapshot(async () => {
      await device.enqueueAttempt(first);
      flush = device.queue.flush();
      await new Promise((resolve) => setTimeout(resolve));
      return fetchProgress(device.client, 'UTC');
    });
    await flush;

    expect(listStoredIds(device)).toHaveLength(1);
    expect(countAttempts(device, snapshot)).toBe(1);
  });

  async function saveProgress(device) {
    const snapshot = {
      ...(await readProgress(device)),
      queryKey: ['progress'],
      kindNames: [attemptRequest.name],
      fetchedAtMs: Date.now(),
    };
    await device.snapshots.save(snapshot);
    return snapshot;
  }

  test('keeps an accepted request across a restart while a stored snapshot lacks it', async () => {
    const device = await openDevice();
    const snapshot = await saveProgress(device);
    await device.enqueueAttempt(first);
    await device.queue.flush();

    expect(countAttempts(await device.restart(), snapshot)).toBe(1);
  });

  test('prunes an accepted request that every stored snapshot reflects', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    await saveProgress(device);

    expect((await device.restart()).queue.getState().requests).toEqual([]);
  });

  test('counts an attempt that is accepted after the log was pruned', async () => {
    const device = await openDevice();
    await device.enqueueAttempt(first);
    const snapshot = await saveProgress(device);
    const restarted = await (await device.restart()).restart();

    await restarted.enqueueAttempt(second);
    await restarted.queue.flush();

    expect(countAttempts(restarted, snapshot)).toBe(2);
  });
});
