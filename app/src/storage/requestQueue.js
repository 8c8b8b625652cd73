import { createMutex } from '../utils/createMutex.js';
import { createObservable } from '../utils/createObservable.js';
import { deliverBatch, selectBatch } from './requestDelivery.js';
import { openRequestLog } from './requestLog.js';

export const isUnsent = (request) => request.acknowledgementIndex === undefined;
export const isRefused = (request) => request.refusalCode !== undefined;

/**
 * Whether the server had applied `request` when it produced `snapshot`.
 *
 * @param {{acknowledgementIndex: number} | undefined} snapshot
 */
export function isInSnapshot(request, snapshot) {
  return (
    !isUnsent(request) && request.acknowledgementIndex <= (snapshot?.acknowledgementIndex ?? 0)
  );
}

/**
 * Opens one user's persistent queue of idempotent requests. It sends only when `flush` or
 * `readSnapshot` is called; syncScheduler.js decides when. An accepted request stays in the log,
 * with an `acknowledgementIndex`, so that older snapshots can still be overlaid with it.
 *
 * @param {object} options
 * @param {import('./requestKinds.js').RequestKind[]} options.kinds
 * @param {number} [options.lastAcknowledgementIndex] The highest index in any stored snapshot.
 */
export async function openRequestQueue({ store, client, kinds, lastAcknowledgementIndex = 0 }) {
  const kindsByName = new Map(kinds.map((kind) => [kind.name, kind]));
  const state = createObservable({ requests: [], isFlushing: false, pauseError: null });
  const log = await openRequestLog(store, kindsByName, (requests) => state.setState({ requests }));
  state.setState({ requests: log.getRequests() });

  const runExclusive = createMutex();
  const activeReads = new Set();
  /** Refused requests that are not sent again before the next `flush({retryRefused: true})`. */
  const deferredSequences = new Set();
  let acknowledgementIndex = log
    .getRequests()
    .reduce(
      (max, request) => Math.max(max, request.acknowledgementIndex ?? 0),
      lastAcknowledgementIndex,
    );
  let isClosed = false;

  function selectNextBatch() {
    if (isClosed) return [];
    return selectBatch(log.getRequests().filter(isUnsent), kindsByName, (request) =>
      deferredSequences.has(request.sequence),
    );
  }

  async function sendBatch(batch) {
    await Promise.allSettled(activeReads);
    const payloads = batch.map((request) => request.payload);
    const refusalCodes = await deliverBatch(client, kindsByName.get(batch[0].kind), payloads);
    const judgedRequests = batch.map(({ sequence, kind, payload }, index) =>
      refusalCodes[index]
        ? { sequence, kind, payload, refusalCode: refusalCodes[index] }
        : { sequence, kind, payload, acknowledgementIndex: ++acknowledgementIndex },
    );
    judgedRequests.filter(isUnsent).forEach((request) => deferredSequences.add(request.sequence));
    try {
      await log.replace(judgedRequests);
    } catch {
      // Storage is full with nothing left to evict. Removal needs no space, so the queue drains.
      await log.remove(judgedRequests.filter((request) => !isUnsent(request)));
    }
  }

  /** Resolves to the error that paused the queue, or null when nothing is left to send. */
  async function sendAllBatches() {
    let pauseError = null;
    try {
      for (let batch = selectNextBatch(); batch.length > 0; batch = selectNextBatch()) {
        state.setState({ isFlushing: true });
        await sendBatch(batch);
      }
    } catch (error) {
      pauseError = error;
    }
    if (state.getState().isFlushing) state.setState({ isFlushing: false, pauseError });
    return pauseError;
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,

    /**
     * Resolves once the request is stored, and rejects if it could not be.
     *
     * @param {import('./requestKinds.js').RequestKind} kind
     * @param {{id: string, at: string}} payload
     */
    async enqueue(kind, payload) {
      if (!kindsByName.has(kind.name)) {
        throw new Error(`Request kind "${kind.name}" is not listed in requestKinds`);
      }
      await log.append(kind.name, payload).catch((cause) => {
        const error = new Error(`Request not stored: ${cause.message}`, { cause });
        throw Object.assign(error, { code: 'storage_write_failed' });
      });
    },

    /** Sends unsent requests in order. Never rejects: a failure becomes `state.pauseError`. */
    flush: ({ retryRefused = false } = {}) =>
      runExclusive(async () => {
        if (retryRefused) deferredSequences.clear();
        await sendAllBatches();
      }),

    /**
     * Calls `fetchData` while the outcome of every request is known: after a complete flush, and
     * with later sends waiting. Its data therefore reflects exactly the requests up to the
     * returned `acknowledgementIndex`. Rejects while the queue is paused, because the server may
     * have applied a request whose response was lost.
     */
    async readSnapshot(fetchData) {
      const started = await runExclusive(async () => {
        const pauseError = await sendAllBatches();
        if (pauseError) throw pauseError;
        const read = fetchData();
        activeReads.add(read);
        return { read, acknowledgementIndex };
      });
      try {
        return { data: await started.read, acknowledgementIndex: started.acknowledgementIndex };
      } finally {
        activeReads.delete(started.read);
      }
    },

    /** Removes the refused requests, then sends the requests that they held back. */
    discardRefused: () =>
      runExclusive(async () => {
        await log.remove(log.getRequests().filter(isRefused));
        await sendAllBatches();
      }),

    /** Removes the accepted requests for which `isNeeded` is false. */
    pruneAcknowledged: (isNeeded) =>
      log.remove(log.getRequests().filter((request) => !isUnsent(request) && !isNeeded(request))),

    /** Stops sending, and resolves when the batch in flight has settled. Loses no request. */
    close() {
      isClosed = true;
      return runExclusive(() => {});
    },
  };
}
