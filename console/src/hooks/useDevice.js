import { useCallback, useEffect, useState } from 'react';
import { useInputStream } from './useInputStream';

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
export function useDevice(kind, deviceId, isEnabled) {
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
