import axios from 'axios';
import { del, delMany, get, keys, set } from 'idb-keyval';

const getKey = (userId, name) => `downloads/${userId}/${name}`;

/** Stands in for the phone's offline files with blobs in IndexedDB. Opening one saves it. */
export const files = {
  async findUri(userId, name) {
    const blob = await get(getKey(userId, name));
    return blob ? URL.createObjectURL(blob) : null;
  },

  async download(userId, name, url, { onProgress, signal }) {
    const { data } = await axios.get(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    await set(getKey(userId, name), data);
  },

  async open(uri, { title }) {
    Object.assign(document.createElement('a'), { href: uri, download: title }).click();
  },

  remove: (userId, name) => del(getKey(userId, name)),

  async removeAll(userId) {
    await delMany((await keys()).filter((key) => key.startsWith(getKey(userId, ''))));
  },
};
