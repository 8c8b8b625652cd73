import { buildCourse, buildMaterial, buildSession, createFakeServer } from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, windowMetrics } from '../../testing/device';
import { goBack, openTab, press, renderApp } from '../../testing/renderApp';

const freeFields = { productId: undefined, priceLabel: '' };

async function openCourse(courseFields) {
  const server = createFakeServer({
    courses: [buildCourse(courseFields)],
    sessions: [buildSession()],
    materials: [
      buildMaterial(),
      buildMaterial({ id: 'material-2', title: 'Class notes', sessionId: 'session-1' }),
    ],
  });
  const app = await renderApp({ server });
  await openTab('Courses');
  await press(/Calculus/);
  await screen.findByRole('radio', { name: 'Syllabus' });
  return app;
}

async function openMaterials(courseFields = { isOwned: true }) {
  const app = await openCourse(courseFields);
  await press('Materials', 'radio');
  return app;
}

async function saveFormulaSheet() {
  await press('Save Formula sheet for offline');
  await screen.findByText(/Saved offline/);
}

describe('a course that is not owned', () => {
  it('keeps Back below the status bar and Buy above the home indicator', async () => {
    await openCourse();

    const { top, bottom } = windowMetrics.insets;
    expect(screen.getByRole('button', { name: 'Back' })).toHaveStyle({ top: top + 4 });
    expect(screen.getByTestId('screen-footer')).toHaveStyle({ paddingBottom: bottom + 12 });
  });

  it('shows Buy on its session', async () => {
    await openCourse();

    await press(/^Limits and continuity.*Locked$/);

    expect(await screen.findByText('Get the course to watch this class')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  it('lists materials without a way to open them', async () => {
    await openMaterials({ isOwned: false });

    expect(screen.getByText('Formula sheet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Formula sheet/ })).toBeNull();
  });

  it('is unlocked by joining when it is free', async () => {
    await openCourse(freeFields);

    await press('Join for free');

    expect(await screen.findByRole('button', { name: /^Limits.*Scheduled$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join for free' })).toBeNull();
  });

  it('says why joining was refused', async () => {
    const { server } = await openCourse(freeFields);
    server.state.courses[0].productId = 'course.calculus';

    await press('Join for free');

    expect(await screen.findByText('This course is no longer free.')).toBeOnTheScreen();
  });

  it('cannot be joined offline', async () => {
    const { server } = await openCourse(freeFields);

    act(() => server.setOnline(false));

    expect(screen.getByRole('button', { name: 'Join for free' })).toBeDisabled();
  });
});

describe('an owned course', () => {
  it('shows only the session’s own materials on a session', async () => {
    await openCourse({ isOwned: true });

    await press(/^Limits and continuity/);
    await press('Materials', 'radio');

    expect(await screen.findByRole('button', { name: /^Class notes/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Formula sheet/ })).toBeNull();
  });

  it('is locked on return to the foreground after a revocation', async () => {
    const { server } = await openCourse({ isOwned: true });
    await changeAppState('background');
    server.state.courses[0].isOwned = false;

    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  it('returns to the list on the back button', async () => {
    await openCourse({ isOwned: true });

    await goBack();

    expect(await screen.findByRole('radio', { name: 'Specialised' })).toBeOnTheScreen();
  });
});

describe('a material', () => {
  it('is downloaded through its signed link and opened', async () => {
    const { files } = (await openMaterials()).services;

    await press(/^Formula sheet/);

    await waitFor(() => expect(files.open).toHaveBeenCalledTimes(1));
    expect([...files.urlsByPath.values()]).toEqual([
      'http://ashore.test/media/material-1/material.pdf',
    ]);
  });

  it('opens offline once saved', async () => {
    const { server, services } = await openMaterials();
    await saveFormulaSheet();
    act(() => server.setOnline(false));

    await press(/^Formula sheet/);

    expect(services.files.open).toHaveBeenCalledTimes(1);
  });

  it('shows progress and can be cancelled', async () => {
    const { files } = (await openMaterials()).services;
    files.download.mockImplementation((userId, name, url, { onProgress, signal }) => {
      onProgress(0.4);
      return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
    });
    await press('Save Formula sheet for offline');
    await screen.findByText(/Downloading 40%/);

    await press('Stop downloading Formula sheet');

    expect(await screen.findByLabelText('Save Formula sheet for offline')).toBeOnTheScreen();
  });

  it('offers Retry after a failed download', async () => {
    const { files } = (await openMaterials()).services;
    files.download.mockRejectedValueOnce(new Error('disk full'));
    await press('Save Formula sheet for offline');

    await press('Retry');

    expect(await screen.findByText(/Saved offline/)).toBeOnTheScreen();
  });

  it('can be removed from the phone', async () => {
    const { files } = (await openMaterials()).services;
    await saveFormulaSheet();

    await press('Remove Formula sheet from this phone');

    expect(files.urlsByPath.size).toBe(0);
  });

  it('is wiped with the account', async () => {
    const { server, services } = await openMaterials();
    await saveFormulaSheet();
    server.state.isAccountDeleted = true;

    await changeAppState('active');

    await waitFor(() => expect(services.files.urlsByPath.size).toBe(0));
  });
});
