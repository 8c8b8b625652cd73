import { useMemo } from 'react';

import { fetchProgress } from '../api/practiceApi';
import { applyAttemptsToProgress, countStreakDays, getAccuracy } from '../domain/progress';
import { attemptRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

/**
 * The student's totals, unsent attempts included: `data` is `{attemptCount, correctCount,
 * studyDays, accuracy, streakDayCount}`. `accuracy` is 0 to 1, or null before the first attempt.
 */
export function useProgress() {
  const today = useToday();
  const timeZone = useProfile().data?.timeZone;
  const overlay = useMemo(
    () => ({
      kinds: [attemptRequest],
      emptyData: { attemptCount: 0, correctCount: 0, studyDays: [] },
      apply: (progress, requests) =>
        applyAttemptsToProgress(
          progress,
          requests.map(({ payload }) => payload),
          timeZone,
        ),
    }),
    [timeZone],
  );
  const query = useCachedQuery({
    queryKey: ['progress'],
    fetchData: (client) => fetchProgress(client, timeZone),
    overlay,
    enabled: timeZone !== undefined,
  });
  if (!query.data) return query;

  const { attemptCount, correctCount, studyDays } = query.data;
  const accuracy = getAccuracy(correctCount, attemptCount);
  const streakDayCount = countStreakDays(
    studyDays.map(({ date }) => date),
    today,
  );
  return { ...query, data: { ...query.data, accuracy, streakDayCount } };
}
