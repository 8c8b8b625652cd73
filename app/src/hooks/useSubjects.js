import { fetchSubjects } from '@ashore/common/api/subjectApi.js';
import { useCachedQuery } from './useCachedQuery';

/** All subjects: `data` is `{items, presets, defaultExamDate}`. */
export function useSubjects() {
  return useCachedQuery({ queryKey: ['subjects'], fetchData: fetchSubjects });
}
