import { listFigureNames } from '../domain/questionFigures.js';
import { createMutex } from '../utils/createMutex.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { textListSchema } from './sharedSchemas.js';
import { cachePrefix } from './userStore.js';

const pendingKey = `${cachePrefix}figures/pending`;
const batchSize = 4;

/**
 * Downloads the figures of synced questions for offline use. The names are stored first, so a
 * download that fails, or that a kill interrupts, is tried again after the next sync.
 */
export function createFigurePrefetcher(store, figureStore) {
  const runUpdate = createMutex();
  const runDownload = createMutex();
  let isStopped = false;
  const readPendingNames = async () =>
    (await readLargeValue(store, pendingKey, textListSchema)) ?? [];

  function updatePendingNames(change) {
    return runUpdate(async () =>
      writeLargeValue(store, pendingKey, change(await readPendingNames())),
    );
  }

  async function downloadPending() {
    const names = await runUpdate(readPendingNames);
    const storedNames = new Set();
    for (let start = 0; start < names.length && !isStopped; start += batchSize) {
      const batch = names.slice(start, start + batchSize);
      await Promise.allSettled(
        batch.map((name) => figureStore.load(name).then(() => storedNames.add(name))),
      );
    }
    if (storedNames.size === 0 || isStopped) return;
    await updatePendingNames((pending) => pending.filter((name) => !storedNames.has(name)));
  }

  return {
    async addQuestions(questions) {
      const names = listFigureNames(questions);
      if (names.length === 0) return;
      await updatePendingNames((pending) => [...new Set([...pending, ...names])]);
    },

    /** Never rejects: a figure that is still missing is also downloaded when it is shown. */
    downloadPending: () =>
      runDownload(downloadPending).catch((error) => console.warn('Figure prefetch failed', error)),

    /** Starts no more downloads. The names stay pending for the user's next session. */
    stop() {
      isStopped = true;
    },
  };
}
