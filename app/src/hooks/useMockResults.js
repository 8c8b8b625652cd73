import { fetchMockResults } from '../api/examApi';
import { useUserData } from '../context/UserDataContext';
import { listOpenExams } from '../domain/exam';
import { resultListOverlay } from '../storage/examRequests';
import { useCachedQuery } from './useCachedQuery';
import { useObservable } from './useObservable';

export const mockResultsKey = ['mockResults'];

/** The summaries of the student's `results`, oldest first, and the `openExams` to resume. */
export function useMockResults() {
  const { exams } = useUserData();
  const query = useCachedQuery({
    queryKey: mockResultsKey,
    fetchData: fetchMockResults,
    overlay: resultListOverlay,
  });
  // Renders when a draft is added or removed, and not on each keystroke in one.
  useObservable(exams, (state) => state.drafts.length);
  const results = query.data ?? [];
  return {
    results,
    openExams: listOpenExams(results, exams.getState().drafts),
    isLoading: query.isLoading,
  };
}
