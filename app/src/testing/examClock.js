import { act } from '@testing-library/react-native';

/**
 * Separates the three clocks of an exam: the server's, the device's wall clock and its monotonic
 * one. Timers stay real. Pass `http` as a service, and call `restore` afterwards.
 */
export function mockExamClocks(server) {
  const getRealTimeMs = () => new Date().getTime();
  const offsetsMs = { server: 0, wall: 0, monotonic: 0 };
  const original = { getWallMs: Date.now, getMonotonicMs: performance.now };
  Date.now = () => getRealTimeMs() + offsetsMs.wall;
  performance.now = () => getRealTimeMs() + offsetsMs.monotonic;

  async function adapter(config) {
    const response = await server.http.adapter(config);
    const headers = { 'x-server-time': String(getRealTimeMs() + offsetsMs.server) };
    return { ...response, headers };
  }

  function advanceClocks(names, durationMs) {
    names.forEach((name) => (offsetsMs[name] += durationMs));
  }

  return {
    http: { ...server.http, adapter },
    restore() {
      Date.now = original.getWallMs;
      performance.now = original.getMonotonicMs;
    },
    passTime: (durationMs) => advanceClocks(['server', 'wall', 'monotonic'], durationMs),
    /** Time passes while the phone sleeps, which stops its monotonic clock. */
    passTimeAsleep: (durationMs) => advanceClocks(['server', 'wall'], durationMs),
    moveDeviceClock: (durationMs) => advanceClocks(['wall'], durationMs),
    /** Waits until the countdown and the deadline check have both run again. */
    waitForTick: () => act(() => new Promise((resolve) => setTimeout(resolve, 700))),
  };
}
