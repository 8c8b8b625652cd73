import { countPastQuestions, getExamTrend } from './examTrends';
import { getMastery, groupResultsByChapter, isWeakMastery, weighResults } from './mastery';
import { matchFilter } from './questionSelection';

/**
 * @typedef {object} SyllabusNode
 * @property {object} chapter
 * @property {SyllabusNode[]} children
 * @property {string[]} chapterIds The chapter's id and its children's.
 * @property {number} totalCount Questions in the chapter and its children.
 * @property {number} doneCount Those that were answered at least once.
 * @property {number | null} mastery From 0 to 1; null while there are too few answers.
 * @property {boolean} isWeak
 * @property {boolean} isRising
 */

/** Returns `{examYear, questionCount}` for each past-paper year in `entries`, newest first. */
export function listExamYears(entries) {
  const counts = new Map();
  for (const { examYear } of entries) {
    if (examYear) counts.set(examYear, (counts.get(examYear) ?? 0) + 1);
  }
  return [...counts]
    .map(([examYear, questionCount]) => ({ examYear, questionCount }))
    .sort((first, second) => second.examYear - first.examYear);
}

function countByChapter(entries, results) {
  const answeredIds = new Set(results.map((result) => result.questionId));
  const countsByChapterId = new Map();
  for (const { id, chapter } of entries) {
    const counts = countsByChapterId.get(chapter) ?? { total: 0, done: 0 };
    counts.total += 1;
    if (answeredIds.has(id)) counts.done += 1;
    countsByChapterId.set(chapter, counts);
  }
  return countsByChapterId;
}

/**
 * @param {object[]} chapters In syllabus order.
 * @param {{id: string, chapter: string}[]} entries The subject's questions.
 * @param {{questionId: string, correct: boolean, at: string}[]} results Latest attempts.
 * @param {object} [filter] Narrows the counts only. See matchFilter.
 * @returns {SyllabusNode[]}
 */
export function buildSyllabusTree(chapters, entries, results, filter = {}) {
  const shownEntries = entries.filter((entry) => matchFilter(entry, filter));
  const countsByChapterId = countByChapter(shownEntries, results);
  const resultsByChapterId = groupResultsByChapter(entries, results);
  const pastCounts = countPastQuestions(entries);

  function buildNode(chapter) {
    const children = chapters.filter(({ parentId }) => parentId === chapter.id).map(buildNode);
    const chapterIds = [chapter.id, ...children.map((child) => child.chapter.id)];
    const sumCounts = (name) =>
      chapterIds.reduce((sum, id) => sum + (countsByChapterId.get(id)?.[name] ?? 0), 0);
    const mastery = getMastery(
      weighResults(chapterIds.flatMap((id) => resultsByChapterId.get(id) ?? [])),
    );
    return {
      chapter,
      children,
      chapterIds,
      mastery,
      totalCount: sumCounts('total'),
      doneCount: sumCounts('done'),
      isWeak: isWeakMastery(mastery),
      isRising: getExamTrend(pastCounts, chapterIds).isRising,
    };
  }

  return chapters.filter(({ parentId }) => !parentId).map(buildNode);
}
