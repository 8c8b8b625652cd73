import { buildCourse, buildSession, createFakeServer } from '@ashore/dev/fakeServer';
import { createFakeNotifier } from '@ashore/dev/standIns/notifier';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

/** Wednesday 2 June 2027, at a local time. */
export const getWednesdayTime = (hour, minute = 0) => new Date(2027, 5, 2, hour, minute);

/** Starts each test's clock on that Wednesday at 9:00. */
export function startClockOnWednesday() {
  beforeEach(() => {
    jest.useFakeTimers({ now: getWednesdayTime(9), advanceTimers: true });
  });
  afterEach(() => jest.useRealTimers());
}

/** A session of the owned course on that Wednesday. */
export function buildSessionAt(hour, fields) {
  return buildSession({ startAt: getWednesdayTime(hour).toISOString(), ...fields });
}

/** Renders the app for the owner of a course with one session, on that Wednesday at 10:00. */
export async function renderAppWithCourse({ permission = 'granted', ...state } = {}) {
  const notifier = createFakeNotifier({ state: { permission } });
  const courses = [buildCourse({ isOwned: true })];
  const server = createFakeServer({ courses, sessions: [buildSessionAt(10)], ...state });
  return { ...(await renderApp({ server, services: { notifier } })), notifier };
}

/** Waits until the phone has scheduled notifications at exactly these Dates. */
export async function expectFireTimes(notifier, expectedTimes) {
  await waitFor(() => {
    const actual = notifier.state.scheduled.map(({ fireAt }) => fireAt).sort();
    expect(actual).toEqual(expectedTimes.map((time) => time.toISOString()));
  });
}
