import { useState } from 'react';
import { useDevice } from './useDevice';
import { useInputStream } from './useInputStream';
import { useMixer } from './useMixer';

const settingsKey = 'ashore.console.studio';
const defaultSettings = { layout: 'camera', cameraId: undefined, microphoneId: undefined };

/** Opens the teacher's inputs and mixes them. The settings are kept in this browser. */
export function useCapture() {
  const [settings, setSettings] = useState(() => ({
    ...defaultSettings,
    ...JSON.parse(localStorage.getItem(settingsKey)),
  }));
  const camera = useDevice('video', settings.cameraId, settings.layout !== 'screen');
  const microphone = useDevice('audio', settings.microphoneId, true);
  const screen = useInputStream();
  const mixer = useMixer(camera.stream, screen.stream, microphone.stream);

  function shareScreen() {
    return screen.open(() => navigator.mediaDevices.getDisplayMedia({ video: true }));
  }

  function updateSettings(changes) {
    const updated = { ...settings, ...changes };
    localStorage.setItem(settingsKey, JSON.stringify(updated));
    setSettings(updated);
    if (changes.layout === 'camera') screen.close();
    else if (changes.layout && !screen.stream) shareScreen();
  }

  const hasPicture = Boolean(camera.stream || screen.stream);
  const isReady = hasPicture && Boolean(microphone.stream);
  return {
    settings,
    updateSettings,
    camera,
    microphone,
    screen,
    shareScreen,
    mixer,
    hasPicture,
    isReady,
  };
}
