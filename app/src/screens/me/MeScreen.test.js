import { buildAttempt, buildQuestion, createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { darkColors } from '@ashore/common/styles/colors.js';
import { changeAppState, openKeyboard, pressBackButton, windowMetrics } from '../../testing/device';
import { renderAppWithUnsentAttempt } from '../../testing/offlineWork';
import { openTab, press, renderApp } from '../../testing/renderApp';

async function renderMe(server) {
  const app = await renderApp({ server });
  await openTab('Me');
  return app;
}

async function typeName(name) {
  await press(/^Name/);
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

const findHeading = (name) => screen.findByRole('heading', { name });

test('shows the goal of the student', async () => {
  await renderMe();

  expect(await screen.findByText('Top-tier target · Academic · CS 408')).toBeOnTheScreen();
});

test('Edit opens the goal form', async () => {
  await renderMe();

  await press('Edit goal and plan');

  expect(await findHeading('Step 1 of 3')).toBeOnTheScreen();
});

test('the content clears the status bar', async () => {
  await renderMe();

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: windowMetrics.insets.top });
});

test('signing out removes the downloaded question figures', async () => {
  const { services } = await renderMe();
  await press('Sign out');

  await press('Yes, sign out');

  await waitFor(() => expect(services.figureStore.removeAll).toHaveBeenCalled());
});

describe('figures', () => {
  test('come from the server', async () => {
    const question = buildQuestion();
    const attempts = [true, true, true, false].map((correct) =>
      buildAttempt(question, { correct }),
    );
    await renderMe(createFakeServer({ questions: [question], attempts }));

    expect(await screen.findByLabelText('Questions, 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Correct, 75%')).toBeOnTheScreen();
  });

  test('include unsent attempts', async () => {
    await renderAppWithUnsentAttempt();

    expect(await screen.findByLabelText('Questions, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Day streak, 1')).toBeOnTheScreen();
  });

  test('load on Retry after a failure', async () => {
    const server = createFakeServer();
    const restoreRoute = server.fail('GET /me/progress', 400);
    await renderMe(server);
    await screen.findByText('Couldn’t load your figures.');
    restoreRoute();

    await press('Retry');

    expect(await screen.findByLabelText('Questions, 0')).toBeOnTheScreen();
  });
});

describe('the name', () => {
  test('is saved without surrounding spaces', async () => {
    const { server } = await renderMe();
    await typeName('  林晓 ');

    await press('Save');

    expect(await findHeading('林晓')).toBeOnTheScreen();
    expect(server.state.user.displayName).toBe('林晓');
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['林'.repeat(51), 'Use 50 characters or fewer.'],
  ])('"%s" is refused beside the field', async (name, expectedMessage) => {
    await renderMe();
    await typeName(name);

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('stays in the field when saving fails', async () => {
    const { server } = await renderMe();
    await typeName('Xiao');
    await act(async () => server.setOnline(false));

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Xiao');
  });

  test('is not discarded by the back button without a question', async () => {
    await renderMe();
    await typeName('Xiao');

    await pressBackButton();

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('has a sheet that rises above the keyboard', async () => {
    await renderMe();
    await press(/^Name/);

    await openKeyboard('overlay', 300);

    expect(screen.getByTestId('overlay')).toHaveStyle({
      paddingBottom: 300 - windowMetrics.insets.bottom,
    });
  });

  test('follows a change from another device on returning to the foreground', async () => {
    const { server } = await renderMe();
    await changeAppState('background');
    server.state.user.displayName = 'Xiao';

    await changeAppState('active');

    expect(await findHeading('Xiao')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a language changes the text and the account', async () => {
    const { server } = await renderMe();
    await press(/^Language/);

    await press('中文', 'radio');

    expect(await screen.findByText('退出登录')).toBeOnTheScreen();
    await waitFor(() => expect(server.state.user.language).toBe('zh'));
  });

  test('a language chosen offline reaches the account on reconnect', async () => {
    const { server } = await renderMe();
    await act(async () => server.setOnline(false));
    await press(/^Language/);
    await press('中文', 'radio');

    await act(async () => server.setOnline(true));

    await waitFor(() => expect(server.state.user.language).toBe('zh'));
  });

  test('the dark appearance outlasts a restart', async () => {
    const { restartApp } = await renderMe();
    await press(/^Appearance/);
    await press('Dark', 'radio');

    await restartApp();

    await screen.findByLabelText('Me');
    expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: darkColors.background });
  });

  test('the back button closes a sheet and stays on the tab', async () => {
    await renderMe();
    await press(/^Appearance/);

    await pressBackButton();

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Lin' })).toBeOnTheScreen();
  });

  test('a refused change can be discarded', async () => {
    const { server } = await renderAppWithUnsentAttempt();
    server.fail('POST /attempts', 400);
    await act(async () => server.setOnline(true));
    await press('Sync, 1 change not accepted');

    await press('Discard this change');
    await press('Discard');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
    expect(server.state.attempts).toEqual([]);
  });

  test('Sync now sends the waiting work', async () => {
    const { server } = await renderAppWithUnsentAttempt();
    const restoreRoute = server.fail('POST /attempts', 503);
    await act(async () => server.setOnline(true));
    await press('Sync, 1 change waiting');
    restoreRoute();

    await press('Sync now');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
    expect(server.state.attempts).toHaveLength(1);
  });
});
