import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../context/UserDataContext';
import { parseSearchTerms } from '../domain/questionSearch';
import { useObservable } from './useObservable';

/**
 * Searches the offline bank for `typedText`, `firstSubject` first. Newer text aborts the search,
 * and a finished sync repeats it. `data` lists bank entries.
 */
export function useBankSearch(typedText, firstSubject) {
  const { bank, searchBank } = useUserData();
  const { summaries } = useObservable(bank);
  const terms = parseSearchTerms(typedText);
  const subjects = [...new Set([firstSubject, ...Object.keys(summaries)])].filter(
    (code) => code in summaries,
  );
  const syncedCursors = subjects.map((code) => summaries[code].syncedAt && summaries[code].cursor);
  const hasTerms = terms.length > 0;
  const { data, error, refetch } = useQuery({
    queryKey: ['bankSearch', terms, subjects, syncedCursors],
    queryFn: ({ signal }) => searchBank(terms, { subjects, signal }),
    enabled: hasTerms,
    gcTime: 0,
  });
  const questionCount = subjects.reduce((sum, code) => sum + summaries[code].questionCount, 0);
  return { data, error, refetch, hasTerms, questionCount };
}
