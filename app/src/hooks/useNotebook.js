import { fetchNotebook, notebookOverlay } from '../storage/notebookQuery';
import { useCachedQuery } from './useCachedQuery';

/**
 * The wrong-answer notebook, unsent changes included. `data` lists NotebookItems with their
 * `subject` and `retired`; `useBank().getQuestions` reads their questions. The counts are undefined
 * while there is no data.
 *
 * @param {{refetchOnMount?: boolean}} [options] A fetch downloads every question of the notebook,
 *   and each answer makes the snapshot stale, so a practice passes false.
 */
export function useNotebook({ refetchOnMount } = {}) {
  const query = useCachedQuery({
    queryKey: ['notebook'],
    fetchData: fetchNotebook,
    overlay: notebookOverlay,
    refetchOnMount,
  });
  return {
    ...query,
    toReviewCount: query.data?.filter((item) => !item.mastered).length,
    masteredCount: query.data?.filter((item) => item.mastered).length,
  };
}
