import { z } from 'zod';

import { createMutex } from '../utils/createMutex.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { questionSchema } from './sharedSchemas.js';
import { cachePrefix } from './userStore.js';

const revisionsKey = `${cachePrefix}notebook/revisions`;
const revisionsSchema = z.record(z.string(), z.string());
const getQuestionKey = (questionId) => `${cachePrefix}notebook/question/${questionId}`;
const getRevision = (question) => `${question.version}${question.retired ? '-retired' : ''}`;

/**
 * The notebook's own copies of its questions, one value each. They outlive retirement from the
 * bank and eviction, and keep the notebook's snapshot small.
 */
export function createNotebookQuestionStore(store) {
  const runExclusive = createMutex();
  const readRevisions = async () =>
    (await readLargeValue(store, revisionsKey, revisionsSchema)) ?? {};

  return {
    /** Reads `questionIds`, in that order, with undefined for each one not held. */
    getQuestions: (questionIds) =>
      runExclusive(async () => {
        const questions = await store.getMany(questionIds.map(getQuestionKey), questionSchema);
        const unreadableIds = questionIds.filter((_, index) => !questions[index]);
        if (unreadableIds.length > 0) {
          // Without its revision, the next `replaceAll` writes a corrupt question again.
          const revisions = await readRevisions();
          const corruptIds = unreadableIds.filter((id) => id in revisions);
          corruptIds.forEach((id) => delete revisions[id]);
          if (corruptIds.length > 0) await writeLargeValue(store, revisionsKey, revisions);
        }
        return questions;
      }),

    add: (question) =>
      runExclusive(async () => {
        const revisions = await readRevisions();
        if (revisions[question.id] === getRevision(question)) return;
        await store.set(getQuestionKey(question.id), question);
        revisions[question.id] = getRevision(question);
        await writeLargeValue(store, revisionsKey, revisions);
      }),

    /** Stores the changed `questions`, and removes every other one for which `isNeeded` is false. */
    replaceAll: (questions, isNeeded) =>
      runExclusive(async () => {
        const revisions = await readRevisions();
        const currentIds = new Set(questions.map((question) => question.id));
        const removedIds = Object.keys(revisions).filter(
          (id) => !currentIds.has(id) && !isNeeded(id),
        );
        const changed = questions.filter(
          (question) => revisions[question.id] !== getRevision(question),
        );
        if (removedIds.length === 0 && changed.length === 0) return;
        await store.removeMany(removedIds.map(getQuestionKey));
        await store.setMany(changed.map((question) => [getQuestionKey(question.id), question]));
        removedIds.forEach((id) => delete revisions[id]);
        changed.forEach((question) => (revisions[question.id] = getRevision(question)));
        await writeLargeValue(store, revisionsKey, revisions);
      }),
  };
}
