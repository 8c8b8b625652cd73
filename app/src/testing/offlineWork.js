import { buildQuestions, createFakeServer } from '@ashore/dev/fakeServer';
import { act, screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from './renderApp';

/** Renders the app, goes offline and answers one question correctly, which stays in the queue. */
export async function renderAppWithUnsentAttempt() {
  const server = createFakeServer({
    questions: buildQuestions(2, { subject: 'politics', chapter: 'dialectics' }),
  });
  const app = await renderApp({ server });
  await openTab('Question Bank');
  await press(/^Practice \d+/);
  await press(/Second option/, 'radio');
  await act(async () => server.setOnline(false));
  await press('Submit');
  await screen.findByRole('button', { name: 'Next' });
  await app.restartApp();
  await openTab('Me');
  return app;
}
