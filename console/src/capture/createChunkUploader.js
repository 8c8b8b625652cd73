export const retryDelayMs = 1000;
const maxChunkBytes = 1024 * 1024;

/**
 * Sends the blobs of recordings in order, repeating each request until the server acknowledges or
 * refuses it. Blobs that queue up are sent as one chunk, so a slow connection catches up.
 *
 * @param {object} options
 * @param {(chunk: object) => Promise<{needsNewRecording: boolean}>} options.sendChunk
 * @param {(health: {backlogSeconds: number, error: ?Error}) => void} options.onHealthChange
 * @param {(recording: object) => void} options.onInterrupted The server needs a new recording.
 * @param {(error: Error) => void} options.onRefused Nothing more is sent afterwards.
 */
export function createChunkUploader({ sendChunk, onHealthChange, onInterrupted, onRefused }) {
  const queue = [];
  const chunkCounts = new WeakMap();
  let sending = null;
  let lastError = null;
  let isRefused = false;

  function reportHealth() {
    const backlogMs = queue.length > 0 ? queue.at(-1).queuedAtMs - queue[0].queuedAtMs : 0;
    onHealthChange({ backlogSeconds: Math.floor(backlogMs / 1000), error: lastError });
  }

  function selectBlobs(recording) {
    const blobs = [];
    let byteCount = 0;
    for (const entry of queue) {
      if (entry.recording !== recording || byteCount >= maxChunkBytes) break;
      blobs.push(entry.blob);
      byteCount += entry.blob.size;
    }
    return blobs;
  }

  /** A repeated request has the same content, because the server may have stored the first. */
  async function sendWithRetries(recording, index, content) {
    for (;;) {
      try {
        const elapsedMs = Math.round(performance.now() - recording.startedAtMs);
        return await sendChunk({ recordingId: recording.id, index, elapsedMs, content });
      } catch (error) {
        if (!error.isTransient) throw error;
        lastError = error;
        reportHealth();
        await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      }
    }
  }

  async function sendQueue() {
    try {
      while (queue.length > 0) {
        const { recording } = queue[0];
        const blobs = selectBlobs(recording);
        const index = chunkCounts.get(recording) ?? 0;
        const receipt = await sendWithRetries(recording, index, new Blob(blobs));
        chunkCounts.set(recording, index + 1);
        queue.splice(0, blobs.length);
        lastError = null;
        reportHealth();
        if (receipt.needsNewRecording) onInterrupted(recording);
      }
    } catch (error) {
      isRefused = true;
      onRefused(error);
    }
    sending = null;
  }

  return {
    /** `recording` is `{id, startedAtMs}`, on the clock of `performance.now()`. */
    enqueue(recording, blob) {
      if (isRefused || blob.size === 0) return;
      queue.push({ recording, blob, queuedAtMs: performance.now() });
      reportHealth();
      sending ??= sendQueue();
    },

    /** Resolves once every blob is acknowledged, or one is refused. */
    async flush() {
      await sending;
    },
  };
}
