import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useObservable } from '../hooks/useObservable';
import { useSubmitExam } from '../hooks/useSubmitExam';
import { startExamSupervisor } from '../storage/examSupervisor';
import { useUserData } from './UserDataContext';

function ExamSupervisor({ resultId }) {
  const userData = useUserData();
  const submitExam = useEffectEvent(useSubmitExam(resultId));
  useEffect(() => {
    const supervisor = startExamSupervisor(userData, resultId, () => submitExam());
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? supervisor.resume() : supervisor.suspend(),
    );
    return () => {
      subscription.remove();
      supervisor.stop();
    };
  }, [userData, resultId]);
  return null;
}

/** Runs a supervisor for each exam in progress. Renders nothing. */
export function ExamSupervisors() {
  const { drafts } = useObservable(useUserData().exams);
  return drafts.map(({ id }) => <ExamSupervisor key={id} resultId={id} />);
}
