import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/ui';
import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';
import { useRefreshCourses } from './useRefreshCourses';

/**
 * One offline file. `uri` is set once it is stored, and `progress` (0 to 1) while it downloads.
 * `save()` resolves to the URI or to null; failures show a toast.
 *
 * @param {import('../storage/downloads').DownloadItem} item
 * @param {(client) => Promise<{url: string, byteCount?: number}>} createLink
 */
export function useOfflineFile(item, createLink) {
  const { t } = useTranslation('courses');
  const { downloads, client } = useUserData();
  const refreshCourses = useRefreshCourses();
  const { name } = item;
  const file = useObservable(downloads, (state) => state[name]);

  useEffect(() => {
    downloads.loadFile(name);
  }, [downloads, name]);

  async function save() {
    try {
      return await downloads.downloadFile(item, () => createLink(client));
    } catch (error) {
      showErrorToast(error, error.isTransient ? save : undefined);
      // A refusal means that the file or the ownership is gone.
      if (!error.isTransient) refreshCourses();
      return null;
    }
  }

  function remove() {
    return downloads
      .removeFile(name)
      .then(() => showToast({ message: t('material.removed') }), showErrorToast);
  }

  return {
    uri: file?.uri,
    progress: file?.progress,
    isDownloading: file?.progress !== undefined,
    save,
    remove,
    cancel: () => downloads.cancelDownload(name),
  };
}
