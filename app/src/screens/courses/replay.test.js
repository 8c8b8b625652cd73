import { buildMessage } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../testing/device';
import {
  createSessionServer,
  navigateToSession,
  openSession,
  replayFields,
} from '../../testing/openSession';
import { goBack, openTab, press, renderApp } from '../../testing/renderApp';
import { failVideo, findPlayer, loadVideo, playUntil, queryVideo } from '../../testing/video';

const savedPosition = { seconds: 1930, at: '2026-06-01T02:00:00Z' };

async function openReplay(sessionFields, state) {
  const app = await openSession(createSessionServer({ ...replayFields, ...sessionFields }, state));
  return { ...app, player: await loadVideo() };
}

function waitForServerSeconds(server, expected) {
  return waitFor(() => expect(server.state.sessions[0].position?.seconds).toBe(expected));
}

afterEach(() => changeAppState('active'));

describe('the controls', () => {
  it('change the speed', async () => {
    const { player } = await openReplay();

    await press('1.5×', 'radio');

    expect(player.playbackRate).toBe(1.5);
  });

  it('step to the next speed in full screen', async () => {
    const { player } = await openReplay();
    await press('Full screen');

    await press('Speed 1×, change');

    expect(player.playbackRate).toBe(1.25);
  });

  it('rewind no further than the start', async () => {
    const { player } = await openReplay();
    await playUntil(4);

    await press('Rewind 10 seconds');

    expect(player.currentTime).toBe(0);
  });

  it('seek to where the bar is released', async () => {
    const { player } = await openReplay();
    const slider = screen.getByRole('slider');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 200 } } });

    fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 110, locationX: 10 } });
    fireEvent(slider, 'responderRelease', { nativeEvent: { pageX: 200 } });

    expect(player.currentTime).toBe(2700);
  });

  it('seek under a screen reader', async () => {
    const { player } = await openReplay();
    const event = { nativeEvent: { actionName: 'increment' } };

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', event);

    expect(player.currentTime).toBe(10);
  });

  it('hide during playback and return on a tap', async () => {
    await openReplay();

    await press('Show player controls');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('play a finished replay from its start', async () => {
    const { player } = await openReplay();
    await playUntil(5399);
    await act(async () => player.emit('playToEnd'));

    await press('Play');

    expect(player).toMatchObject({ currentTime: 0, playing: true });
  });
});

describe('the position', () => {
  it('resumes from another device, although the course is cached', async () => {
    const server = createSessionServer(replayFields);
    await renderApp({ server });
    await openTab('Courses');
    await press(/^Calculus from the ground up/);
    await screen.findByRole('button', { name: /^Limits and continuity/ });
    server.state.sessions[0].position = savedPosition;

    await press(/^Limits and continuity/);

    expect((await loadVideo()).currentTime).toBe(1930);
    expect(screen.getByText('Resumed from 32:10')).toBeOnTheScreen();
  });

  it('returns to 0 on Start over', async () => {
    const { player } = await openReplay({ position: savedPosition });

    await press('Start over');

    expect(player.currentTime).toBe(0);
  });

  it('is sent on leaving the screen', async () => {
    const { server } = await openReplay();
    await playUntil(75);

    await goBack();

    await waitForServerSeconds(server, 75);
  });

  it('is sent, and the video pauses, in the background', async () => {
    const { server, player } = await openReplay();
    await playUntil(75);

    await changeAppState('background');

    expect(player.playing).toBe(false);
    await waitForServerSeconds(server, 75);
  });

  it('survives a restart without having reached the server', async () => {
    const { server, restartApp } = await openReplay({ position: savedPosition });
    server.fail('PUT /sessions/:id/position');
    await playUntil(2000);
    await press('Pause');

    await restartApp();
    await navigateToSession();

    expect((await loadVideo()).currentTime).toBe(2000);
  });
});

describe('after a player error', () => {
  it('continues with a new link at the same position and speed', async () => {
    await openReplay();
    await press('2×', 'radio');
    await playUntil(75);

    await failVideo();

    expect(await loadVideo()).toMatchObject({
      source: { uri: 'http://ashore.test/media/link-2/replay.mp4' },
      currentTime: 75,
      playbackRate: 2,
      playing: true,
    });
  });

  it('asks for a new link only once', async () => {
    const { server } = await openReplay();
    await failVideo();

    await failVideo();

    expect(screen.getByText('Couldn’t play this replay')).toBeOnTheScreen();
    expect(server.state.playbackLinkCount).toBe(2);
  });

  it('renews again a link that had worked', async () => {
    await openReplay();
    await failVideo();
    await loadVideo();
    for (const seconds of [1, 2, 3, 4]) await playUntil(seconds);

    await failVideo();

    expect((await findPlayer()).source.uri).toContain('link-3');
  });

  it('shows Buy if the new link is refused with 403', async () => {
    const { server } = await openReplay();
    server.state.courses[0].isOwned = false;

    await failVideo();

    expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
    expect(queryVideo()).toBeNull();
  });

  it('continues when the connection returns', async () => {
    const { server } = await openReplay();
    await playUntil(75);
    act(() => server.setOnline(false));
    await failVideo();
    await screen.findByText('Save a replay to watch it without a connection.');

    act(() => server.setOnline(true));

    expect((await loadVideo()).currentTime).toBe(75);
  });
});

describe('an answered question', () => {
  const question = { text: 'Why the cubic term?', isQuestion: true, answered: true };

  it('jumps to its moment', async () => {
    const messages = [buildMessage(1, { ...question, offsetSeconds: 760 })];
    const { player } = await openReplay({}, { messages });

    await press('Why the cubic term?, play from 12:40');

    expect(player.currentTime).toBe(760);
  });

  it('shows the written reply', async () => {
    const messages = [buildMessage(1, { ...question, reply: 'Match the denominator.' })];

    await openReplay({}, { messages });

    expect(await screen.findByText('Match the denominator.')).toBeOnTheScreen();
  });
});
