import { createObservable } from '../utils/createObservable.js';
import { createUserQueryClient } from './queryClient.js';
import { startSyncScheduler } from './syncScheduler.js';

/**
 * Keeps opened user data in step with the server until `stop` is called: it flushes the queue now,
 * and refreshes everything on reconnect and on `refresh`.
 */
export function startSyncSession(userData, connectivity) {
  const { queue, bankSync, figures } = userData;
  const { queryClient, start } = createUserQueryClient(userData);
  const stopQueryClient = start();
  const scheduler = startSyncScheduler(queue);
  const syncState = createObservable({ isOnline: true, refreshCount: 0 });

  /** Sends unsent requests, then fetches every query that a screen shows. Never rejects. */
  async function refresh() {
    syncState.setState({ refreshCount: syncState.getState().refreshCount + 1 });
    await Promise.all([scheduler.flushNow(), queryClient.invalidateQueries()]);
  }

  const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline === syncState.getState().isOnline) return;
    syncState.setState({ isOnline });
    if (isOnline) refresh();
  });
  scheduler.flushNow();

  function stop() {
    unsubscribeConnectivity();
    scheduler.stop();
    stopQueryClient();
    bankSync.stop();
    figures.stop();
    queue.close();
  }

  return { queryClient, syncState, refresh, stop };
}
