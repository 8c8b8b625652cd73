import { buildWeek } from './timetable';

/** A session on Sunday 6 June 2027, at a local time. */
function buildSession(hour, minute, durationMin = 90) {
  const startAt = new Date(2027, 5, 6, hour, minute).toISOString();
  return { startAt, durationMin, state: 'scheduled' };
}

const getSundayBlocks = (sessions) => buildWeek(sessions, '2027-06-02').days[6].blocks;

test('a Sunday ends its week', () => {
  const { days } = buildWeek([], '2027-06-06');

  expect([days[0].date, days[6].date]).toEqual(['2027-05-31', '2027-06-06']);
});

test('overlapping sessions share a block', () => {
  const actual = getSundayBlocks([buildSession(10, 0), buildSession(11, 0)]);

  expect(actual).toMatchObject([{ startMinute: 600, endMinute: 750, sessions: { length: 2 } }]);
});

test('consecutive sessions have a block each', () => {
  expect(getSundayBlocks([buildSession(10, 0), buildSession(11, 30)])).toHaveLength(2);
});

test('a session that passes midnight ends at the bottom of its day', () => {
  expect(getSundayBlocks([buildSession(22, 0, 180)])).toMatchObject([{ endMinute: 1440 }]);
});

test('the hours widen to fit early and late sessions', () => {
  const actual = buildWeek([buildSession(3, 30), buildSession(20, 0)], '2027-06-02');

  expect(actual).toMatchObject({ startHour: 2, endHour: 22 });
});
