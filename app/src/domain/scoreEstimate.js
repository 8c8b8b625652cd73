import { getExamWeight } from './chapterRates.js';
import { estimateAbility, noEvidence } from './mastery.js';

export const minEstimateAnswerCount = 20;
/** The z-score of a two-sided 90% interval. */
const rangeZScore = 1.645;
/** The typical ability counts as this many answers in each chapter. */
const priorWeight = 10;

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export function countAnswers(evidenceByChapterId) {
  return sumBy([...evidenceByChapterId.values()], (evidence) => evidence.answerCount);
}

export function listLeafChapters(chapters) {
  return chapters.filter(({ id }) => !chapters.some(({ parentId }) => parentId === id));
}

/**
 * The ability in an average chapter, as in a random-effects model: a chapter counts for less than
 * `priorWeight` answers however many it has, because a practice by gap oversamples the weak ones.
 */
function estimateTypicalAbility(evidenceByChapterId) {
  const evidences = [...evidenceByChapterId.values()];
  const getScale = ({ totalWeight }) => priorWeight / (totalWeight + priorWeight);
  return estimateAbility({
    totalWeight: sumBy(evidences, (evidence) => getScale(evidence) * evidence.totalWeight),
    correctWeight: sumBy(evidences, (evidence) => getScale(evidence) * evidence.correctWeight),
  });
}

/**
 * Estimates a paper's score as each chapter's marks times the student's ability in it. A chapter
 * with few answers is shrunk towards their typical ability, which widens the range.
 *
 * @param {Map<string, import('./mastery').Evidence>} evidenceByChapterId
 * @returns {{score: number, low: number, high: number} | null} Null with too few answers.
 */
export function estimateScore({ chapters, fullMarks }, evidenceByChapterId) {
  if (countAnswers(evidenceByChapterId) < minEstimateAnswerCount) return null;
  const typical = estimateTypicalAbility(evidenceByChapterId);
  const leaves = listLeafChapters(chapters);
  const totalExamWeight = sumBy(leaves, ({ id }) => getExamWeight(id, chapters));
  const parts = leaves.map(({ id }) => {
    const evidence = evidenceByChapterId.get(id) ?? noEvidence;
    const marks = (fullMarks * getExamWeight(id, chapters)) / totalExamWeight;
    const priorMarks = (marks * priorWeight) / (evidence.totalWeight + priorWeight);
    return {
      marks,
      priorMarks,
      ...estimateAbility(evidence, { mean: typical.mean, weight: priorWeight }),
    };
  });

  const score = sumBy(parts, ({ marks, mean }) => marks * mean);
  const chapterVariance = sumBy(parts, ({ marks, variance }) => marks ** 2 * variance);
  const sharedVariance = sumBy(parts, ({ priorMarks }) => priorMarks) ** 2 * typical.variance;
  const margin = rangeZScore * Math.sqrt(chapterVariance + sharedVariance);
  return {
    score: Math.round(score),
    low: Math.max(Math.round(score - margin), 0),
    high: Math.min(Math.round(score + margin), fullMarks),
  };
}
