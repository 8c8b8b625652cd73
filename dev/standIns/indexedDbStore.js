import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface over IndexedDB, because localStorage's 5 MB cannot hold a bank. */
export const indexedDbStore = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
  getAllKeys: () => keys(),
};
