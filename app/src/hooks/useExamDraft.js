import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../components/ui';
import { useUserData } from '../context/UserDataContext';
import { createDraft, mergeAnswers, setDraftResponse, toggleDraftFlag } from '../domain/exam';
import { useObservable } from './useObservable';
import { useSubmitExam } from './useSubmitExam';

/** The state and actions of an open `result`. Every change is stored as it is made. */
export function useExamDraft(result) {
  const { exams, clock } = useUserData();
  const submitExam = useSubmitExam(result.id);
  const draft = useObservable(exams, () => exams.getDraft(result.id)) ?? createDraft(result);
  const updateDraft = (change) => exams.updateDraft(result.id, change).catch(showErrorToast);

  const openDraft = useEffectEvent(() => exams.ensureDraft(result).catch(showErrorToast));
  useEffect(() => {
    openDraft();
  }, []);

  return {
    index: draft.index,
    flaggedIds: draft.flaggedIds,
    /** Includes the answers that another device saved. */
    answers: mergeAnswers(result.answers, draft.answers),
    setResponse: (questionId, response) =>
      updateDraft((current) =>
        setDraftResponse(current, questionId, response, clock.getSteadyTimeMs()),
      ),
    toggleFlag: (questionId) => updateDraft((current) => toggleDraftFlag(current, questionId)),
    goToQuestion: (index) => updateDraft((current) => ({ ...current, index })),
    submit: () => submitExam().catch(showErrorToast),
  };
}
