import { buildCourse } from '@ashore/dev/fakeServer';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';
import { changeAppState, openKeyboard, windowMetrics } from '../../testing/device';
import { createSessionServer, openSession } from '../../testing/openSession';
import { goBack, press } from '../../testing/renderApp';
import { failVideo, findPlayer, loadVideo, queryVideo } from '../../testing/video';

const linkRoute = 'POST /sessions/:id/playback-link';
const { insets } = windowMetrics;

async function openClass(sessionFields, state) {
  const app = await openSession(createSessionServer(sessionFields, state));
  await waitFor(() => expect(app.server.chat.getConnectionCount()).toBe(1));
  return app;
}

async function openLiveClass(state) {
  const app = await openClass({ state: 'live' }, state);
  return { ...app, player: await loadVideo() };
}

function setSessionState(server, state, fields) {
  return act(async () => server.chat.setSessionState('session-1', state, fields));
}

afterEach(() => changeAppState('active'));

describe('before the class', () => {
  it('counts down', async () => {
    await openClass({ startAt: addMinutes(new Date(), 10).toISOString() });

    expect(screen.getByText(/^(10:00|9:\d\d)$/)).toBeOnTheScreen();
  });

  it('waits for a late teacher', async () => {
    await openClass({ startAt: addMinutes(new Date(), -2).toISOString() });

    expect(screen.getByText('Waiting for the teacher')).toBeOnTheScreen();
  });

  it('plays the stream when the teacher starts', async () => {
    const { server } = await openClass();

    await setSessionState(server, 'live');

    expect(await loadVideo()).toMatchObject({
      playing: true,
      source: { uri: 'http://ashore.test/media/link-1/index.m3u8', contentType: 'hls' },
    });
  });

  it('follows a cancellation', async () => {
    const { server } = await openClass();

    await setSessionState(server, 'cancelled');

    expect(await screen.findByText('This class was cancelled')).toBeOnTheScreen();
  });
});

describe('during the class', () => {
  it('shows the viewer count', async () => {
    await openLiveClass({ viewerCount: 1284 });

    expect(await screen.findByText('1,284')).toBeOnTheScreen();
  });

  it('is muted for its teacher', async () => {
    const { player } = await openLiveClass({ courses: [buildCourse({ isTeaching: true })] });

    await waitFor(() => expect(player.muted).toBe(true));
  });

  it('reconnects by itself after a renewed link fails too', async () => {
    await openLiveClass();
    await failVideo();
    await failVideo();

    expect(screen.getByText('Reconnecting to the class…')).toBeOnTheScreen();
    expect((await findPlayer()).source.uri).toContain('link-3');
  });

  it('retries until the stream is ready', async () => {
    const server = createSessionServer({ state: 'live' });
    const restore = server.fail(linkRoute, 503, 'stream_not_ready');
    await openSession(server);
    await screen.findByText('Reconnecting to the class…');

    restore();

    expect((await loadVideo()).playing).toBe(true);
  });

  it('stops in the background', async () => {
    await openLiveClass();

    await changeAppState('background');

    expect(queryVideo()).toBeNull();
  });

  it('catches up with a new link on return to the foreground', async () => {
    await openLiveClass();
    await changeAppState('background');

    await changeAppState('active');

    expect((await findPlayer()).source.uri).toContain('link-2');
  });

  it('offers Play after the system stops the video', async () => {
    const { player } = await openLiveClass();
    await act(async () => player.pause());

    await press('Play');

    expect((await loadVideo()).playing).toBe(true);
  });

  it('keeps the player below the status bar', async () => {
    await openLiveClass();

    expect(screen.getByTestId('player-frame')).toHaveStyle({ paddingTop: insets.top });
  });

  it('lifts the input above the keyboard', async () => {
    await openLiveClass();

    await openKeyboard('screen', 300);

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 - insets.bottom });
  });
});

describe('full screen', () => {
  it('turns to landscape with the same player', async () => {
    const { services, player } = await openLiveClass();

    await press('Full screen');

    expect(services.orientation.lockLandscape).toHaveBeenCalledTimes(1);
    expect(await findPlayer()).toBe(player);
  });

  it('is left first by the back button, with the typed message kept', async () => {
    const { services } = await openLiveClass();
    await userEvent.type(screen.getByPlaceholderText('Message the class…'), 'Why');
    await press('Full screen');

    await goBack();

    expect(services.orientation.lockPortrait).toHaveBeenCalledTimes(1);
    expect(screen.getByDisplayValue('Why')).toBeOnTheScreen();
  });

  it('ends with the class', async () => {
    const { server, services } = await openLiveClass();
    await press('Full screen');

    await setSessionState(server, 'ended');

    expect(services.orientation.lockPortrait).toHaveBeenCalledTimes(1);
  });
});

describe('after the class', () => {
  it('says that the replay is being prepared', async () => {
    const { server } = await openLiveClass();

    await setSessionState(server, 'ended');

    expect(screen.getByText('The replay is being prepared.')).toBeOnTheScreen();
    expect(queryVideo()).toBeNull();
  });

  it('says when the class left no video', async () => {
    const { server } = await openClass({ state: 'ended' });

    await setSessionState(server, 'ended', { isReplayMissing: true });

    expect(await screen.findByText(/There is no replay/)).toBeOnTheScreen();
    expect(screen.queryByText('The replay is being prepared.')).toBeNull();
  });

  it('offers the replay once it is ready', async () => {
    const { server } = await openClass({ state: 'ended', replaySeconds: 5400 });
    await setSessionState(server, 'replay_ready');

    await press('Watch replay');

    expect((await findPlayer()).source.uri).toContain('replay.mp4');
  });
});
