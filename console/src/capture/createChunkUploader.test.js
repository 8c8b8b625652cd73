import { createChunkUploader, retryDelayMs } from './createChunkUploader';

const recording = { id: 'first', startedAtMs: 0 };
const networkError = { code: 'network', isTransient: true };

function createUploader() {
  const callbacks = {
    sendChunk: jest.fn().mockResolvedValue({ needsNewRecording: false }),
    onHealthChange: jest.fn(),
    onInterrupted: jest.fn(),
    onRefused: jest.fn(),
  };
  const uploader = createChunkUploader(callbacks);
  const listSentChunks = () =>
    Promise.all(
      callbacks.sendChunk.mock.calls.map(
        async ([{ recordingId, index, content }]) =>
          `${recordingId} ${index} ${await content.text()}`,
      ),
    );
  const enqueue = (text, target = recording) => uploader.enqueue(target, new Blob([text]));
  return { ...callbacks, enqueue, flush: uploader.flush, listSentChunks };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('repeats a failed chunk unchanged, then sends the backlog as one chunk', async () => {
  const { sendChunk, enqueue, listSentChunks } = createUploader();
  sendChunk.mockRejectedValueOnce(networkError);

  ['a', 'b', 'c'].forEach((text) => enqueue(text));
  await jest.advanceTimersByTimeAsync(retryDelayMs);

  expect(await listSentChunks()).toEqual(['first 0 a', 'first 0 a', 'first 1 bc']);
});

test('numbers each recording from zero and never joins two', async () => {
  const { enqueue, flush, listSentChunks } = createUploader();

  enqueue('a');
  enqueue('b');
  enqueue('c', { id: 'second', startedAtMs: 0 });
  await flush();

  expect(await listSentChunks()).toEqual(['first 0 a', 'first 1 b', 'second 0 c']);
});

test('reports the backlog and its cause while the server is unreachable', async () => {
  const { sendChunk, enqueue, onHealthChange } = createUploader();
  sendChunk.mockRejectedValue(networkError);

  enqueue('a');
  await jest.advanceTimersByTimeAsync(5000);
  enqueue('b');

  expect(onHealthChange).toHaveBeenLastCalledWith({ backlogSeconds: 5, error: networkError });
});

test('asks for a new recording when the encoder was interrupted', async () => {
  const { sendChunk, enqueue, flush, onInterrupted } = createUploader();
  sendChunk.mockResolvedValue({ needsNewRecording: true });

  enqueue('a');
  await flush();

  expect(onInterrupted).toHaveBeenCalledWith(recording);
});

test('sends nothing after a refusal', async () => {
  const { sendChunk, enqueue, flush, onRefused } = createUploader();
  const refusal = { code: 'recording_superseded', isTransient: false };
  sendChunk.mockRejectedValue(refusal);

  enqueue('a');
  await flush();
  enqueue('b');

  expect(onRefused).toHaveBeenCalledWith(refusal);
  expect(sendChunk).toHaveBeenCalledTimes(1);
});
