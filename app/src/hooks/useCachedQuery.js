import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { useUserData } from '../context/UserDataContext';
import { isInSnapshot } from '../storage/requestQueue';

/**
 * How queued requests change a query's data before a fetch reflects them. Define it at module
 * level, so that its identity is stable.
 *
 * @typedef {object} Overlay
 * @property {import('../storage/requestKinds').RequestKind[]} kinds
 * @property {(data, requests: {kind: string, payload: object}[]) => unknown} apply Pure. Receives
 *   exactly the requests that `data` does not reflect, oldest first; `kind` is a kind's name.
 * @property {unknown} [emptyData] What `apply` starts from when no fetch has ever succeeded.
 */

const getKindNames = (overlay) => overlay?.kinds.map((kind) => kind.name) ?? [];

/** Leaves out the time of the fetch, so that a fetch that changes nothing renders nothing. */
const selectContent = ({ data, acknowledgementIndex }) => ({ data, acknowledgementIndex });

/** Calls `fetchData` and wraps its data as the Snapshot that useCachedQuery caches. */
export async function fetchSnapshot(userData, { queryKey, overlay }, fetchData) {
  const readData = () => fetchData(userData.client, userData);
  const result = overlay
    ? await userData.queue.readSnapshot(readData)
    : { data: await readData(), acknowledgementIndex: 0 };
  return { ...result, queryKey, kindNames: getKindNames(overlay), fetchedAtMs: Date.now() };
}

function listMissingRequests(overlay, snapshot, requests) {
  const kindNames = getKindNames(overlay);
  return requests.filter(
    (request) => kindNames.includes(request.kind) && !isInSnapshot(request, snapshot),
  );
}

function areSameRequests(first, second) {
  const isSameAt = (request, index) => request.sequence === second[index].sequence;
  return first.length === second.length && first.every(isSameAt);
}

/** The data of `snapshot` with the `requests` that it lacks, or undefined while there is none. */
export function applyOverlay(overlay, snapshot, requests, hasFailed) {
  const missingRequests = listMissingRequests(overlay, snapshot, requests);
  if (missingRequests.length === 0) return snapshot?.data;
  if (snapshot) return overlay.apply(snapshot.data, missingRequests);
  const canStartEmpty = hasFailed && overlay.emptyData !== undefined;
  return canStartEmpty ? overlay.apply(overlay.emptyData, missingRequests) : undefined;
}

/**
 * Server data that is stored per user, shown at once on launch, and fetched again when stale, on
 * foreground and on reconnect. `isLoading` and `isError` are true only while there is no data.
 *
 * @param {object} options
 * @param {unknown[]} options.queryKey
 * @param {(client) => Promise<unknown>} options.fetchData Resolves to JSON; null is valid data.
 * @param {Overlay} [options.overlay]
 * @param {boolean} [options.enabled]
 * @param {boolean} [options.refetchOnMount] False leaves stale data to the other users of the query.
 */
export function useCachedQuery({
  queryKey,
  fetchData,
  overlay,
  enabled = true,
  refetchOnMount = true,
}) {
  const userData = useUserData();
  const { queue, queryClient } = userData;
  const query = useQuery({
    queryKey,
    queryFn: () => fetchSnapshot(userData, { queryKey, overlay }, fetchData),
    select: selectContent,
    enabled,
    refetchOnMount,
  });
  const snapshot = query.data;
  // Covered screens stay mounted, so a request of another kind or an acknowledgement renders none.
  const requests = useSyncExternalStoreWithSelector(
    queue.subscribe,
    queue.getState,
    undefined,
    (state) => listMissingRequests(overlay, snapshot, state.requests),
    areSameRequests,
  );
  // `query.error` clears during each retry, which would alternate the error and the skeleton.
  const hasFailed = query.errorUpdateCount > 0;
  const [lastError, setLastError] = useState(null);
  if (query.error && query.error !== lastError) setLastError(query.error);
  const data = useMemo(
    () => applyOverlay(overlay, snapshot, requests, hasFailed),
    [overlay, snapshot, requests, hasFailed],
  );

  /** Calls `sendRequest(client)`, such as a PUT, and caches its result as this query's data. */
  async function replaceData(sendRequest) {
    const nextSnapshot = await fetchSnapshot(userData, { queryKey, overlay }, sendRequest);
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, nextSnapshot);
    return nextSnapshot.data;
  }

  const isError = data === undefined && hasFailed;
  return {
    data,
    isLoading: enabled && data === undefined && !hasFailed,
    isError,
    error: isError ? (query.error ?? lastError) : query.error,
    refetch: query.refetch,
    replaceData,
  };
}
