import { createChunkUploader } from './createChunkUploader';

const blobIntervalMs = 400;
const recorderOptions = {
  mimeType: 'video/webm;codecs=vp8,opus',
  videoBitsPerSecond: 2_000_000,
  audioBitsPerSecond: 64_000,
  // After an interruption, the server decodes from the last key frame.
  videoKeyFrameIntervalDuration: 5000,
};

/** Capture needs HTTPS or localhost, and the server needs WebM. */
export function canTransmit() {
  return Boolean(
    navigator.mediaDevices && window.MediaRecorder?.isTypeSupported(recorderOptions.mimeType),
  );
}

/**
 * Records `stream` and uploads it until `stop()`, which resolves once the server has all of it.
 * The callbacks are those of createChunkUploader.
 */
export function startTransmitter(stream, { sendChunk, onHealthChange, onRefused }) {
  const uploader = createChunkUploader({
    sendChunk,
    onHealthChange,
    onInterrupted: replaceRecording,
    onRefused(error) {
      stop();
      onRefused(error);
    },
  });
  let current = startRecording();
  let isStopped = false;

  function startRecording() {
    const recorder = new MediaRecorder(stream, recorderOptions);
    const recording = {
      id: crypto.randomUUID(),
      startedAtMs: performance.now(),
      recorder,
      stopped: new Promise((resolve) => (recorder.onstop = resolve)),
    };
    recorder.ondataavailable = ({ data }) => uploader.enqueue(recording, data);
    recorder.start(blobIntervalMs);
    return recording;
  }

  /** The old recorder delivers its last blob first, since a new recording closes the old one. */
  async function replaceRecording(recording) {
    recording.recorder.stop();
    await recording.stopped;
    if (recording === current && !isStopped) current = startRecording();
  }

  async function stop() {
    isStopped = true;
    current.recorder.stop();
    await current.stopped;
    await uploader.flush();
  }

  return { stop };
}
