import { useQuery } from '@tanstack/react-query';
import { fetchWithheldQuestions } from '../api/homeworkApi';
import {
  fetchBlueprints,
  fetchPaper,
  fetchPaperQuestionIds,
  fetchScoreDistribution,
} from '../api/paperApi';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';

/** Returns a query of a StaffMockPaper and the `withheldQuestions` of its whole subject. */
export function usePaper(id) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['paper', id],
    async queryFn() {
      const paper = await fetchPaper(client, id);
      const withheldQuestions = await fetchWithheldQuestions(client, paper.content.subject);
      return { ...paper, withheldQuestions };
    },
    // The builder starts from the first data that it gets, which must not be a cached revision.
    gcTime: 0,
  });
}

export function usePaperQuestionIds(subject) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['paperQuestionIds', subject],
    queryFn: () => fetchPaperQuestionIds(client, subject),
  });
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
