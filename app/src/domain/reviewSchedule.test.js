import { applyNotebookEvents } from './notebook';
import { countOverdueDays, sortByDueTime } from './reviewSchedule';

function buildAttempt(questionId, day, correct = false) {
  const at = `2027-03-${day}T04:00:00Z`;
  return { kind: 'attempt', id: `${questionId}${day}`, questionId, at, correct, isRedo: correct };
}

test.each([
  ['a day after a mistake', [buildAttempt('a', 10)], 9],
  ['three days after a correct redo', [buildAttempt('a', 10), buildAttempt('a', 18, true)], -1],
  [
    'a day after a mistake that follows a correct redo',
    [buildAttempt('a', 10), buildAttempt('a', 18, true), buildAttempt('a', 19)],
    0,
  ],
])('an item is due %s', (_, attempts, expected) => {
  const [item] = applyNotebookEvents([], attempts);

  expect(countOverdueDays(item, '2027-03-20', 'Asia/Shanghai')).toBe(expected);
});

test('overdue days are counted in the student’s time zone', () => {
  const item = { lastWrongAt: '2027-03-10T17:00:00Z' };

  expect(countOverdueDays(item, '2027-03-12', 'Asia/Shanghai')).toBe(0);
  expect(countOverdueDays(item, '2027-03-12', 'Europe/London')).toBe(1);
});

test('a correct redo moves the oldest mistake behind a newer one', () => {
  const attempts = [
    buildAttempt('old', 10),
    buildAttempt('new', 12),
    buildAttempt('old', 13, true),
  ];

  const actual = sortByDueTime(applyNotebookEvents([], attempts));

  expect(actual.map((item) => item.questionId)).toEqual(['new', 'old']);
});
