import { getAccuracy } from './progress';

// A chapter is weak below this accuracy, once enough of its questions were answered to tell.
const weakAccuracy = 0.5;
const minAnsweredCountForWeak = 5;

/**
 * @typedef {object} SyllabusNode
 * @property {object} chapter
 * @property {SyllabusNode[]} children
 * @property {string[]} chapterIds The chapter's id and its children's.
 * @property {number} totalCount Questions in the chapter and its children.
 * @property {number} doneCount Those that were answered at least once.
 * @property {number | null} accuracy The share of those whose latest answer was correct.
 * @property {boolean} isWeak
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
  const correctByQuestionId = new Map(results.map((result) => [result.questionId, result.correct]));
  const countsByChapterId = new Map();
  for (const { id, chapter } of entries) {
    const counts = countsByChapterId.get(chapter) ?? { total: 0, done: 0, correct: 0 };
    counts.total += 1;
    if (correctByQuestionId.has(id)) counts.done += 1;
    if (correctByQuestionId.get(id)) counts.correct += 1;
    countsByChapterId.set(chapter, counts);
  }
  return countsByChapterId;
}

/**
 * @param {object[]} chapters In syllabus order.
 * @param {{id: string, chapter: string}[]} entries The questions to count.
 * @param {{questionId: string, correct: boolean}[]} results The latest attempt at each question.
 * @returns {SyllabusNode[]}
 */
export function buildSyllabusTree(chapters, entries, results) {
  const countsByChapterId = countByChapter(entries, results);

  function buildNode(chapter) {
    const children = chapters.filter(({ parentId }) => parentId === chapter.id).map(buildNode);
    const chapterIds = [chapter.id, ...children.map((child) => child.chapter.id)];
    const sumCounts = (name) =>
      chapterIds.reduce((sum, id) => sum + (countsByChapterId.get(id)?.[name] ?? 0), 0);
    const doneCount = sumCounts('done');
    const accuracy = getAccuracy(sumCounts('correct'), doneCount);
    const isWeak = doneCount >= minAnsweredCountForWeak && accuracy < weakAccuracy;
    const totalCount = sumCounts('total');
    return { chapter, children, chapterIds, totalCount, doneCount, accuracy, isWeak };
  }

  return chapters.filter(({ parentId }) => !parentId).map(buildNode);
}
