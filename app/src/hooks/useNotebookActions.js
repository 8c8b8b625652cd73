import { notebookDeletionRequest, notebookMarkRequest } from '../storage/requestKinds';
import { useEnqueue } from './useEnqueue';

/** Notebook changes. Each resolves once it is stored, and rejects if it could not be. */
export function useNotebookActions() {
  const enqueue = useEnqueue();
  return {
    deleteItem: (questionId) => enqueue(notebookDeletionRequest, { questionId }),
    setMastered: (questionId, mastered) => enqueue(notebookMarkRequest, { questionId, mastered }),
  };
}
