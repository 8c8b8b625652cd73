import waitFor from 'p-wait-for';

const startTimeoutMs = 60_000;
const pollIntervalMs = 100;

/** Resolves once `url` answers with a 2xx. Throws `exitMessage` if `subprocess` exits first. */
export function waitForHttp(url, subprocess, exitMessage) {
  async function isReady() {
    if (subprocess.exitCode !== null) throw new Error(exitMessage);
    const response = await fetch(url).catch(() => null);
    return response?.ok === true;
  }
  return waitFor(isReady, { interval: pollIntervalMs, timeout: startTimeoutMs });
}
