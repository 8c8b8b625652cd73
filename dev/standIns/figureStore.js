import { delMany, get, keys, set } from 'idb-keyval';

const keyPrefix = 'figure/';

/** Stands in for the phone's figure files with blobs in IndexedDB. */
export function createFigureStore(baseUrl) {
  async function downloadFigure(name) {
    const response = await fetch(`${baseUrl}/figures/${name}`);
    if (!response.ok) throw new Error(`Figure ${name} returned status ${response.status}`);
    const blob = await response.blob();
    await set(keyPrefix + name, blob);
    return blob;
  }

  return {
    async load(name) {
      return URL.createObjectURL((await get(keyPrefix + name)) ?? (await downloadFigure(name)));
    },

    async removeAll() {
      await delMany((await keys()).filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
