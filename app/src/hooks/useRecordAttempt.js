import { useCallback } from 'react';

import { useUserData } from '../context/UserDataContext';
import { attemptRequest } from '../storage/requestKinds';
import { useEnqueue } from './useEnqueue';

/**
 * Returns `recordAttempt({question, response, correct, id?, context?, isRedo?, selfMarkedCorrect?,
 * selfMarkedPoints?})`. It resolves once the attempt is stored, by when the notebook and progress
 * show it, and rejects if it could not be stored. Repeating an `id` records one attempt.
 */
export function useRecordAttempt() {
  const { notebookQuestions } = useUserData();
  const enqueue = useEnqueue();
  return useCallback(
    async ({ question, context = 'practice', isRedo = false, ...fields }) => {
      await enqueue(attemptRequest, {
        ...fields,
        context,
        isRedo,
        questionId: question.id,
        questionVersion: question.version,
        subject: question.subject,
        chapter: question.chapter,
      });
      if (fields.correct) return;
      // Not awaited: the attempt is stored, and the next notebook fetch stores the question again.
      notebookQuestions
        .add(question)
        .catch((error) => console.warn(`Notebook question ${question.id} not stored`, error));
    },
    [enqueue, notebookQuestions],
  );
}
