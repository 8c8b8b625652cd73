import {
  computeDonePercentToDate,
  countStartedDays,
  findLargestShare,
  findPhase,
  findWeekIndex,
} from './plan';

const plan = {
  phases: [
    { name: 'foundation', startDate: '2027-03-03', dayCount: 6 },
    { name: 'sprint', startDate: '2027-03-09', dayCount: 2 },
  ],
  weeks: [
    {
      startDate: '2027-03-01',
      tasks: [
        { date: '2027-03-03', done: true },
        { date: '2027-03-04', done: false },
      ],
    },
    { startDate: '2027-03-08', tasks: [{ date: '2027-03-08', done: false }] },
  ],
};

test.each([
  ['2027-02-01', 0],
  ['2027-03-07', 0],
  ['2027-03-08', 1],
  ['2028-01-01', 1],
])('findWeekIndex of %s is %d', (date, expected) => {
  expect(findWeekIndex(plan, date)).toBe(expected);
});

test.each([
  ['2027-03-08', 'foundation'],
  ['2027-03-09', 'sprint'],
  ['2027-03-11', undefined],
])('findPhase of %s is %s', (date, expected) => {
  expect(findPhase(plan, date)?.name).toBe(expected);
});

test.each([
  ['2027-03-01', 0],
  ['2027-03-03', 1],
  ['2027-04-01', 6],
])('countStartedDays on %s is %d', (today, expected) => {
  expect(countStartedDays(plan.phases[0], today)).toBe(expected);
});

test('computeDonePercentToDate ignores future tasks', () => {
  expect(computeDonePercentToDate(plan, '2027-03-04')).toBe(50);
});

test('findLargestShare returns null for equal shares', () => {
  expect(findLargestShare({ shares: [{ minutes: 60 }, { minutes: 60 }] })).toBeNull();
});
