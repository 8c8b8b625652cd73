import { useQuery } from '@tanstack/react-query';
import { fetchQuestions } from '../api/questionApi';
import { fetchBlueprints, fetchPaper, fetchScoreDistribution } from '../api/paperApi';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

const maxGroupSize = 100;

export function usePaper(id) {
  const client = useApiClient();
  // The builder starts from the first data that it gets, which must not be a cached revision.
  return useQuery({ queryKey: ['paper', id], queryFn: () => fetchPaper(client, id), gcTime: 0 });
}

export function useBlueprints() {
  const client = useApiClient();
  return useQuery({ queryKey: ['blueprints'], queryFn: () => fetchBlueprints(client) });
}

export function useScoreDistribution(id) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['paperScores', id],
    queryFn: () => fetchScoreDistribution(client, id),
  });
}

export function usePaperChange() {
  return useChange(['papers', 'paper']);
}

/** Returns a function that replaces each StaffQuestion on a passage with its whole group, in order. */
export function useWholeGroups() {
  const client = useApiClient();

  async function fetchGroup(question) {
    const { passageId } = question;
    if (!passageId) return [question];
    const filter = { passageId, state: 'published', pageSize: maxGroupSize };
    const { items } = await fetchQuestions(client, filter);
    return items.toSorted((a, b) => a.content.passageIndex - b.content.passageIndex);
  }

  return async function expandGroups(questions) {
    const onePerGroup = new Map(questions.map((item) => [item.passageId ?? item.id, item]));
    return (await Promise.all([...onePerGroup.values()].map(fetchGroup))).flat();
  };
}
