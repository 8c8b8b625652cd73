/** An answer counts half as much once this many later ones were given in its chapter. */
const halfLifeAnswerCount = 20;
/** One right and one wrong answer, which keep a small sample away from 0% and 100%. */
const uniformPrior = { mean: 0.5, weight: 2 };
export const minMasteryAnswerCount = 5;
const weakMastery = 0.5;
const strongMastery = 0.75;

/**
 * @typedef {object} Evidence What a student's answers say about one chapter.
 * @property {number} answerCount Questions answered.
 * @property {number} totalWeight The sum of their recency weights.
 * @property {number} correctWeight The same sum over the correct ones.
 */
export const noEvidence = { answerCount: 0, totalWeight: 0, correctWeight: 0 };

/**
 * @param {{correct: boolean, at: string}[]} results The latest attempt at each question.
 * @returns {Evidence}
 */
export function weighResults(results) {
  const newestFirst = results
    .map(({ correct, at }) => ({ correct, timeMs: Date.parse(at) }))
    .sort((a, b) => b.timeMs - a.timeMs || a.correct - b.correct);
  const evidence = { ...noEvidence, answerCount: results.length };
  newestFirst.forEach(({ correct }, index) => {
    const weight = 0.5 ** (index / halfLifeAnswerCount);
    evidence.totalWeight += weight;
    if (correct) evidence.correctWeight += weight;
  });
  return evidence;
}

/** Groups `results` by chapter id, without those whose question is not in `entries`. */
export function groupResultsByChapter(entries, results) {
  const resultsById = new Map(results.map((result) => [result.questionId, result]));
  const resultsByChapterId = new Map();
  for (const { id, chapter } of entries) {
    if (!resultsById.has(id)) continue;
    if (!resultsByChapterId.has(chapter)) resultsByChapterId.set(chapter, []);
    resultsByChapterId.get(chapter).push(resultsById.get(id));
  }
  return resultsByChapterId;
}

/** @returns {Map<string, Evidence>} By chapter id, for the chapters that have an answer. */
export function collectEvidence(entries, results) {
  const groups = [...groupResultsByChapter(entries, results)];
  return new Map(groups.map(([chapterId, group]) => [chapterId, weighResults(group)]));
}

/** The mean and variance of the Beta posterior of the chance of a correct answer. */
export function estimateAbility({ totalWeight, correctWeight }, prior = uniformPrior) {
  const weight = totalWeight + prior.weight;
  const mean = (correctWeight + prior.mean * prior.weight) / weight;
  return { mean, variance: (mean * (1 - mean)) / (weight + 1) };
}

/** Mastery from 0 to 1 in whole percents, or null while there are too few answers to tell. */
export function getMastery(evidence = noEvidence) {
  if (evidence.answerCount < minMasteryAnswerCount) return null;
  return Math.round(100 * estimateAbility(evidence).mean) / 100;
}

/** The mastery of each chapter that has an answer, as an object keyed by chapter id. */
export function getMasteryByChapter(entries, results) {
  const pairs = [...collectEvidence(entries, results)];
  return Object.fromEntries(pairs.map(([id, evidence]) => [id, getMastery(evidence)]));
}

export function isWeakMastery(mastery) {
  return mastery !== null && mastery < weakMastery;
}

export function isStrongMastery(mastery) {
  return mastery !== null && mastery >= strongMastery;
}
