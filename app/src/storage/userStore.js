import { z } from 'zod';

import { createMutex } from '../utils/createMutex.js';
import { matchSchema, parseStoredValue } from './storedValue.js';

/** Keys with this prefix hold data that the server can send again. */
export const cachePrefix = 'cache/';

// AsyncStorage passes on only the native error's text: SQLite's on Android, and on iOS that of
// NSFileWriteOutOfSpaceError (640) or ENOSPC.
const storageFullPattern = /disk is full|NSCocoaErrorDomain Code=640|No space left on device/;

export const isStorageFullError = (error) => storageFullPattern.test(error.message);

/** AsyncStorage's multiSet rejects with an array of errors. */
function throwFirstError(errors) {
  throw [errors].flat()[0];
}

/**
 * JSON values in one user's namespace. A read takes the value's zod schema, and a missing or
 * corrupt value reads as undefined. Writes are applied in call order.
 *
 * @param keyValueStore Has the interface of AsyncStorage.
 * @param {string} userId
 */
export function createUserStore(keyValueStore, userId) {
  const namespace = `user/${userId}/`;
  const runExclusive = createMutex();
  let isClosed = false;

  async function runWrite(write) {
    if (isClosed) throw new Error(`The store of user ${userId} is closed`);
    await runExclusive(write);
  }

  async function getMany(keys, schema) {
    if (keys.length === 0) return [];
    const pairs = await keyValueStore.multiGet(keys.map((key) => namespace + key));
    const textByKey = new Map(pairs);
    return keys.map((key) => parseStoredValue(textByKey.get(namespace + key), schema));
  }

  /** @param {[string, unknown][]} entries */
  function setMany(entries) {
    const pairs = entries.map(([key, value]) => [namespace + key, JSON.stringify(value)]);
    return runWrite(async () => {
      if (pairs.length > 0) await keyValueStore.multiSet(pairs).catch(throwFirstError);
    });
  }

  function removeMany(keys) {
    return runWrite(async () => {
      if (keys.length > 0) await keyValueStore.multiRemove(keys.map((key) => namespace + key));
    });
  }

  /** Scans every key on the device, so it is kept off the launch path. */
  async function listKeys(prefix) {
    const allKeys = await keyValueStore.getAllKeys();
    return allKeys
      .filter((key) => key.startsWith(namespace + prefix))
      .map((key) => key.slice(namespace.length));
  }

  return {
    getMany,
    setMany,
    removeMany,
    listKeys,
    get: async (key, schema) => (await getMany([key], schema))[0],
    /** Reads an array without the items that fail `itemSchema`. Resolves to [] if there is none. */
    async getList(key, itemSchema) {
      const [items = []] = await getMany([key], z.array(z.unknown()));
      return items.filter((item) => matchSchema(item, itemSchema));
    },
    set: (key, value) => setMany([[key, value]]),
    remove: (key) => removeMany([key]),
    /** Rejects later writes, and resolves when earlier ones have settled. */
    close() {
      isClosed = true;
      return runExclusive(() => {});
    },
  };
}

/**
 * Returns a view of `store` that calls `evict()` and retries a write while storage is full, until
 * `evict` resolves to false.
 */
export function withEviction(store, evict) {
  async function setMany(entries) {
    for (;;) {
      try {
        return await store.setMany(entries);
      } catch (error) {
        if (!isStorageFullError(error) || !(await evict())) throw error;
      }
    }
  }
  return { ...store, setMany, set: (key, value) => setMany([[key, value]]) };
}
