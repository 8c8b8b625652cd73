import { useQuery } from '@tanstack/react-query';

import { fetchQuestionStatistics } from '../api/studyToolsApi';
import { useUserData } from '../context/UserDataContext';

/** How other students did on this version of a question; undefined offline or for a small sample. */
export function useQuestionStatistics({ id, version }) {
  const { client } = useUserData();
  const { data } = useQuery({
    queryKey: ['questionStatistics', id],
    queryFn: () => fetchQuestionStatistics(client, id),
    refetchInterval: false,
  });
  return data?.version === version ? data : undefined;
}
