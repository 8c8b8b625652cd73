import { z } from 'zod';

import { createObservable } from '../utils/createObservable.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { questionSchema, textListSchema } from './sharedSchemas.js';

const sessionKey = 'practice/session';
const questionsKey = 'practice/questions';

const answerSchema = z.object({
  attemptId: z.string(),
  stage: z.string(),
  response: textListSchema,
});
const sessionSchema = z
  .object({ id: z.string(), index: z.int(), answers: z.array(answerSchema) })
  .refine(({ index, answers }) => index in answers);
const questionsSchema = z.object({
  sessionId: z.string(),
  questions: z.array(questionSchema).min(1),
});

/**
 * The user's latest practice. Its questions are copied once, so a sync cannot change or evict them
 * midway, and are stored apart from the answers, so launch and typing touch no question body.
 */
export async function openPracticeStore(store) {
  const state = createObservable({ session: (await store.get(sessionKey, sessionSchema)) ?? null });
  let startedQuestions;

  return {
    getState: state.getState,
    subscribe: state.subscribe,

    /** Replaces the previous practice. */
    async start(session, questions) {
      await writeLargeValue(store, questionsKey, { sessionId: session.id, questions });
      await store.set(sessionKey, session);
      startedQuestions = questions;
      state.setState({ session });
    },

    /** The session's questions if it was started since launch, and otherwise undefined. */
    getStartedQuestions: () => startedQuestions,

    /** Applies `change(session)` at once, and resolves when the result is stored. */
    update(change) {
      const session = change(state.getState().session);
      state.setState({ session });
      return store.set(sessionKey, session);
    },

    /** Resolves to the session's questions, or to none, dropping the session, if they are lost. */
    async readQuestions() {
      const stored = await readLargeValue(store, questionsKey, questionsSchema);
      if (stored && stored.sessionId === state.getState().session?.id) return stored.questions;
      state.setState({ session: null });
      await store.remove(sessionKey);
      return [];
    },
  };
}
