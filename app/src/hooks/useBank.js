import { useMemo } from 'react';

import { useUserData } from '../context/UserDataContext';

/**
 * Reads the offline bank. `listEntries(subject, chapterIds?)` resolves to index entries
 * `{id, chapter, type, examYear?, passageId?, passageIndex?}` and reads no body.
 * `getQuestions(ids)` resolves to the bodies in that order, retired notebook questions included,
 * and omits those that the device does not hold.
 */
export function useBank() {
  const { bank, getQuestions } = useUserData();
  return useMemo(() => ({ listEntries: bank.listEntries, getQuestions }), [bank, getQuestions]);
}
