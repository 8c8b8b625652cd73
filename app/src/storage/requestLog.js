import { z } from 'zod';

import { createMutex } from '../utils/createMutex.js';
import { matchSchema } from './storedValue.js';

const indexKey = 'queue/index';
const requestPrefix = 'queue/request/';

/**
 * @typedef {object} QueuedRequest
 * @property {number} sequence Order of creation on this device.
 * @property {string} kind The name of its RequestKind.
 * @property {{id: string, at: string}} payload
 * @property {number} [acknowledgementIndex] Order of acceptance by the server; absent while unsent.
 * @property {string} [refusalCode] The server's error code when it last refused the request.
 */

const getRequestKey = (sequence) => requestPrefix + sequence;

const indexSchema = z.object({ sequences: z.array(z.int()) });
const requestSchema = z.object({
  sequence: z.int(),
  kind: z.string(),
  payload: z.object({ id: z.string() }),
  acknowledgementIndex: z.int().optional(),
});

function hasValidPayload({ kind, payload }, kindsByName) {
  const payloadSchema = kindsByName.get(kind)?.payloadSchema;
  return !payloadSchema || matchSchema(payload, payloadSchema);
}

async function readRequests(store, kindsByName) {
  // The index only saves a scan of all keys, so losing it loses no request.
  const index = await store.get(indexKey, indexSchema);
  const keys = index?.sequences.map(getRequestKey) ?? (await store.listKeys(requestPrefix));
  const requests = (await store.getMany(keys, requestSchema))
    .filter((request) => request && hasValidPayload(request, kindsByName))
    .sort((first, second) => first.sequence - second.sequence);
  if (!index) {
    await store
      .setMany([createIndexEntry(requests)])
      .catch((error) => console.warn('Queue index not stored', error));
  }
  return requests;
}

function createIndexEntry(requests) {
  return [indexKey, { sequences: requests.map((request) => request.sequence) }];
}

/**
 * The stored form of the queue: one value per request and an index. A change becomes visible, and
 * `onChange` is called, only after it is stored.
 */
export async function openRequestLog(store, kindsByName, onChange) {
  const runExclusive = createMutex();
  let requests = await readRequests(store, kindsByName);
  let lastSequence = requests.at(-1)?.sequence ?? 0;

  function publishRequests(nextRequests) {
    requests = nextRequests;
    onChange(requests);
  }

  return {
    /** @returns {QueuedRequest[]} */
    getRequests: () => requests,

    /** Does nothing when a request with the same payload id is in the log. */
    append: (kind, payload) =>
      runExclusive(async () => {
        if (requests.some((request) => request.payload.id === payload.id)) return;
        const request = { sequence: ++lastSequence, kind, payload };
        const nextRequests = [...requests, request];
        await store.setMany([
          [getRequestKey(request.sequence), request],
          createIndexEntry(nextRequests),
        ]);
        publishRequests(nextRequests);
      }),

    replace: (changedRequests) =>
      runExclusive(async () => {
        await store.setMany(
          changedRequests.map((request) => [getRequestKey(request.sequence), request]),
        );
        const bySequence = new Map(changedRequests.map((request) => [request.sequence, request]));
        publishRequests(requests.map((request) => bySequence.get(request.sequence) ?? request));
      }),

    remove: (removedRequests) =>
      runExclusive(async () => {
        if (removedRequests.length === 0) return;
        const sequences = new Set(removedRequests.map((request) => request.sequence));
        await store.removeMany([...sequences].map(getRequestKey));
        publishRequests(requests.filter((request) => !sequences.has(request.sequence)));
        await store.setMany([createIndexEntry(requests)]);
      }),
  };
}
