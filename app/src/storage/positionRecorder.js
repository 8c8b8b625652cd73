import { z } from 'zod';

import { playbackPositionRequest } from './requestKinds.js';
import { isUnsent } from './requestQueue.js';
import { timestampSchema } from './sharedSchemas.js';

const storeIntervalMs = 5_000;
const sendIntervalMs = 60_000;

const positionSchema = z.object({ seconds: z.number(), at: timestampSchema });
const getPositionKey = (sessionId) => `playbackPosition/${sessionId}`;
const logFailure = (error) => console.warn('Playback position not stored', error);

/** Resolves to the `{seconds, at}` that this device last stored for a replay, or to undefined. */
export function readStoredPosition(store, sessionId) {
  return store.get(getPositionKey(sessionId), positionSchema);
}

/**
 * Keeps a replay's position on the device, often, and on the server, seldom. While a position is
 * waiting in the queue, playback alone adds no other.
 */
export function createPositionRecorder({ store, queue, clock, sessionId, createId }) {
  let unsentPosition = null;
  let storedAtMs = Date.now();
  let sentAtMs = Date.now();

  function hasQueuedPosition() {
    return queue
      .getState()
      .requests.filter((request) => request.kind === playbackPositionRequest.name)
      .some((request) => isUnsent(request) && request.payload.sessionId === sessionId);
  }

  function storePosition() {
    storedAtMs = Date.now();
    store.set(getPositionKey(sessionId), unsentPosition).catch(logFailure);
  }

  /** Stores and enqueues the position, unless it is unchanged since the last call. */
  async function flush() {
    if (!unsentPosition) return;
    const payload = { ...unsentPosition, sessionId, id: createId() };
    storePosition();
    unsentPosition = null;
    sentAtMs = Date.now();
    await queue.enqueue(playbackPositionRequest, payload).catch(logFailure);
  }

  function record(seconds) {
    unsentPosition = { seconds: Math.floor(seconds), at: clock.createTimestamp() };
    if (Date.now() - sentAtMs >= sendIntervalMs && !hasQueuedPosition()) flush();
    else if (Date.now() - storedAtMs >= storeIntervalMs) storePosition();
  }

  return { record, flush };
}
