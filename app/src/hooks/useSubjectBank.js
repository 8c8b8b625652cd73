import { useQuery } from '@tanstack/react-query';

import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/**
 * One subject's part of the offline bank: its index `entries` (undefined while they are read), its
 * BankSummary, and its SubjectSyncState as `sync`.
 */
export function useSubjectBank(subject) {
  const { bank, bankSync, refresh } = useUserData();
  const summary = useObservable(bank, () => bank.getSummary(subject));
  const sync = useObservable(bankSync, (state) => state[subject]);
  const { data, isError } = useQuery({
    // Every change to the index moves the cursor or changes the count.
    queryKey: ['bankEntries', subject, summary.cursor, summary.questionCount],
    queryFn: () => bank.listEntries(subject),
    placeholderData: (entries, query) => (query?.queryKey[1] === subject ? entries : undefined),
    structuralSharing: false,
    gcTime: 0,
  });

  /** Downloads the subject in full again, after storage was freed. */
  async function downloadAgain() {
    await bankSync.resetSubject(subject);
    await refresh();
  }

  return { entries: isError ? [] : data, summary, sync, downloadAgain };
}
