import { createTokenStore } from '@ashore/dev/standIns/tokenStore';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createReleasedServer,
  createReleasedStore,
  releasedKeys,
  startClockAfterRelease,
} from '../testing/releasedStore';
import { openTab, press, renderApp } from '../testing/renderApp';

startClockAfterRelease();

async function launchOnReleasedStore(server, replacements) {
  const keyValueStore = await createReleasedStore(replacements);
  const services = { keyValueStore, tokenStore: createTokenStore(keyValueStore) };
  return renderApp({ server, services, isSignedIn: false });
}

test('the store of release 0.1.0 opens offline, signed in, in its language and on its exam', async () => {
  const server = createReleasedServer();
  server.setOnline(false);
  await launchOnReleasedStore(server);

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
  await press(/Mock 1$/);

  expect(await screen.findByRole('radio', { name: /^D\. /, checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '答题卡' })).toBeOnTheScreen();
});

test.each(['{"truncated', '{}', '[null]'])(
  'the app opens and delivers its queue with %s in every other value',
  async (text) => {
    const server = createReleasedServer();
    const keys = releasedKeys.filter((key) => !/queue\/request|session(Token|User)/.test(key));

    await launchOnReleasedStore(server, Object.fromEntries(keys.map((key) => [key, text])));

    await openTab('Question Bank');
    await press('Maths I', 'radio');
    expect(await screen.findByText(/saved offline/)).toBeOnTheScreen();
    expect(server.state.reports).toHaveLength(1);
  },
);

test('a corrupt session user costs a sign-in and keeps the queue', async () => {
  const server = createReleasedServer();
  await launchOnReleasedStore(server, { 'device/sessionUser': '{}', 'device/language': 'en' });

  await press('Sign in or create account');

  await waitFor(() => expect(server.state.reports).toHaveLength(1));
});
