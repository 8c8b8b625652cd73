import { ApiError } from '@ashore/common/api/ApiError.js';

/**
 * Selects the next requests to send together: consecutive, of one kind, and for distinct entities,
 * so that a refusal can hold back the entity's next request.
 *
 * @param {import('./requestLog.js').QueuedRequest[]} unsentRequests
 * @param {Map<string, import('./requestKinds.js').RequestKind>} kindsByName
 * @param {(request) => boolean} isDeferred Whether a request waits for a later flush.
 */
export function selectBatch(unsentRequests, kindsByName, isDeferred) {
  const blockedEntityKeys = new Set();
  const batchEntityKeys = new Set();
  const batch = [];
  for (const request of unsentRequests) {
    const kind = kindsByName.get(request.kind);
    // A kind from a newer version of the app stays queued until that version runs again.
    if (!kind) continue;
    const entityKey = kind.getEntityKey(request.payload);
    if (batchEntityKeys.has(entityKey)) break;
    if (isDeferred(request)) blockedEntityKeys.add(entityKey);
    if (blockedEntityKeys.has(entityKey)) continue;
    if (batch.length > 0 && request.kind !== batch[0].kind) break;
    batch.push(request);
    batchEntityKeys.add(entityKey);
    if (batch.length === (kind.maxBatchSize ?? 1)) break;
  }
  return batch;
}

async function sendPayloads(client, kind, payloads) {
  if (!kind.sendBatch) {
    await kind.send(client, payloads[0]);
    return [undefined];
  }
  const results = await kind.sendBatch(client, payloads);
  return payloads.map((payload) => {
    const result = results.find(({ id }) => id === payload.id);
    if (!result) throw new Error(`Batch response has no result for id ${payload.id}`);
    return result.status === 'accepted' ? undefined : (result.code ?? 'refused');
  });
}

/**
 * Resolves to one refusal code per payload, undefined where the server accepted it. Rejects when
 * the outcome is unknown or the failure is transient.
 */
export async function deliverBatch(client, kind, payloads) {
  try {
    return await sendPayloads(client, kind, payloads);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTransient) throw error;
    if (payloads.length === 1) return [error.code];
    // One malformed payload fails the whole HTTP request: bisect to isolate it.
    const middleIndex = Math.ceil(payloads.length / 2);
    return [
      ...(await deliverBatch(client, kind, payloads.slice(0, middleIndex))),
      ...(await deliverBatch(client, kind, payloads.slice(middleIndex))),
    ];
  }
}
