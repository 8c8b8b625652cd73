import { fixedToken } from '@ashore/dev/fakeServer';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { windowMetrics } from '../../testing/device';
import { press, renderApp } from '../../testing/renderApp';

const signInLabel = 'Sign in or create account';
const renderSignedOut = () => renderApp({ isSignedIn: false });
const findTabBar = () => screen.findByLabelText('Me');

test('signing in stores the token and opens the app', async () => {
  const { services } = await renderSignedOut();

  await press(signInLabel);

  expect(await findTabBar()).toBeOnTheScreen();
  expect(await services.tokenStore.get()).toBe(fixedToken);
});

test('the hosted page receives the PKCE parameters and the language', async () => {
  const { services } = await renderSignedOut();
  services.authBrowser.authorize.mockResolvedValueOnce(null);

  await press(signInLabel);

  const [buildUrl] = services.authBrowser.authorize.mock.lastCall;
  expect(buildUrl({ redirectUri: 'ashore://auth', codeChallenge: 'c', state: 's' })).toBe(
    'http://ashore.test/auth/sign-in?redirectUri=ashore%3A%2F%2Fauth&codeChallenge=c&state=s&language=en',
  );
});

test('closing the hosted page shows no error and sends nothing', async () => {
  const { server, services } = await renderSignedOut();
  services.authBrowser.authorize.mockResolvedValueOnce(null);

  await press(signInLabel);

  expect(screen.getByRole('button', { name: signInLabel })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(server.requests).toEqual([]);
});

test('Retry after a server failure reuses the code, so the password is not asked again', async () => {
  const { server, services } = await renderSignedOut();
  const restoreRoute = server.fail('POST /auth/session', 503);
  await press(signInLabel);
  restoreRoute();

  await press('Retry');

  expect(await findTabBar()).toBeOnTheScreen();
  expect(services.authBrowser.authorize).toHaveBeenCalledTimes(1);
});

test('a refusal shows the message of the server', async () => {
  const { server } = await renderSignedOut();
  server.fail('POST /auth/session', 403, 'enrolment_closed', 'Enrolment is closed.');

  await press(signInLabel);

  expect(await screen.findByRole('alert')).toHaveTextContent('Enrolment is closed.');
});

test('Retry after a refusal opens the hosted page again', async () => {
  const { server, services } = await renderSignedOut();
  const restoreRoute = server.fail('POST /auth/session', 400, 'invalid_code');
  await press(signInLabel);
  restoreRoute();

  await press('Retry');

  expect(await findTabBar()).toBeOnTheScreen();
  expect(services.authBrowser.authorize).toHaveBeenCalledTimes(2);
});

test('the language link switches to Chinese, which outlasts a restart', async () => {
  const { restartApp } = await renderSignedOut();

  await press('中文');
  await restartApp();

  expect(await screen.findByRole('heading', { name: '上岸' })).toBeOnTheScreen();
});

test.each([
  ['Terms', 'http://ashore.test/terms?language=en'],
  ['Privacy', 'http://ashore.test/privacy?language=en'],
])('the %s link opens its hosted page', async (name, expectedUrl) => {
  const { services } = await renderSignedOut();

  await press(name, 'link');

  expect(services.authBrowser.openPage).toHaveBeenCalledWith(expectedUrl);
});

test('the content clears the status bar and the home indicator', async () => {
  await renderSignedOut();

  const { top, bottom } = windowMetrics.insets;
  const getStyle = (testId) => StyleSheet.flatten(screen.getByTestId(testId).props.style);
  expect(getStyle('sign-in-hero').paddingTop).toBeGreaterThan(top);
  expect(getStyle('screen-footer').paddingBottom).toBeGreaterThan(bottom);
});
