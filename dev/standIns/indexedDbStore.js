import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** Reports an exceeded quota as a phone reports full storage. */
function throwAsPhoneError(error) {
  throw error?.name === 'QuotaExceededError' ? new Error('database or disk is full') : error;
}

/** AsyncStorage's interface over IndexedDB, because localStorage's 5 MB cannot hold a bank. */
export const indexedDbStore = {
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries).catch(throwAsPhoneError),
  multiRemove: (removedKeys) => delMany(removedKeys),
  getAllKeys: () => keys(),
};
