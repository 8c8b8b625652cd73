import { findCompletedTask, getPracticeWork } from './planWork';

const today = '2027-03-02';
const tasks = [
  { id: 'yesterday', date: '2027-03-01', kind: 'drill', refId: 'limits' },
  { id: 'part-1', date: today, kind: 'drill', refId: 'limits', done: true },
  { id: 'part-2', date: today, kind: 'drill', refId: 'limits' },
  { id: 'review', date: today, kind: 'review' },
].map((task) => ({ subject: 'maths', ...task }));
const plan = { weeks: [{ startDate: '2027-03-01', tasks }] };

test.each([
  [{ chapterIds: ['limits'] }, 'part-2'],
  [{ chapterIds: ['limits'], taskId: 'yesterday' }, 'yesterday'],
  [{ isRedo: true }, 'review'],
  [{ isRedo: true, questionIds: ['a', 'b'] }, 'review'],
  [{ chapterIds: ['series'] }, undefined],
  [{ isRedo: true, subject: 'english' }, undefined],
])('the practice %j completes the task %s', (request, expected) => {
  const work = getPracticeWork({ subject: 'maths', ...request });

  expect(findCompletedTask(plan, work, today)?.id).toBe(expected);
});

test('a redo of one chosen question is not plan work', () => {
  expect(getPracticeWork({ subject: 'maths', isRedo: true, questionIds: ['a'] })).toBeUndefined();
});
