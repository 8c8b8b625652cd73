import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { matchFilter } from '../domain/questionSelection';
import { useUserStore } from './useUserStore';

const logFailure = (error) => console.warn('The last bank visit is unavailable', error);

/**
 * The `count` of a subject's questions that were published since the student last had its bank on
 * screen, and the `filter` that selects them. Nothing is new on a first visit.
 *
 * @param bank From useSubjectBank.
 */
export function useNewQuestions(subjectCode, { entries, summary }) {
  const store = useUserStore();
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState();
  const key = `bankVisit/${subjectCode}`;
  const isDownloaded = Boolean(summary.syncedAt) && entries?.length === summary.questionCount;

  useEffect(() => {
    if (!isFocused) return undefined;
    store
      .get(key, z.number())
      .then((publishedAfterMs) => setFilter({ publishedAfterMs }), logFailure);
    return () => setFilter(undefined);
  }, [store, key, isFocused]);

  // A visit is stored as the latest publication that it showed, so no device clock is involved.
  useEffect(() => {
    if (!filter || !isDownloaded) return;
    const latestMs = entries.reduce(
      (maxMs, entry) => Math.max(maxMs, entry.publishedAtMs),
      filter.publishedAfterMs ?? 0,
    );
    if (latestMs !== filter.publishedAfterMs) store.set(key, latestMs).catch(logFailure);
  }, [store, key, filter, entries, isDownloaded]);

  const count = useMemo(() => {
    if (filter?.publishedAfterMs === undefined || !entries) return 0;
    return entries.filter((entry) => matchFilter(entry, filter)).length;
  }, [entries, filter]);
  return { count, filter };
}
