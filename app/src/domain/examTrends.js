export const recentYearCount = 3;
const minRisingQuestionCount = 3;
/** The z-score of a one-sided test at the 5% level. */
const risingZScore = 1.645;

/** Counts past-paper questions by chapter id, apart for the latest exam years and the earlier ones. */
export function countPastQuestions(entries) {
  const pastEntries = entries.filter((entry) => entry.examYear);
  const years = [...new Set(pastEntries.map((entry) => entry.examYear))].sort((a, b) => b - a);
  const recentYears = years.slice(0, recentYearCount);
  const counts = { recent: new Map(), earlier: new Map() };
  for (const { chapter, examYear } of pastEntries) {
    const period = recentYears.includes(examYear) ? counts.recent : counts.earlier;
    period.set(chapter, (period.get(chapter) ?? 0) + 1);
  }
  return counts;
}

function measurePeriod(countsByChapterId, chapterIds) {
  const sumCounts = (ids) => ids.reduce((sum, id) => sum + (countsByChapterId.get(id) ?? 0), 0);
  const count = sumCounts(chapterIds);
  const totalCount = sumCounts([...countsByChapterId.keys()]);
  return { count, totalCount, share: totalCount === 0 ? null : count / totalCount };
}

/** A two-proportion z-test, so that a question or two more is not called a trend. */
function isSignificantRise(recent, earlier) {
  if (earlier.share === null || recent.count < minRisingQuestionCount) return false;
  const pooledShare = (recent.count + earlier.count) / (recent.totalCount + earlier.totalCount);
  const variance =
    pooledShare * (1 - pooledShare) * (1 / recent.totalCount + 1 / earlier.totalCount);
  return recent.share - earlier.share > risingZScore * Math.sqrt(variance);
}

/**
 * The share of past-paper questions in `chapterIds`. A share is null for a period without papers.
 *
 * @param {ReturnType<typeof countPastQuestions>} counts
 */
export function getExamTrend(counts, chapterIds) {
  const recent = measurePeriod(counts.recent, chapterIds);
  const earlier = measurePeriod(counts.earlier, chapterIds);
  return {
    recentShare: recent.share,
    earlierShare: earlier.share,
    isRising: isSignificantRise(recent, earlier),
  };
}
