import { useEffect } from 'react';
import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/**
 * One offline file. `uri` is set once it is stored, and `progress` (0 to 1) while it downloads.
 * `download(createLink)` takes `(client) => Promise<MediaLink>`; see storage/downloads.js.
 */
export function useOfflineFile(name) {
  const { downloads, client } = useUserData();
  const file = useObservable(downloads, (state) => state[name]);

  useEffect(() => {
    downloads.loadFile(name);
  }, [downloads, name]);

  return {
    uri: file?.uri,
    progress: file?.progress,
    isDownloading: file?.progress !== undefined,
    download: (createLink) => downloads.downloadFile(name, () => createLink(client)),
    cancel: () => downloads.cancelDownload(name),
    remove: () => downloads.removeFile(name),
  };
}
