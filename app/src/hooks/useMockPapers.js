import { fetchMockPapers } from '../api/examApi';
import { useCachedQuery } from './useCachedQuery';

export function useMockPapers() {
  return useCachedQuery({ queryKey: ['mockPapers'], fetchData: fetchMockPapers });
}
