import { useMemo } from 'react';

import { useProfile } from '../../hooks/useProfile';
import { useProgress } from '../../hooks/useProgress';
import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { useResultsOfSubjects } from '../../hooks/useQuestionResults';

/**
 * Keeps the snapshots of results, progress and notes current, so that they are available offline
 * even if no screen has shown them on this device. Renders nothing.
 */
export function StudyDataPrefetcher() {
  const levels = useProfile().data?.levels;
  const subjectCodes = useMemo(() => Object.keys(levels ?? {}), [levels]);
  useResultsOfSubjects(subjectCodes);
  useProgress();
  useQuestionNotes();
  return null;
}
