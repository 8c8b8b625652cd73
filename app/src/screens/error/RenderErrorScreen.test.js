import { act, screen, waitFor } from '@testing-library/react-native';
import * as profileHeader from '../../components/me/ProfileHeader';
import { readLargeValue, writeLargeValue } from '../../storage/largeValue';
import { createUserStore } from '../../storage/userStore';
import { renderAppWithUnsentAttempt } from '../../testing/offlineWork';
import { openTab, press, renderApp } from '../../testing/renderApp';

test('an error while rendering shows a screen from which Try again recovers', async () => {
  const { services, restartApp } = await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('Disk I/O error'));
  await restartApp();
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleError.mockRestore();

  await press('Try again');

  expect(await screen.findByLabelText('Me')).toBeOnTheScreen();
});

test('an answer that was queued before a render error is sent after it', async () => {
  const { server, restartApp } = await renderAppWithUnsentAttempt();
  await restartApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const header = jest.spyOn(profileHeader, 'ProfileHeader').mockImplementation(() => {
    throw new Error('Cannot render');
  });
  await openTab('Me');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  header.mockRestore();
  consoleError.mockRestore();

  await act(async () => server.setOnline(true));
  await press('Try again');

  await waitFor(() => expect(server.state.attempts).toHaveLength(1));
});

test('downloading again ends an error that a stored snapshot causes, and keeps the queue', async () => {
  const { server, services, restartApp } = await renderAppWithUnsentAttempt();
  const store = createUserStore(services.keyValueStore, server.state.user.id);
  const snapshot = await readLargeValue(store, 'cache/snapshot/["plan"]');
  await writeLargeValue(store, 'cache/snapshot/["plan"]', { ...snapshot, data: {} });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await restartApp();
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleError.mockRestore();
  await act(async () => server.setOnline(true));

  await press('Download my data again');

  expect(await screen.findByLabelText('Me')).toBeOnTheScreen();
  await waitFor(() => expect(server.state.attempts).toHaveLength(1));
});
