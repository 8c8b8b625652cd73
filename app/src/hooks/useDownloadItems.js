import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/**
 * The stored and downloading `items`, undefined until storage is read, and their `courseIds`.
 *
 * @returns {{items?: import('../storage/downloads').DownloadItem[], courseIds: string[]}}
 */
export function useDownloadItems() {
  const { items } = useObservable(useUserData().downloads.index);
  return { items, courseIds: [...new Set(items?.map((item) => item.courseId))] };
}
