import { hasCourseAccess } from './course';

export const playbackRates = [0.75, 1, 1.25, 1.5, 2];

/** The step of the skip buttons, and of the seek bar under a screen reader. */
export const skipSeconds = 10;

/** A position this close to either end of a replay is not resumed. */
const resumeMarginSeconds = 5;

const sessionStateOrder = ['scheduled', 'live', 'ended', 'replay_ready', 'cancelled'];

/** A session's state only moves forward, so of two reports the later state is the current one. */
export function getLatestSessionState(cachedState, reportedState) {
  const isReportLater =
    sessionStateOrder.indexOf(reportedState) > sessionStateOrder.indexOf(cachedState);
  return isReportLater ? reportedState : cachedState;
}

/**
 * Where a replay starts: at the position with the latest `at`, or at 0.
 *
 * @param {({seconds: number, at: string} | undefined)[]} positions
 */
export function getResumeSeconds(positions, durationSeconds) {
  const [latest] = positions
    .filter(Boolean)
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  const seconds = latest?.seconds ?? 0;
  const isNearAnEnd =
    seconds < resumeMarginSeconds || seconds > durationSeconds - resumeMarginSeconds;
  return isNearAnEnd ? 0 : seconds;
}

export function getNextRate(rate) {
  return playbackRates[(playbackRates.indexOf(rate) + 1) % playbackRates.length];
}

/** Formats a moment of a video as `m:ss`, or as `h:mm:ss` from one hour on. */
export function formatPlaybackTime(totalSeconds) {
  const time = new Date(totalSeconds * 1000).toISOString().slice(11, 19);
  return time.replace(/^(00:0?|0)/, '');
}

export function getReplayFileName(sessionId) {
  return `replays/${sessionId}.mp4`;
}

/**
 * Whether the user may keep a download, given its course's `{course, materials}`.
 *
 * @param {import('../storage/downloads').DownloadItem} item
 */
export function isDownloadAllowed(item, { course, materials }) {
  if (!hasCourseAccess(course)) return false;
  return !item.material || materials.some(({ id }) => id === item.material.id);
}

export function getTotalByteCount(downloadItems) {
  return downloadItems.reduce((total, item) => total + item.byteCount, 0);
}
