import { useCallback, useEffect, useState } from 'react';
import { createMixer } from '../capture/createMixer';
import { useInputStream } from './useInputStream';

const settingsKey = 'ashore.console.studio';
const defaultSettings = { layout: 'camera', cameraId: undefined, microphoneId: undefined };

/** A saved device that is no longer there falls back to the default one. */
function requestDevice(kind, deviceId) {
  const size = kind === 'video' ? { width: 1280, height: 720 } : {};
  const request = (constraints) => navigator.mediaDevices.getUserMedia({ [kind]: constraints });
  if (!deviceId) return request(size);
  return request({ ...size, deviceId: { exact: deviceId } }).catch((error) => {
    if (error.name !== 'OverconstrainedError') throw error;
    return request(size);
  });
}

/** Keeps the camera or microphone `deviceId` open while `isEnabled`. `retry()` asks for it again. */
function useDevice(kind, deviceId, isEnabled) {
  const { stream, errorName, open, close } = useInputStream();
  const retry = useCallback(
    () => open(() => requestDevice(kind, deviceId)),
    [open, kind, deviceId],
  );
  const [devices, setDevices] = useState([]);

  useEffect(() => {
    if (isEnabled) retry();
    return close;
  }, [isEnabled, retry, close]);

  // Devices have names only once the page has permission, so a new stream lists them again.
  useEffect(() => {
    async function listDevices() {
      const allDevices = await navigator.mediaDevices.enumerateDevices();
      setDevices(allDevices.filter((device) => device.kind === `${kind}input` && device.deviceId));
    }
    listDevices();
    navigator.mediaDevices.addEventListener('devicechange', listDevices);
    return () => navigator.mediaDevices.removeEventListener('devicechange', listDevices);
  }, [kind, stream]);

  return { stream, errorName, devices, retry };
}

function useMixer(camera, screen, microphone) {
  const [mixer, setMixer] = useState(null);
  useEffect(() => {
    const created = createMixer();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The mixer must be closed on unmount, so an effect creates it.
    setMixer(created);
    return created.close;
  }, []);
  useEffect(() => {
    mixer?.setInputs({ camera, screen, microphone });
  }, [mixer, camera, screen, microphone]);
  return mixer;
}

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
