import { countPastQuestions, getExamTrend } from './examTrends';
import { collectEvidence, getMastery } from './mastery';
import { countAnswers, estimateScore, listLeafChapters } from './scoreEstimate';

/**
 * @typedef {object} SubjectInsights
 * @property {import('./studentSubjects').StudentSubject} subject
 * @property {number} answerCount
 * @property {ReturnType<typeof estimateScore>} estimate
 * @property {object[]} chapters `{chapter, answerCount, mastery, trend}` for each leaf chapter.
 */

/** @returns {SubjectInsights} */
export function buildSubjectInsights(subject, entries, results) {
  const evidenceByChapterId = collectEvidence(entries, results);
  const pastCounts = countPastQuestions(entries);
  return {
    subject,
    answerCount: countAnswers(evidenceByChapterId),
    estimate: estimateScore(subject, evidenceByChapterId),
    chapters: listLeafChapters(subject.chapters).map((chapter) => ({
      chapter,
      answerCount: evidenceByChapterId.get(chapter.id)?.answerCount ?? 0,
      mastery: getMastery(evidenceByChapterId.get(chapter.id)),
      trend: getExamTrend(pastCounts, [chapter.id]),
    })),
  };
}

/** The chapters of all subjects that have a mastery, the lowest first, each with its `subject`. */
export function rankChaptersByMastery(insights) {
  return insights
    .flatMap(({ subject, chapters }) => chapters.map((item) => ({ ...item, subject })))
    .filter(({ mastery }) => mastery !== null)
    .sort((a, b) => a.mastery - b.mastery);
}
