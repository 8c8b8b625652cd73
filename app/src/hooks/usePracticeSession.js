import { useState } from 'react';

import { showErrorToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/UserDataContext';
import { gradeResponse } from '../domain/grading';
import { summarizeSession, updateAnswer } from '../domain/practiceSession';
import { useCompletePlanTask } from './useCompletePlanTask';
import { useRecordAttempt } from './useRecordAttempt';

/** A save usually ends sooner, and is then shown in one render with no spinner. */
const savingStateDelayMs = 200;

/** The actions on the current question of `session`. Every change is stored as it is made. */
export function usePracticeSession(session, questions) {
  const { practice } = useUserData();
  const { haptics } = useServices();
  const recordAttempt = useRecordAttempt();
  const completePlanTask = useCompletePlanTask();
  const [isSaving, setIsSaving] = useState(false);
  const { index, isRedo } = session;
  const question = questions[index];
  const answer = session.answers[index];

  function updateSession(change) {
    practice.update(change).catch((error) => showErrorToast(error));
  }

  function changeAnswer(changes) {
    updateSession((current) => updateAnswer(current, index, changes));
  }

  /** The result is shown only once the attempt is stored. */
  async function recordAnswer(selfMark = {}) {
    const { response, attemptId } = answer;
    const { correct } = gradeResponse(question, { response, ...selfMark });
    const savingTimer = setTimeout(setIsSaving, savingStateDelayMs, true);
    try {
      await recordAttempt({ id: attemptId, question, response, correct, isRedo, ...selfMark });
      changeAnswer({ stage: 'graded', response, correct });
      if (correct) haptics.notifySuccess();
      else haptics.notifyError();
    } catch (error) {
      showErrorToast(error);
    } finally {
      clearTimeout(savingTimer);
      setIsSaving(false);
    }
  }

  function submit() {
    if (gradeResponse(question, answer).canSelfMark) changeAnswer({ stage: 'selfMarking' });
    else recordAnswer();
  }

  function finish() {
    if (session.isFinished) return;
    updateSession((current) => ({ ...current, isFinished: true }));
    const { answeredCount, unansweredCount } = summarizeSession(session);
    if (session.planWork && answeredCount >= unansweredCount) completePlanTask(session.planWork);
  }

  return {
    question,
    answer,
    isSaving,
    submit,
    submitSelfMark: recordAnswer,
    setResponse: (response) => changeAnswer({ response }),
    setSelfMarkedPoints: (selfMarkedPoints) => changeAnswer({ selfMarkedPoints }),
    goToQuestion: (nextIndex) => updateSession((current) => ({ ...current, index: nextIndex })),
    finish,
  };
}
