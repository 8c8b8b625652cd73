import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchQuestionResults } from '../api/practiceApi';
import { useUserData } from '../context/UserDataContext';
import { applyAttemptsToResults } from '../domain/progress';
import { attemptRequest } from '../storage/requestKinds';
import { applyOverlay, fetchSnapshot, useCachedQuery } from './useCachedQuery';
import { useObservable } from './useObservable';

function createResultsQuery(subject) {
  return {
    queryKey: ['questionResults', subject],
    fetchData: (client) => fetchQuestionResults(client, subject),
    overlay: {
      kinds: [attemptRequest],
      emptyData: [],
      apply: (results, requests) =>
        applyAttemptsToResults(
          results,
          requests.map(({ payload }) => payload).filter((attempt) => attempt.subject === subject),
        ),
    },
  };
}

/** The latest attempt at each question of `subject`: `data` lists `{questionId, correct, at}`. */
export function useQuestionResults(subject) {
  const query = useMemo(() => createResultsQuery(subject), [subject]);
  return useCachedQuery({ ...query, enabled: subject !== undefined });
}

const selectStates = (queries) =>
  queries.map(({ data, errorUpdateCount }) => ({
    snapshot: data,
    hasFailed: errorUpdateCount > 0,
  }));

/** The same for several subjects: `data` has one list for each, once all of them are known. */
export function useResultsOfSubjects(subjects) {
  const userData = useUserData();
  const queries = useMemo(() => subjects.map(createResultsQuery), [subjects]);
  const requests = useObservable(userData.queue, (state) => state.requests);
  const states = useQueries({
    queries: queries.map((query) => ({
      queryKey: query.queryKey,
      queryFn: () => fetchSnapshot(userData, query, query.fetchData),
    })),
    combine: selectStates,
  });
  return useMemo(() => {
    const lists = states.map(({ snapshot, hasFailed }, index) =>
      applyOverlay(queries[index].overlay, snapshot, requests, hasFailed),
    );
    return {
      data: lists.includes(undefined) ? undefined : lists,
      isError: states.some(({ hasFailed }, index) => hasFailed && !lists[index]),
    };
  }, [queries, states, requests]);
}
