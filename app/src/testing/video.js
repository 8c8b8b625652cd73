import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    currentTime: 0,
    playbackRate: 1,
    playing: false,
    addListener(eventName, handle) {
      const listener = { eventName, handle };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(eventName, payload) {
      [...listeners]
        .filter((listener) => listener.eventName === eventName)
        .forEach((listener) => listener.handle(payload));
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
  };

  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    player.emit('playingChange', { isPlaying });
  }

  return player;
}

/** Replaces expo-video, whose native module jest-expo does not mock. */
export const expoVideoMock = {
  useVideoPlayer: (source) => useState(() => createPlayer(source))[0],
  VideoView: ({ player }) => <View testID="video" player={player} />,
};

export const queryVideo = () => screen.queryByTestId('video');

/** Waits for a video, and resolves to its player. */
export async function findPlayer() {
  return (await screen.findByTestId('video')).props.player;
}

/** Waits for a video and reports that its source is ready. Resolves to its player. */
export async function loadVideo() {
  const player = await findPlayer();
  await act(async () => player.emit('statusChange', { status: 'readyToPlay' }));
  return player;
}

export async function playUntil(currentTime) {
  const player = Object.assign(await findPlayer(), { currentTime });
  await act(async () => player.emit('timeUpdate', { currentTime }));
}

export async function failVideo() {
  const player = await findPlayer();
  const error = { message: 'Source error' };
  await act(async () => player.emit('statusChange', { status: 'error', error }));
}
