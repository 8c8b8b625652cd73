import { findNextSession, getCountdown, getMaterialFileName, selectCourses } from './course';

const now = new Date('2026-06-01T10:00:00Z');
const buildSession = (time, state) => ({
  startAt: `2026-06-01T${time}:00Z`,
  durationMin: 90,
  state,
});

describe('findNextSession', () => {
  it('prefers a live session to an earlier scheduled one', () => {
    const sessions = [buildSession('09:30', 'scheduled'), buildSession('10:30', 'live')];

    expect(findNextSession(sessions, now)).toBe(sessions[1]);
  });

  it('keeps a session whose teacher is late', () => {
    const sessions = [buildSession('09:50', 'scheduled'), buildSession('12:00', 'scheduled')];

    expect(findNextSession(sessions, now)).toBe(sessions[0]);
  });

  it('skips sessions that are missed, ended or cancelled', () => {
    const sessions = [
      buildSession('08:30', 'scheduled'),
      buildSession('09:30', 'ended'),
      buildSession('11:00', 'cancelled'),
    ];

    expect(findNextSession(sessions, now)).toBeUndefined();
  });
});

it.each([
  ['2026-06-01T09:59:00Z', { unit: 'due', count: 0 }],
  ['2026-06-01T10:59:59Z', { unit: 'seconds', count: 3599 }],
  ['2026-06-01T11:00:00Z', { unit: 'hours', count: 1 }],
  ['2026-06-04T09:00:00Z', { unit: 'days', count: 3 }],
])('getCountdown at 10:00 for %s is %o', (startAt, expected) => {
  expect(getCountdown(startAt, now)).toEqual(expected);
});

it('selectCourses puts owned courses first', () => {
  const courses = [{ isOwned: false }, { isOwned: true }];

  expect(selectCourses(courses, 'all')).toEqual([courses[1], courses[0]]);
});

it('getMaterialFileName keeps path and URL characters out of the name', () => {
  const material = { id: 'id', title: '../第1讲 100% #2', extension: 'pdf' };

  expect(getMaterialFileName(material)).toBe('materials/id/-第1讲-100-2.pdf');
});
