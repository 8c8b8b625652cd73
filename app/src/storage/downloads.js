import { ApiError } from '@ashore/common/api/ApiError.js';
import { createObservable } from '../utils/createObservable.js';

/**
 * One user's offline files and the downloads in progress, which outlive the screen that started
 * them. The state maps a file name to `{uri}` (null when not stored) or to `{progress}`.
 */
export function createDownloads({ files, userId, baseUrl }) {
  const { getState, setState, subscribe } = createObservable({});
  const controllersByName = new Map();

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
  async function downloadFile(name, createLink) {
    if (controllersByName.has(name)) return null;
    const controller = new AbortController();
    const { signal } = controller;
    controllersByName.set(name, controller);
    setState({ [name]: { progress: 0 } });
    try {
      const { url } = await createLink();
      if (signal.aborted) return null;
      const onProgress = (fraction) => reportProgress(name, fraction);
      await files.download(userId, name, baseUrl + url, { onProgress, signal });
    } catch (error) {
      if (signal.aborted) return null;
      if (error instanceof ApiError) throw error;
      throw new ApiError({ code: 'download_failed', message: error.message });
    } finally {
      controllersByName.delete(name);
      await loadFile(name);
    }
    return getState()[name].uri;
  }

  async function removeFile(name) {
    await files.remove(userId, name);
    await loadFile(name);
  }

  return {
    getState,
    subscribe,
    loadFile,
    downloadFile,
    removeFile,
    cancelDownload: (name) => controllersByName.get(name)?.abort(),
    cancelAll: () => controllersByName.forEach((controller) => controller.abort()),
  };
}
