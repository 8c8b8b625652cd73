import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { devDirectory } from './paths.mjs';

const chunkIntervalMs = 500;

/** Returns the path of a 60-second slide show without sound. `subject` is a subject code. */
export function getDemoVideoPath({ subject = 'maths', language = 'en' } = {}) {
  return join(devDirectory, 'content', 'videos', `${subject}.${language}.mp4`);
}

/** Gives a session that is not live a demo video as its replay. `video` goes to getDemoVideoPath. */
export async function uploadDemoReplay(staffApi, sessionId, video) {
  const form = new FormData();
  form.append('file', await openAsBlob(getDemoVideoPath(video)), 'replay.mp4');
  await staffApi.put(`/staff/sessions/${sessionId}/replay`, form);
}

export function sendChunk(staffApi, sessionId, { recordingId, index, content }) {
  const path = `/staff/sessions/${sessionId}/recordings/${recordingId}/chunks/${index}`;
  return staffApi.put(path, content, { headers: { 'Content-Type': 'application/octet-stream' } });
}

/** Resolves once the session's BroadcastStatus satisfies `isExpected`. */
export function waitForBroadcast(staffApi, sessionId, isExpected) {
  const path = `/staff/sessions/${sessionId}/broadcast`;
  return pWaitFor(async () => isExpected((await staffApi.get(path)).data), {
    interval: 50,
    timeout: 90_000,
  });
}

/** Ends a live session and resolves once its replay is ready. */
export async function stopBroadcast(staffApi, sessionId) {
  await staffApi.delete(`/staff/sessions/${sessionId}/broadcast`);
  await waitForBroadcast(staffApi, sessionId, ({ state }) => state === 'replay_ready');
}

/** Loops a demo video with silence at its real speed, in the container that the studio sends. */
function startDemoRecorder(video) {
  const input = ['-re', '-stream_loop', '-1', '-i', getDemoVideoPath(video)];
  const output = '-re -f lavfi -i anullsrc -c:v copy -c:a aac -cluster_time_limit 250 -f matroska';
  return execa('ffmpeg', ['-v', 'error', ...input, ...output.split(' '), 'pipe:1'], {
    stdin: 'ignore',
    stderr: 'ignore',
    buffer: false,
    reject: false,
    killSignal: 'SIGKILL',
  });
}

async function sendRecording(staffApi, sessionId, recorder) {
  const recordingId = randomUUID();
  let index = 0;
  try {
    for await (const content of recorder.stdout) {
      await sendChunk(staffApi, sessionId, { recordingId, index: index++, content });
      await sleep(chunkIntervalMs);
    }
  } finally {
    recorder.kill();
  }
}

/**
 * Makes a session live and streams a demo video through the ingest API, as the studio would.
 * `disconnect()` stops sending, `stop()` also ends the class and waits for its replay, and
 * `finished` resolves when sending ends, with the error if the server refused a chunk.
 */
export async function startDemoBroadcast(staffApi, sessionId, video) {
  await staffApi.put(`/staff/sessions/${sessionId}/broadcast`);
  const recorder = startDemoRecorder(video);
  const finished = sendRecording(staffApi, sessionId, recorder).catch((error) => error);

  async function disconnect() {
    recorder.kill();
    await finished;
  }

  async function stop() {
    await waitForBroadcast(staffApi, sessionId, ({ recordedSeconds }) => recordedSeconds > 0);
    await disconnect();
    await stopBroadcast(staffApi, sessionId);
  }

  return { finished, disconnect, stop };
}
