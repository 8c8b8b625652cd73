import { useEffect } from 'react';

import { useObservable } from '../hooks/useObservable';
import { useStudentSubjects } from '../hooks/useStudentSubjects';
import { getBackoffDelayMs } from '../utils/getBackoffDelayMs';
import { useUserData } from './UserDataContext';

/**
 * Syncs the bank on launch, on each refresh, when the student's subjects change, when stored data
 * turns out corrupt, and with backoff after a failure. Renders nothing.
 */
export function BankSyncRunner() {
  const { bank, bankSync, syncState } = useUserData();
  const subjects = useStudentSubjects().data;
  const refreshCount = useObservable(syncState, (state) => state.refreshCount);
  const corruptionCount = useObservable(bank, (state) => state.corruptionCount);

  useEffect(() => {
    if (!subjects?.length) return undefined;
    let isCurrent = true;
    let retryTimer;
    async function syncBank(failureCount) {
      const hasSucceeded = await bankSync.sync(subjects);
      if (hasSucceeded || !isCurrent) return;
      retryTimer = setTimeout(syncBank, getBackoffDelayMs(failureCount + 1), failureCount + 1);
    }
    syncBank(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [bankSync, subjects, refreshCount, corruptionCount]);

  return null;
}
