import { z } from 'zod';

import { createMutex } from '../utils/createMutex.js';
import { createObservable } from '../utils/createObservable.js';
import { createBankEntry, listIndexIds, selectEvictionIds, updateBankIndex } from './bankIndex.js';
import { readLargeValue, writeLargeValue } from './largeValue.js';
import { questionSchema, textListSchema, timestampSchema } from './sharedSchemas.js';
import { cachePrefix } from './userStore.js';

const summariesKey = `${cachePrefix}bank/summaries`;
const getIndexKey = (subject, chapterId) => `${cachePrefix}bank/index/${subject}/${chapterId}`;
const getQuestionKey = (questionId) => `${cachePrefix}bank/question/${questionId}`;

const evictionQuestionCount = 200;

/**
 * @typedef {object} BankSummary What the device holds of one subject.
 * @property {string[]} chapterIds Chapters that have an index.
 * @property {number} questionCount
 * @property {string} [cursor] Where the next sync resumes; absent to download everything.
 * @property {string} [syncedAt] When a sync last reached the end.
 * @property {string[]} [excludedChapterIds] Chapters outside the student's variant.
 * @property {boolean} [isTrimmed] Questions were evicted, or skipped, because storage was full.
 */
const emptySummary = { chapterIds: [], questionCount: 0 };

const summariesSchema = z.record(
  z.string(),
  z.object({
    chapterIds: textListSchema,
    questionCount: z.int(),
    cursor: z.string().optional(),
    syncedAt: timestampSchema.optional(),
    excludedChapterIds: textListSchema.optional(),
  }),
);
// An index may list tens of thousands of entries, and z.array would copy each one.
const indexSchema = z.custom(
  (entries) => Array.isArray(entries) && entries.every((entry) => entry?.id),
);

/**
 * The offline question bank: one value per question, one index per chapter and one summary of all
 * subjects. Opening it reads only the summary.
 */
export async function openBankStore(store) {
  const runExclusive = createMutex();
  const storedSummaries = (await store.get(summariesKey, summariesSchema)) ?? {};
  const state = createObservable({ summaries: storedSummaries, corruptionCount: 0 });
  const loadedIndexes = new Map();

  /** @returns {BankSummary} */
  const getSummary = (subject) => state.getState().summaries[subject] ?? emptySummary;

  async function saveSummaries(summaries) {
    await store.set(summariesKey, summaries);
    state.setState({ summaries });
  }

  function saveSummary(subject, changes) {
    const summary = { ...getSummary(subject), ...changes };
    return saveSummaries({ ...state.getState().summaries, [subject]: summary });
  }

  /** Makes the next sync download `subject` in full. */
  async function reportCorruption(subject) {
    await saveSummary(subject, { cursor: undefined });
    state.setState({ corruptionCount: state.getState().corruptionCount + 1 });
  }

  async function loadIndex(subject) {
    if (loadedIndexes.has(subject)) return loadedIndexes.get(subject);
    const { chapterIds } = getSummary(subject);
    const chapters = await Promise.all(
      chapterIds.map((chapterId) =>
        readLargeValue(store, getIndexKey(subject, chapterId), indexSchema),
      ),
    );
    if (chapters.includes(undefined)) await reportCorruption(subject);
    const index = new Map(chapterIds.map((id, position) => [id, chapters[position] ?? []]));
    loadedIndexes.set(subject, index);
    return index;
  }

  // The summary holds the cursor and is written last, so an interrupted change is downloaded again.
  async function writeChanges(subject, { questions = [], removedIds = [], summary }) {
    if (questions.length === 0 && removedIds.length === 0) return saveSummary(subject, summary);
    const index = await loadIndex(subject);
    const nextIndex = updateBankIndex(index, questions.map(createBankEntry), removedIds);
    await store.removeMany(removedIds.map(getQuestionKey));
    try {
      await store.setMany(questions.map((question) => [getQuestionKey(question.id), question]));
      for (const [chapterId, entries] of nextIndex) {
        if (entries === index.get(chapterId)) continue;
        await writeLargeValue(store, getIndexKey(subject, chapterId), entries);
      }
    } catch (error) {
      // A body that no index lists could never be evicted.
      const indexedIds = new Set(listIndexIds(index));
      const orphanIds = questions.map(({ id }) => id).filter((id) => !indexedIds.has(id));
      await store.removeMany(orphanIds.map(getQuestionKey));
      throw error;
    }
    loadedIndexes.set(subject, nextIndex);
    const questionCount = listIndexIds(nextIndex).length;
    await saveSummary(subject, { ...summary, chapterIds: [...nextIndex.keys()], questionCount });
  }

  async function listEntries(subject, chapterIds) {
    const index = await runExclusive(() => loadIndex(subject));
    return (chapterIds ?? [...index.keys()]).flatMap((chapterId) => index.get(chapterId) ?? []);
  }

  /** Restarts the download of each loaded subject whose index lists one of `unreadableIds`. */
  async function resetCorruptSubjects(unreadableIds) {
    for (const [subject, index] of loadedIndexes) {
      const isCorrupt = listIndexIds(index).some((id) => unreadableIds.has(id));
      if (isCorrupt) await reportCorruption(subject);
    }
  }

  const readQuestions = (questionIds) =>
    store.getMany(questionIds.map(getQuestionKey), questionSchema);

  async function readQuestionsAndReportMisses(questionIds) {
    const questions = await readQuestions(questionIds);
    const unreadableIds = new Set(questionIds.filter((_, position) => !questions[position]));
    if (unreadableIds.size > 0) await resetCorruptSubjects(unreadableIds);
    return questions;
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    getSummary,

    /**
     * Lists a subject's questions, or those directly in `chapterIds`, without reading any body.
     *
     * @type {(subject: string, chapterIds?: string[]) => Promise<import('./bankIndex.js').BankEntry[]>}
     */
    listEntries,

    /** Reads the bodies of `questionIds`, in that order, with undefined for each one not held. */
    async getQuestions(questionIds) {
      // Only a miss needs the lock: a change in progress must not be taken for corruption.
      const questions = await readQuestions(questionIds);
      if (!questions.includes(undefined)) return questions;
      return runExclusive(() => readQuestionsAndReportMisses(questionIds));
    },

    /** Adds or replaces `questions`, removes `removedIds`, then merges `summary`. */
    applyChanges: (subject, changes) => runExclusive(() => writeChanges(subject, changes)),

    /**
     * As `applyChanges`, for the page that follows `requestedCursor`. If corruption has reset the
     * cursor since, `summary` is ignored, so that the download still starts again.
     */
    applyPage: (subject, requestedCursor, { questions, removedIds, summary }) =>
      runExclusive(async () => {
        if (questions.length + removedIds.length > 0) await loadIndex(subject);
        const isReset = getSummary(subject).cursor !== requestedCursor;
        await writeChanges(subject, { questions, removedIds, summary: isReset ? {} : summary });
      }),

    removeSubject: (subject) =>
      runExclusive(async () => {
        const removedIds = listIndexIds(await loadIndex(subject));
        await writeChanges(subject, { removedIds, summary: { cursor: undefined } });
        const { [subject]: removedSummary, ...summaries } = state.getState().summaries;
        await saveSummaries(summaries);
        loadedIndexes.delete(subject);
      }),

    /** Frees storage from the largest subject. Resolves to false when the bank is empty. */
    evict: () =>
      runExclusive(async () => {
        const [subject] = Object.keys(state.getState().summaries).sort(
          (first, second) => getSummary(second).questionCount - getSummary(first).questionCount,
        );
        if (!subject) return false;
        const removedIds = selectEvictionIds(await loadIndex(subject), evictionQuestionCount);
        if (removedIds.length === 0) return false;
        await writeChanges(subject, { removedIds, summary: { isTrimmed: true } });
        return true;
      }),
  };
}
