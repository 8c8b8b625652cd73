import { z } from 'zod';

import { createMutex } from '../utils/createMutex.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { textListSchema } from './sharedSchemas.js';
import { cachePrefix } from './userStore.js';

const indexKey = `${cachePrefix}snapshots`;
const getSnapshotKey = (name) => `${cachePrefix}snapshot/${name}`;

/**
 * A server response as it was last fetched.
 *
 * @typedef {object} Snapshot
 * @property {unknown[]} queryKey
 * @property {unknown} data
 * @property {string[]} kindNames The kinds of queued request that change this data.
 * @property {number} acknowledgementIndex The last accepted request that `data` reflects.
 * @property {number} fetchedAtMs
 */
const snapshotSchema = z.object({
  queryKey: z.array(z.unknown()),
  kindNames: textListSchema,
  acknowledgementIndex: z.int(),
  fetchedAtMs: z.number(),
});

/** Reads the stored snapshots, skipping corrupt ones, and returns them with a `save` function. */
export async function openSnapshotStore(store) {
  const runExclusive = createMutex();
  const names = new Set(await store.getList(indexKey, z.string()));
  const values = await Promise.all(
    [...names].map((name) => readLargeValue(store, getSnapshotKey(name), snapshotSchema)),
  );

  return {
    /** @type {Snapshot[]} */
    initialSnapshots: values.filter(Boolean),

    /** Never rejects: a snapshot that cannot be stored is still shown, and is fetched again. */
    save: (snapshot) =>
      runExclusive(async () => {
        const name = JSON.stringify(snapshot.queryKey);
        await writeLargeValue(store, getSnapshotKey(name), snapshot);
        if (!names.has(name)) await store.set(indexKey, [...names, name]);
        names.add(name);
      }).catch((error) => console.warn('Snapshot not stored', snapshot.queryKey, error)),
  };
}
