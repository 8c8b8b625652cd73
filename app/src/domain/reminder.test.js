import { addDays, addHours } from 'date-fns';
import { buildTargetReminder, findNextOccurrence, listPendingReminders } from './reminder';
import { planTriggers } from './reminderTriggers';

const now = new Date(2027, 5, 2, 9);
const buildTarget = (id, at, isActive = true) => ({ id, courseId: 'calculus', at, isActive });
const buildSwitch = (enabled, at) => ({ courseId: 'calculus', enabled, at });

function plan(list, targetsByType) {
  const fullList = { items: [], courses: [], ...list };
  return planTriggers(listPendingReminders(fullList, { live: [], ...targetsByType }, now), now);
}

test.each([
  ['none', null],
  ['daily', new Date(2027, 5, 3, 7, 30)],
  ['weekly', new Date(2027, 5, 7, 7, 30)],
])('finds the next occurrence of a past time with repeat %s', (repeat, expected) => {
  expect(findNextOccurrence(new Date(2027, 0, 4, 7, 30), repeat, now)).toEqual(expected);
});

describe('a homework reminder', () => {
  const items = [buildTargetReminder('homework', 'homework-1')];
  const dueAt = addHours(now, 30);

  test('fires 24 hours before the deadline by default', () => {
    const actual = plan({ items }, { homework: [buildTarget('homework-1', dueAt)] });

    expect(actual).toMatchObject([{ nextFireAt: addHours(now, 6) }]);
  });

  test('does not fire once its target is inactive', () => {
    expect(plan({ items }, { homework: [buildTarget('homework-1', dueAt, false)] })).toEqual([]);
  });
});

test('turning a course off silences an older bell', () => {
  const items = [{ ...buildTargetReminder('live', 'session-1'), at: addHours(now, -1) }];
  const live = [buildTarget('session-1', addHours(now, 1))];

  expect(plan({ items, courses: [buildSwitch(false, now)] }, { live })).toEqual([]);
});

test('keeps the soonest 64 notifications', () => {
  const live = Array.from({ length: 100 }, (_, index) =>
    buildTarget(`session-${index}`, addDays(now, 100 - index)),
  );

  const actual = plan({ courses: [buildSwitch(true, now)] }, { live });

  expect(actual).toHaveLength(64);
  expect([actual[0].id, actual.at(-1).id]).toEqual(['session-99', 'session-36']);
});

describe('a daily reminder', () => {
  const planDaily = (fireAt) =>
    plan({ items: [{ id: 'daily', type: 'custom', repeat: 'daily', enabled: true, fireAt }] });

  test('that starts within a day is one repeating trigger', () => {
    expect(planDaily(addHours(now, 23))).toMatchObject([{ repeat: 'daily' }]);
  });

  test('that starts later gets dated triggers, so it does not fire early', () => {
    const actual = planDaily(addDays(now, 3));

    expect(actual.slice(0, 2)).toMatchObject([
      { repeat: 'none', nextFireAt: addDays(now, 3) },
      { repeat: 'none', nextFireAt: addDays(now, 4) },
    ]);
  });
});
