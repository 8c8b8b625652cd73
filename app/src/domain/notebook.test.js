import notebookCases from '@ashore/common/testdata/notebookCases.json';
import fc from 'fast-check';

import { applyNotebookEvents, countByChapter, groupBySubject } from './notebook';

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

test('counts by chapter in the given subject order, the largest count first', () => {
  const items = [
    { subject: 'dropped', chapter: 'trees' },
    { subject: 'maths', chapter: 'limits' },
    { subject: 'maths', chapter: 'matrices' },
    { subject: 'maths', chapter: 'matrices' },
    { subject: 'politics', chapter: 'dialectics' },
  ];

  expect(countByChapter(items, ['politics', 'maths'])).toEqual([
    { subject: 'politics', chapter: 'dialectics', count: 1 },
    { subject: 'maths', chapter: 'matrices', count: 2 },
    { subject: 'maths', chapter: 'limits', count: 1 },
    { subject: 'dropped', chapter: 'trees', count: 1 },
  ]);
});

describe('properties', () => {
  const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1 });
  // Few distinct times, so that ties are common. The result is in `(at, id)` order.
  const eventLists = fc
    .array(
      fc.record({
        kind: fc.constantFrom('attempt', 'attempt', 'attempt', 'delete', 'mark'),
        questionId: fc.constantFrom('a', 'b'),
        correct: fc.boolean(),
        isRedo: fc.boolean(),
        mastered: fc.boolean(),
      }),
      { maxLength: 24, size: 'max' },
    )
    .map((events) =>
      events.map((event, index) => ({
        ...event,
        id: `event-${100 + index}`,
        at: new Date(Math.floor(index / 3) * 1000).toISOString(),
      })),
    );
  const shuffle = (events) => fc.shuffledSubarray(events, { minLength: events.length });

  test('the order of delivery does not matter', () => {
    const pairs = eventLists.chain((events) => fc.tuple(fc.constant(events), shuffle(events)));
    assertProperty(pairs, ([events, shuffledEvents]) => {
      expect(applyNotebookEvents([], shuffledEvents)).toEqual(applyNotebookEvents([], events));
    });
  });

  test('a snapshot with the later events overlaid equals a replay of all events', () => {
    assertProperty(eventLists, fc.nat(24), (events, syncedCount) => {
      const snapshot = applyNotebookEvents([], events.slice(0, syncedCount));

      const actual = applyNotebookEvents(snapshot, events.slice(syncedCount));

      expect(actual).toEqual(applyNotebookEvents([], events));
    });
  });

  test('timesWrong counts the wrong attempts since the last deletion', () => {
    assertProperty(eventLists, (events) => {
      const ownEvents = events.filter(({ questionId }) => questionId === 'a');
      const expected = ownEvents
        .slice(ownEvents.findLastIndex(({ kind }) => kind === 'delete') + 1)
        .filter(({ kind, correct }) => kind === 'attempt' && !correct).length;

      const item = applyNotebookEvents([], events).find(({ questionId }) => questionId === 'a');

      expect(item?.timesWrong ?? 0).toBe(expected);
    });
  });
});
