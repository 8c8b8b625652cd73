import { z } from 'zod';

import { cachePrefix } from './userStore.js';

/** Increment when the shape of a cached value changes. Only cached values are discarded. */
const cacheFormatVersion = 2;
const cacheFormatVersionKey = 'cacheFormatVersion';
const formatVersionKey = 'formatVersion';

/** Version 1 stored a bare array, in which a corrupt `[]` could not be told from an empty queue. */
async function wrapQueueIndex(store) {
  const sequences = await store.get('queue/index', z.array(z.int()).min(1));
  if (sequences) await store.set('queue/index', { sequences });
}

/**
 * The first converts format version 1 to 2, and so on. Each must be idempotent: it runs again
 * after a kill, and after the version itself is found corrupt.
 */
const migrations = [wrapQueueIndex];

/** Converts the values outside the cache to the current format. A store without a version is at 1. */
export async function migrateStore(store) {
  let version = (await store.get(formatVersionKey, z.int().positive())) ?? 1;
  for (const migrate of migrations.slice(version - 1)) {
    await migrate(store);
    version += 1;
    await store.set(formatVersionKey, version);
  }
}

export async function discardCache(store) {
  await store.removeMany(await store.listKeys(cachePrefix));
}

/** Discards the cached values that a different version of the app wrote. */
export async function discardIncompatibleCache(store) {
  if ((await store.get(cacheFormatVersionKey)) === cacheFormatVersion) return;
  await discardCache(store);
  await store.set(cacheFormatVersionKey, cacheFormatVersion);
}
