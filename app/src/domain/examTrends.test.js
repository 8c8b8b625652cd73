import { countPastQuestions, getExamTrend } from './examTrends';

/** Papers of 20 questions from 2021 on, each with the given number on Limits. */
function getLimitsTrend(limitsCounts) {
  const entries = limitsCounts.flatMap((limitsCount, yearIndex) =>
    Array.from({ length: 20 }, (_, index) => ({
      examYear: 2021 + yearIndex,
      chapter: index < limitsCount ? 'limits' : 'other',
    })),
  );
  return getExamTrend(countPastQuestions(entries), ['limits']);
}

test('a clearly larger share is rising', () => {
  expect(getLimitsTrend([1, 1, 1, 4, 4, 4])).toEqual({
    recentShare: 0.2,
    earlierShare: 0.05,
    isRising: true,
  });
});

test('one question more is not a trend', () => {
  expect(getLimitsTrend([2, 2, 2, 2, 2, 3]).isRising).toBe(false);
});

test('nothing is rising without earlier papers', () => {
  expect(getLimitsTrend([1, 5, 9])).toMatchObject({ earlierShare: null, isRising: false });
});
