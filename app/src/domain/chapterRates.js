import { estimateAbility, noEvidence } from './mastery.js';

// Chosen on the tuning cohort of bench/scenarios/drill.js.
const gapExponent = 12;
const uncertaintyBonus = 1;
/** The share of a practice that is spread evenly over the chapters. */
const explorationShare = 0.1;

/** Keeps a chapter without a syllabus weight, such as Unsorted, from counting for nothing. */
const minChapterWeight = 0.1;

/** A chapter's percent of the marks. A parent's own questions count like an average child. */
export function getExamWeight(chapterId, chapters) {
  const weight = chapters.find(({ id }) => id === chapterId)?.weight ?? 0;
  const childCount = chapters.filter(({ parentId }) => parentId === chapterId).length;
  return Math.max(weight / Math.max(childCount, 1), minChapterWeight);
}

/**
 * Returns each chapter's expected share of a practice, by id. It rises with the chance of a wrong
 * answer, with the uncertainty of that chance, and with the chapter's marks.
 *
 * @param {Map<string, import('./mastery').Evidence>} evidenceByChapterId
 */
export function computeChapterRates(chapterIds, chapters, evidenceByChapterId) {
  const needs = chapterIds.map((id) => {
    const { mean, variance } = estimateAbility(evidenceByChapterId.get(id) ?? noEvidence);
    const gap = 1 - mean + uncertaintyBonus * Math.sqrt(variance);
    return gap ** gapExponent * Math.sqrt(getExamWeight(id, chapters));
  });
  const totalNeed = needs.reduce((sum, need) => sum + need, 0);
  const getRate = (need) =>
    ((1 - explorationShare) * need) / totalNeed + explorationShare / chapterIds.length;
  return new Map(chapterIds.map((id, index) => [id, getRate(needs[index])]));
}
