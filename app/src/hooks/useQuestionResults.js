import { useMemo } from 'react';

import { fetchQuestionResults } from '../api/practiceApi';
import { applyAttemptsToResults } from '../domain/progress';
import { attemptRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';

/** The latest attempt at each question of `subject`: `data` lists `{questionId, correct, at}`. */
export function useQuestionResults(subject) {
  const overlay = useMemo(
    () => ({
      kinds: [attemptRequest],
      emptyData: [],
      apply: (results, requests) =>
        applyAttemptsToResults(
          results,
          requests.map(({ payload }) => payload).filter((attempt) => attempt.subject === subject),
        ),
    }),
    [subject],
  );
  return useCachedQuery({
    queryKey: ['questionResults', subject],
    fetchData: (client) => fetchQuestionResults(client, subject),
    overlay,
    enabled: subject !== undefined,
  });
}
