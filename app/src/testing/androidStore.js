import { Buffer } from 'node:buffer';

const maxValueBytes = 2 * 1024 * 1024;
const defaultCapacityBytes = 6 * 1024 * 1024;

const measureEntry = (key, value) => (value ? Buffer.byteLength(key + value) : 0);

/**
 * AsyncStorage's interface over a Map, with the limits that Android sets: a value over 2 MB can be
 * written but not read, and a write beyond `capacityBytes` fails as a whole, with an array of
 * errors. `values`, `readKeys`, `scanCount`, `usedBytes` and `capacityBytes` are open to tests.
 */
export function createAndroidStore({ capacityBytes = defaultCapacityBytes } = {}) {
  const values = new Map();
  const store = {
    values,
    capacityBytes,
    usedBytes: 0,
    readKeys: [],
    scanCount: 0,

    async multiGet(keys) {
      return keys.map((key) => {
        store.readKeys.push(key);
        if (measureEntry(key, values.get(key)) > maxValueBytes) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return [key, values.get(key) ?? null];
      });
    },

    async multiSet(pairs) {
      const addedBytes = pairs.reduce(
        (sum, [key, value]) => sum + measureEntry(key, value) - measureEntry(key, values.get(key)),
        0,
      );
      if (store.usedBytes + addedBytes > store.capacityBytes) {
        throw [new Error('database or disk is full (code 13 SQLITE_FULL)')];
      }
      store.usedBytes += addedBytes;
      pairs.forEach(([key, value]) => values.set(key, value));
    },

    async multiRemove(keys) {
      for (const key of keys) {
        store.usedBytes -= measureEntry(key, values.get(key));
        values.delete(key);
      }
    },

    getItem: async (key) => (await store.multiGet([key]))[0][1],
    setItem: (key, value) => store.multiSet([[key, value]]),
    removeItem: (key) => store.multiRemove([key]),

    async getAllKeys() {
      store.scanCount += 1;
      return [...values.keys()];
    },

    /** Replaces the value of each key that contains `keyFragment` with text that is not JSON. */
    corrupt(keyFragment) {
      const keys = [...values.keys()].filter((key) => key.includes(keyFragment));
      if (keys.length === 0) throw new Error(`No key contains "${keyFragment}"`);
      keys.forEach((key) => values.set(key, '{"truncated'));
    },
  };
  return store;
}
