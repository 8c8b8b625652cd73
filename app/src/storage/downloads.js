import { ApiError } from '@ashore/common/api/ApiError.js';
import { createObservable } from '../utils/createObservable.js';
import { createDownloadIndex } from './downloadIndex.js';

/**
 * @typedef {object} DownloadItem
 * @property {string} name The file's name in the `files` service.
 * @property {string} courseId
 * @property {number} [byteCount] Taken from the link where it is not known before.
 * @property {object} [material] The Material, for a handout.
 * @property {{id, courseId, title, replaySeconds}} [session] For a replay.
 */

/**
 * One user's offline files and the downloads in progress, which outlive the screen that started
 * them. The state maps a file name to `{uri}` (null when not stored) or to `{progress}`.
 * `index` lists their items.
 */
export function createDownloads({ files, store, userId, baseUrl }) {
  const { getState, setState, subscribe } = createObservable({});
  const controllersByName = new Map();
  const index = createDownloadIndex(store);

  /** Reads whether `name` is stored into the state, and resolves to its local URI or null. */
  async function loadFile(name) {
    const uri = await files.findUri(userId, name);
    if (!controllersByName.has(name)) setState({ [name]: { uri } });
    return uri;
  }

  function reportProgress(name, fraction) {
    const progress = Math.floor(fraction * 100) / 100;
    if (controllersByName.has(name) && progress > getState()[name].progress) {
      setState({ [name]: { progress } });
    }
  }

  /**
   * Downloads the link that `createLink()` resolves to. Resolves to the local URI, or to null if
   * the download was cancelled or is already running. Rejects with an ApiError.
   */
  async function downloadFile(item, createLink) {
    const { name } = item;
    if (controllersByName.has(name)) return null;
    const controller = new AbortController();
    const { signal } = controller;
    controllersByName.set(name, controller);
    setState({ [name]: { progress: 0 } });
    try {
      const { url, byteCount = item.byteCount } = await createLink();
      if (signal.aborted) return null;
      await index.addItem({ ...item, byteCount });
      const onProgress = (fraction) => reportProgress(name, fraction);
      await files.download(userId, name, baseUrl + url, { onProgress, signal });
    } catch (error) {
      // If this write fails too, `removeUnfinished` removes the item at the next launch.
      await index.removeItem(name).catch(() => {});
      if (signal.aborted) return null;
      if (error instanceof ApiError) throw error;
      throw new ApiError({ code: 'download_failed', message: error.message });
    } finally {
      controllersByName.delete(name);
      await loadFile(name);
    }
    return getState()[name].uri;
  }

  const cancelDownload = (name) => controllersByName.get(name)?.abort();

  async function removeFile(name) {
    cancelDownload(name);
    await files.remove(userId, name);
    await index.removeItem(name);
    await loadFile(name);
  }

  /** Removes what is left of the downloads that were running when the app was killed. */
  async function removeUnfinished() {
    await index.loaded;
    for (const { name } of index.getState().items) {
      if (!(await loadFile(name)) && !controllersByName.has(name)) await removeFile(name);
    }
  }

  return {
    getState,
    subscribe,
    index,
    loadFile,
    downloadFile,
    removeFile,
    removeUnfinished,
    cancelDownload,
    cancelAll: () => controllersByName.forEach((controller) => controller.abort()),
  };
}
