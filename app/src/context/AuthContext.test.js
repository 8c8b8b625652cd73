import { fixedUser } from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../testing/device';
import { renderAppWithUnsentAttempt } from '../testing/offlineWork';
import { openTab, press, renderApp } from '../testing/renderApp';

const signInLabel = 'Sign in or create account';
const findSignInButton = () => screen.findByRole('button', { name: signInLabel });

async function expectNoUserData({ keyValueStore }) {
  await waitFor(async () => expect(await keyValueStore.getAllKeys()).toEqual([]));
}

async function renderMe() {
  const app = await renderApp();
  await openTab('Me');
  return app;
}

test('a signed-in app starts offline from the stored user', async () => {
  const { server, restartApp } = await renderMe();
  await act(async () => server.setOnline(false));

  await restartApp();
  await openTab('Me');

  expect(await screen.findByRole('heading', { name: 'Lin' })).toBeOnTheScreen();
});

test('a token that outlived an uninstall does not start a session', async () => {
  const { services, restartApp } = await renderApp({ isSignedIn: false });
  await services.tokenStore.set('token-of-the-last-install');

  await restartApp();

  expect(await findSignInButton()).toBeOnTheScreen();
});

test('an expired token returns to sign-in, and the queued work is sent after signing in', async () => {
  const { server } = await renderAppWithUnsentAttempt();
  server.state.isSessionValid = false;
  await act(async () => server.setOnline(true));
  await screen.findByText('Your session has ended. Sign in again to carry on.');

  await press(signInLabel);

  await waitFor(() => expect(server.state.attempts).toHaveLength(1));
});

test('another account neither sees nor sends the work of an expired one', async () => {
  const { server } = await renderAppWithUnsentAttempt();
  server.state.isSessionValid = false;
  await act(async () => server.setOnline(true));
  await findSignInButton();
  server.state.user = { ...fixedUser, id: 'another-user', displayName: 'Chen' };

  await press(signInLabel);
  await openTab('Me');

  expect(await screen.findByLabelText('Questions, 0')).toBeOnTheScreen();
  expect(server.state.attempts).toEqual([]);
});

test('an account deleted on another device is wiped from this one', async () => {
  const { server, services } = await renderMe();
  server.state.isAccountDeleted = true;

  await changeAppState('active');

  expect(await screen.findByText('This account has been deleted.')).toBeOnTheScreen();
  await expectNoUserData(services);
});

describe('signing out', () => {
  test('revokes the token and wipes the device', async () => {
    const { server, services } = await renderMe();

    await press('Sign out');
    await press('Yes, sign out');

    await findSignInButton();
    expect(server.state.isSessionValid).toBe(false);
    await expectNoUserData(services);
  });

  test('warns about unsent work, which Cancel keeps', async () => {
    await renderAppWithUnsentAttempt();
    await press('Sign out');
    await screen.findByText('1 change hasn’t been sent');

    await press('Cancel');

    expect(screen.getByRole('button', { name: 'Sync, 1 change waiting' })).toBeOnTheScreen();
  });

  test('works offline', async () => {
    const { services } = await renderAppWithUnsentAttempt();

    await press('Sign out');
    await press('Sign out anyway');

    await findSignInButton();
    await expectNoUserData(services);
  });
});

describe('deleting the account', () => {
  test('erases it on the server and on the device', async () => {
    const { server, services } = await renderMe();

    await press('Delete account');
    await press('Delete everything');

    await findSignInButton();
    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(server.state.isAccountDeleted).toBe(true);
    await expectNoUserData(services);
  });

  test('keeps the session when the request fails', async () => {
    const { server, services } = await renderMe();
    await act(async () => server.setOnline(false));

    await press('Delete account');
    await press('Delete everything');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(await services.tokenStore.get()).not.toBeNull();
  });
});
