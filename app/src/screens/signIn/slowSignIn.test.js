import { createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';

// For the whole file: a test that renders the app after a switch back to real timers hangs.
jest.useFakeTimers();

const signInLabel = 'Sign in or create account';

test('a slow sign-in shows a spinner for 10 seconds and then a toast with Retry', async () => {
  const server = createFakeServer();
  server.override('POST /auth/session', () => new Promise(() => {}));
  await renderApp({ server, isSignedIn: false });

  fireEvent.press(screen.getByRole('button', { name: signInLabel }));
  await act(() => jest.advanceTimersByTimeAsync(9_900));
  expect(screen.getByRole('button', { name: signInLabel })).toBeBusy();
  expect(screen.queryByRole('alert')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByRole('alert')).toHaveTextContent('The server took too long.');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: signInLabel })).not.toBeBusy();
});
