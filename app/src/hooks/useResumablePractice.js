import { useNavigation } from '@react-navigation/native';

import { useUserData } from '../context/UserDataContext';
import { canContinueSession, summarizeSession } from '../domain/practiceSession';
import { useObservable } from './useObservable';

/**
 * Returns the unfinished practice as `{subject, isRedo, answeredCount, questionCount, resume}`,
 * or null when there is none.
 */
export function useResumablePractice() {
  const navigation = useNavigation();
  const { session } = useObservable(useUserData().practice);
  if (!canContinueSession(session)) return null;
  return {
    ...summarizeSession(session),
    subject: session.subject,
    isRedo: session.isRedo,
    resume: () => navigation.navigate('Practice'),
  };
}
