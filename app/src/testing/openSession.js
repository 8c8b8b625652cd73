import { buildCourse, buildSession, createFakeServer } from '@ashore/dev/fakeServer';
import { openTab, press, renderApp } from './renderApp';

/** The fields of a session with a 90-minute replay. */
export const replayFields = { state: 'replay_ready', replaySeconds: 5400 };

/** Goes from the tabs to the screen of `buildSession()`. */
export async function navigateToSession() {
  await openTab('Courses');
  await press(/^Calculus from the ground up/);
  await press(/^Limits and continuity/);
}

/** A fake server with one owned course and one session. `state` replaces more of its state. */
export function createSessionServer(sessionFields, state) {
  return createFakeServer({
    courses: [buildCourse({ isOwned: true })],
    sessions: [buildSession(sessionFields)],
    ...state,
  });
}

/** Renders the app against `server`, on the screen of its session. */
export async function openSession(server) {
  const app = await renderApp({ server });
  await navigateToSession();
  return app;
}
