import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/** The latest practice: its `session`, and a query whose `data` lists its questions. */
export function usePracticeQuestions() {
  const { practice } = useUserData();
  const { session } = useObservable(practice);
  const query = useQuery({
    queryKey: ['practiceQuestions', session?.id],
    queryFn: practice.readQuestions,
    initialData: practice.getStartedQuestions,
    enabled: Boolean(session),
    staleTime: 'static',
    gcTime: 0,
  });
  return { session, questions: query.data, error: query.error, refetch: query.refetch };
}
