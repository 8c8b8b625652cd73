import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useUserData } from '../context/UserDataContext';
import { getPracticeWork } from '../domain/planWork';
import { createSession } from '../domain/practiceSession';
import { useObservable } from './useObservable';
import { useQuestionSelection } from './useQuestionSelection';

/**
 * Selects the questions of `request`, stores them as the new practice and calls `onStarted`.
 * While nothing matches, it tries again as each page of the bank arrives.
 *
 * @returns {{status: 'loading' | 'empty' | 'notDownloaded' | 'failed', error?: Error,
 *   retry: () => void}}
 */
export function useSessionStart(request, onStarted) {
  const { bank, bankSync, practice, refresh } = useUserData();
  const { isReady, selectQuestions, readMastery } = useQuestionSelection(request);
  const summary = useObservable(bank, (state) => state.summaries[request.subject]);
  const syncStatus = useObservable(bankSync, (state) => state[request.subject]?.status);
  const [outcome, setOutcome] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  const startSession = useEffectEvent(async (isCancelled) => {
    const [questions, masteryBefore] = await Promise.all([selectQuestions(), readMastery()]);
    if (questions.length === 0 || isCancelled()) return { isEmpty: questions.length === 0 };
    const session = createSession({ questions, isRedo: request.isRedo, createId: randomUUID });
    const planWork = getPracticeWork({ ...request, subject: session.subject });
    await practice.start({ ...session, masteryBefore, planWork }, questions);
    onStarted();
    return { isEmpty: false };
  });

  useEffect(() => {
    if (!isReady) return undefined;
    let isCancelled = false;
    startSession(() => isCancelled).then(setOutcome, (error) => setOutcome({ error }));
    return () => {
      isCancelled = true;
    };
  }, [isReady, summary?.questionCount, retryCount]);

  function getStatus() {
    if (outcome.error) return 'failed';
    if (!outcome.isEmpty) return 'loading';
    if (!request.subject || summary?.syncedAt) return 'empty';
    return syncStatus === 'waiting' || syncStatus === 'syncing' ? 'loading' : 'notDownloaded';
  }

  function retry() {
    setOutcome({});
    setRetryCount(retryCount + 1);
    refresh();
  }

  return { status: getStatus(), error: outcome.error, retry };
}
