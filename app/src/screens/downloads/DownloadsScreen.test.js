import { buildMaterial } from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../testing/device';
import { createSessionServer, openSession, replayFields } from '../../testing/openSession';
import { openTab, press, renderApp } from '../../testing/renderApp';
import { findPlayer } from '../../testing/video';

function openReplay() {
  const materials = [buildMaterial({ sessionId: 'session-1' })];
  return openSession(createSessionServer(replayFields, { materials }));
}

async function openDownloads() {
  await openTab('Me');
  await press(/^Downloads/);
}

/** Saves a replay and a handout, restarts the app and opens Downloads. */
async function openSavedDownloads() {
  const app = await openReplay();
  await press('Save');
  await press('Save Formula sheet for offline');
  await screen.findByText(/Saved offline/);
  await app.restartApp();
  await openDownloads();
  return { ...app, listPaths: () => [...app.services.files.urlsByPath.keys()] };
}

/** Starts a replay's download, which stays at 40% until it is aborted. */
async function startSlowDownload() {
  const app = await openReplay();
  app.services.files.download.mockImplementation((_userId, _name, _url, { onProgress, signal }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await press('Save');
  return app;
}

async function returnToForeground() {
  await changeAppState('background');
  await changeAppState('active');
}

it('leads to the courses while it is empty', async () => {
  await renderApp();
  await openDownloads();

  await press('Go to courses');

  expect(await screen.findByRole('radio', { name: 'Specialised' })).toBeOnTheScreen();
});

it('lists replays and handouts with their sizes', async () => {
  await openSavedDownloads();

  expect(await screen.findByText('312.4 MB on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Limits and continuity.*310.0 MB/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Formula sheet.*2.4 MB/ })).toBeEnabled();
});

it('plays a saved replay offline', async () => {
  const { server } = await openSavedDownloads();
  act(() => server.setOnline(false));

  await press(/^Limits and continuity/);

  expect((await findPlayer()).source.uri).toMatch(/^file:.*replays\/session-1\.mp4$/);
});

it('deletes a replay after asking', async () => {
  const { listPaths } = await openSavedDownloads();

  await press('Remove Limits and continuity from this phone');
  await press('Delete');

  await screen.findByText('2.4 MB on this phone');
  expect(listPaths()).toEqual([expect.stringContaining('materials/')]);
});

it('removes the files of a revoked course', async () => {
  const { server, listPaths } = await openSavedDownloads();
  server.state.courses[0].isOwned = false;

  await returnToForeground();

  await screen.findByText('Nothing saved yet');
  expect(listPaths()).toEqual([]);
});

it('removes the files of a course that is no longer visible', async () => {
  const { server, listPaths } = await openSavedDownloads();
  server.fail('GET /courses/:id', 404, 'course_not_found');

  await returnToForeground();

  await waitFor(() => expect(listPaths()).toEqual([]));
});

it('removes a deleted material and keeps the replay', async () => {
  const { server, listPaths } = await openSavedDownloads();
  server.state.materials = [];

  await returnToForeground();

  await screen.findByText('310.0 MB on this phone');
  expect(listPaths()).toEqual([expect.stringContaining('replays/')]);
});

it('keeps its files while the server fails', async () => {
  const { server, listPaths } = await openSavedDownloads();
  server.fail('GET /courses/:id');

  await returnToForeground();

  expect(listPaths()).toHaveLength(2);
});

it('cancels a download that shows its progress', async () => {
  await startSlowDownload();

  await press('Stop downloading, 40% done');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('does not list a download that a kill interrupted', async () => {
  const { services, restartApp } = await openReplay();
  services.files.download.mockReturnValue(new Promise(() => {}));
  await press('Save');
  await waitFor(() => expect(services.files.download).toHaveBeenCalled());

  await restartApp();
  await openDownloads();

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});
