import { z } from 'zod';

import { createDraft } from '../domain/exam.js';
import { createObservable } from '../utils/createObservable.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import {
  examAnswersSchema,
  questionSchema,
  textListSchema,
  timestampSchema,
} from './sharedSchemas.js';

const draftsKey = 'exam/drafts';
const getQuestionsKey = (resultId) => `exam/questions/${resultId}`;

const draftSchema = z.object({
  id: z.string(),
  title: z.string(),
  deadlineAt: timestampSchema,
  answers: examAnswersSchema,
  unqueuedIds: textListSchema,
  flaggedIds: textListSchema,
  index: z.int().nonnegative(),
});
const questionsSchema = z.array(questionSchema).min(1);

/**
 * The drafts of the exams in progress, and each result's questions. Questions are stored apart, so
 * launch and typing touch no question body. A change applies at once and resolves when stored.
 */
export async function openExamStore(store) {
  const state = createObservable({ drafts: await store.getList(draftsKey, draftSchema) });
  const getDrafts = () => state.getState().drafts;
  const getDraft = (resultId) => getDrafts().find(({ id }) => id === resultId);

  function setDrafts(drafts) {
    state.setState({ drafts });
    return store.set(draftsKey, drafts);
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    getDraft,

    async ensureDraft(result) {
      if (!getDraft(result.id)) await setDrafts([...getDrafts(), createDraft(result)]);
    },
    updateDraft: (resultId, change) =>
      setDrafts(getDrafts().map((draft) => (draft.id === resultId ? change(draft) : draft))),
    removeDraft: (resultId) => setDrafts(getDrafts().filter(({ id }) => id !== resultId)),

    readQuestions: (resultId) => readLargeValue(store, getQuestionsKey(resultId), questionsSchema),
    writeQuestions: (resultId, questions) =>
      writeLargeValue(store, getQuestionsKey(resultId), questions),
  };
}
