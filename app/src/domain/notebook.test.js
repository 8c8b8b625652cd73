import notebookCases from '@ashore/common/testdata/notebookCases.json';

import { applyNotebookEvents, groupBySubject } from './notebook';

test.each(notebookCases)('$name', ({ events, expected }) => {
  const questionEvents = events.map((event) => ({ ...event, questionId: 'a' }));

  const actual = applyNotebookEvents([], questionEvents);

  expect(actual).toEqual(expected ? [{ questionId: 'a', ...expected }] : []);
});

test('groups by subject in the given order, the most overdue first', () => {
  const items = [
    { subject: 'dropped', lastWrongAt: '2027-01-04T00:00:00Z' },
    { subject: 'maths', lastWrongAt: '2027-01-01T00:00:00Z' },
    { subject: 'maths', lastWrongAt: '2027-01-02T00:00:00Z' },
    { subject: 'politics', lastWrongAt: '2027-01-01T00:00:00Z' },
  ];

  expect(groupBySubject(items, ['politics', 'english', 'maths'])).toEqual([
    { subject: 'politics', items: [items[3]] },
    { subject: 'maths', items: [items[1], items[2]] },
    { subject: 'dropped', items: [items[0]] },
  ]);
});
