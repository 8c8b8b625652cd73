import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useUserData } from '../context/UserDataContext';
import { buildSubjectInsights } from '../domain/subjectInsights';
import { useObservable } from './useObservable';
import { useResultsOfSubjects } from './useQuestionResults';
import { useStudentSubjects } from './useStudentSubjects';

/**
 * SubjectInsights for each of the student's subjects, from the device's data and unsent attempts.
 * `isComplete` is false while part of the bank is not on the device.
 */
export function useInsights() {
  const { bank } = useUserData();
  const subjectsQuery = useStudentSubjects();
  const subjects = subjectsQuery.data;
  const codes = useMemo(() => subjects?.map(({ code }) => code) ?? [], [subjects]);
  const summaries = useObservable(bank, (state) => state.summaries);
  const resultsQuery = useResultsOfSubjects(codes);
  const entriesQuery = useQuery({
    queryKey: ['bankEntriesOfSubjects', codes, summaries],
    queryFn: () => Promise.all(codes.map((code) => bank.listEntries(code))),
    placeholderData: (lists, query) => (query?.queryKey[1] === codes ? lists : undefined),
    structuralSharing: false,
    gcTime: 0,
  });

  const entryLists = entriesQuery.data;
  const resultLists = resultsQuery.data;
  const data = useMemo(() => {
    if (!subjects || !entryLists || !resultLists) return undefined;
    return subjects.map((subject, index) =>
      buildSubjectInsights(subject, entryLists[index], resultLists[index]),
    );
  }, [subjects, entryLists, resultLists]);

  return {
    data,
    isError: !data && (subjectsQuery.isError || resultsQuery.isError || entriesQuery.isError),
    isComplete: codes.every((code) => summaries[code]?.syncedAt && !summaries[code].isTrimmed),
  };
}
