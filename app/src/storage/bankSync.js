import { fetchQuestionPage } from '../api/bankApi.js';
import { createMutex } from '../utils/createMutex.js';
import { createObservable } from '../utils/createObservable.js';
import { isStorageFullError } from './userStore.js';

/**
 * @typedef {object} SyncTarget
 * @property {string} code A subject code.
 * @property {string[]} excludedChapterIds Chapters outside the student's variant.
 *
 * @typedef {object} SubjectSyncState Absent while a subject is idle.
 * @property {'waiting' | 'syncing' | 'failed'} status
 * @property {number} [receivedCount]
 * @property {number} [totalCount]
 * @property {Error} [error]
 */

/** Downloads each subject's changes into `bank`, one stored page at a time. */
export function createBankSync({ bank, client, clock, figures }) {
  const runExclusive = createMutex();
  /** Holds a SubjectSyncState by subject code. */
  const state = createObservable({});
  let isStopped = false;

  async function storePage({ code, excludedChapterIds }, requestedCursor, page) {
    const isInBank = (question) =>
      !question.retired && !excludedChapterIds.includes(question.chapter);
    const storedIds = new Set(
      page.items.length > 0 ? (await bank.listEntries(code)).map((entry) => entry.id) : [],
    );
    // A trimmed subject keeps its questions current, but takes no new ones.
    const { isTrimmed } = bank.getSummary(code);
    const questions = page.items.filter(
      (question) => isInBank(question) && (!isTrimmed || storedIds.has(question.id)),
    );
    const droppedIds = page.items.filter((question) => !isInBank(question)).map(({ id }) => id);
    const summary = { cursor: page.cursor };
    if (!page.hasMore) summary.syncedAt = clock.now().toISOString();
    await figures.addQuestions(questions);
    await bank.applyPage(code, requestedCursor, {
      questions,
      removedIds: [...droppedIds.filter((id) => storedIds.has(id)), ...page.removedIds],
      summary,
    });
  }

  async function storePageOrTrim(target, requestedCursor, page) {
    for (;;) {
      try {
        return await storePage(target, requestedCursor, page);
      } catch (error) {
        if (!isStorageFullError(error)) throw error;
        // Eviction trims the largest subject, so the subjects end up sharing the space.
        if (await bank.evict()) continue;
        if (bank.getSummary(target.code).isTrimmed) throw error;
        await bank.applyChanges(target.code, { summary: { isTrimmed: true } });
      }
    }
  }

  /** Removes newly excluded chapters, and restarts the download when a chapter is newly included. */
  async function applyVariant({ code, excludedChapterIds }) {
    const { cursor, excludedChapterIds: previousIds = [] } = bank.getSummary(code);
    if (previousIds.join() === excludedChapterIds.join()) return;
    const hasNewChapters = previousIds.some((id) => !excludedChapterIds.includes(id));
    const excludedEntries = await bank.listEntries(code, excludedChapterIds);
    await bank.applyChanges(code, {
      removedIds: excludedEntries.map((entry) => entry.id),
      summary: { excludedChapterIds, cursor: hasNewChapters ? undefined : cursor },
    });
  }

  async function syncSubject(target) {
    const subject = target.code;
    await applyVariant(target);
    let receivedCount = 0;
    let hasMore = true;
    while (hasMore && !isStopped) {
      const { cursor } = bank.getSummary(subject);
      const page = await fetchQuestionPage(client, { subject, cursor });
      await storePageOrTrim(target, cursor, page);
      hasMore = page.hasMore || bank.getSummary(subject).cursor !== page.cursor;
      receivedCount += page.items.length + page.removedIds.length;
      const totalCount = receivedCount + page.remainingCount;
      state.setState({ [subject]: { status: 'syncing', receivedCount, totalCount } });
    }
  }

  async function removeOtherSubjects(targets) {
    for (const subject of Object.keys(bank.getState().summaries)) {
      if (!targets.some((target) => target.code === subject)) await bank.removeSubject(subject);
    }
  }

  async function syncSubjects(targets) {
    targets.forEach(({ code }) => state.setState({ [code]: { status: 'waiting' } }));
    let hasSucceeded = true;
    for (const target of targets) {
      try {
        state.setState({ [target.code]: { status: 'syncing' } });
        await removeOtherSubjects(targets);
        await syncSubject(target);
        figures.downloadPending();
        state.setState({ [target.code]: undefined });
      } catch (error) {
        hasSucceeded = false;
        state.setState({ [target.code]: { status: 'failed', error } });
      }
    }
    return hasSucceeded;
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,

    /**
     * Brings `targets` up to date and removes other subjects. Resolves to false if any failed.
     *
     * @param {SyncTarget[]} targets
     */
    sync: (targets) => runExclusive(() => syncSubjects(targets)),

    /** Makes the next sync download a trimmed subject in full. */
    resetSubject: (subject) =>
      runExclusive(() =>
        bank.applyChanges(subject, { summary: { cursor: undefined, isTrimmed: false } }),
      ),

    stop() {
      isStopped = true;
    },
  };
}
