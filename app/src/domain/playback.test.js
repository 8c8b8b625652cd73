import { formatPlaybackTime, getLatestSessionState, getResumeSeconds } from './playback';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3600, '1:00:00'],
  [5404, '1:30:04'],
  [36_000, '10:00:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatPlaybackTime(seconds)).toBe(expected);
});

describe('getResumeSeconds', () => {
  it('takes the latest position, not the furthest, whatever its time zone', () => {
    const furthest = { seconds: 900, at: '2026-06-01T10:00:00+08:00' };
    const latest = { seconds: 300, at: '2026-06-01T03:00:00Z' };

    expect(getResumeSeconds([furthest, latest], 5400)).toBe(300);
  });

  it('starts at 0 without a position', () => {
    expect(getResumeSeconds([undefined, undefined], 5400)).toBe(0);
  });

  it.each([2, 5398, 6000])('starts a 5400-second replay at 0 from position %d', (seconds) => {
    expect(getResumeSeconds([{ seconds, at: '2026-06-01T03:00:00Z' }], 5400)).toBe(0);
  });
});

it.each([
  ['scheduled', undefined, 'scheduled'],
  ['scheduled', 'live', 'live'],
  ['replay_ready', 'live', 'replay_ready'],
])('a session cached as %s and reported as %s is %s', (cachedState, reportedState, expected) => {
  expect(getLatestSessionState(cachedState, reportedState)).toBe(expected);
});
