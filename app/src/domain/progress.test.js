import { applyAttemptsToProgress, applyAttemptsToResults, countStreakDays } from './progress';

test.each([
  ['counts days that end today', ['2027-02-27', '2027-02-28', '2027-03-01'], 3],
  ['is still running when it ends yesterday', ['2027-02-27', '2027-02-28'], 2],
  ['restarts after a missed day', ['2027-02-27', '2027-03-01'], 1],
  ['is zero when it ended before yesterday', ['2027-02-27'], 0],
])('a streak %s', (_, studyDates, expected) => {
  expect(countStreakDays(studyDates, '2027-03-01')).toBe(expected);
});

test('an attempt counts on its date in the student’s time zone', () => {
  const firstDay = { date: '2027-03-01', attemptCount: 1, correctCount: 0 };
  const progress = { attemptCount: 1, correctCount: 0, studyDays: [firstDay] };
  const attempt = { correct: true, at: '2027-03-01T16:30:00Z' };

  expect(applyAttemptsToProgress(progress, [attempt], 'Asia/Shanghai')).toEqual({
    attemptCount: 2,
    correctCount: 1,
    studyDays: [firstDay, { date: '2027-03-02', attemptCount: 1, correctCount: 1 }],
  });
});

test('only a later attempt replaces a question’s result', () => {
  const buildResult = (questionId, day) => ({ questionId, correct: true, at: `2027-03-0${day}` });
  const results = [buildResult('a', 2), buildResult('b', 2)];

  const actual = applyAttemptsToResults(results, [buildResult('a', 1), buildResult('b', 3)]);

  expect(actual).toEqual([buildResult('a', 2), buildResult('b', 3)]);
});
