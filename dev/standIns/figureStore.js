import { get, set } from 'idb-keyval';

/** Stands in for the phone's figure files with blobs in IndexedDB. */
export function createFigureStore(baseUrl) {
  async function downloadFigure(name) {
    const response = await fetch(`${baseUrl}/figures/${name}`);
    if (!response.ok) throw new Error(`Figure ${name} returned status ${response.status}`);
    const blob = await response.blob();
    await set(`figure/${name}`, blob);
    return blob;
  }

  return {
    async load(name) {
      return URL.createObjectURL((await get(`figure/${name}`)) ?? (await downloadFigure(name)));
    },
  };
}
