import { fetchQuestionNotes } from '../api/studyToolsApi';
import { applyNoteChanges, emptyNote } from '../domain/questionNotes';
import { questionNoteRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';
import { useEnqueue } from './useEnqueue';

const overlay = {
  kinds: [questionNoteRequest],
  emptyData: [],
  apply: (notes, requests) =>
    applyNoteChanges(
      notes,
      requests.map(({ payload }) => payload),
    ),
};

/**
 * The user's notes and favourites, unsent changes included. `saveNote(questionId, {text?,
 * baseText?, isFavourite?})` resolves once the change is stored, and rejects if it could not be.
 * `baseText` is what `text` was edited from, so that the server keeps any text that differs.
 */
export function useQuestionNotes() {
  const enqueue = useEnqueue();
  const query = useCachedQuery({
    queryKey: ['questionNotes'],
    fetchData: fetchQuestionNotes,
    overlay,
  });
  return {
    ...query,
    getNote: (questionId) =>
      query.data?.find((note) => note.questionId === questionId) ?? emptyNote,
    saveNote: (questionId, change) => enqueue(questionNoteRequest, { questionId, ...change }),
  };
}
