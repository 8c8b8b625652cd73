import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { useUserData } from '../context/UserDataContext';

/**
 * Returns `enqueue(kind, fields)`, which resolves once the request is stored and rejects if it
 * could not be. `kind` is listed in storage/requestKinds.js. The payload is `fields` plus a new
 * `id` and the server time `at`, unless `fields` has its own.
 */
export function useEnqueue() {
  const { queue, clock } = useUserData();
  return useCallback(
    (kind, fields) =>
      queue.enqueue(kind, {
        ...fields,
        id: fields.id ?? randomUUID(),
        at: fields.at ?? clock.createTimestamp(),
      }),
    [queue, clock],
  );
}
