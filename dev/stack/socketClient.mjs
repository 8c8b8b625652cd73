import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

const joinTimeoutMs = 30_000;
const maxJoinAttemptCount = 3;
const joinRetryDelayMs = 1000;

/** Milliseconds on a clock that all processes of one machine share. */
export const getMonotonicMs = () => Number(process.hrtime.bigint() / 1000n) / 1000;

/**
 * Connects, authenticates and joins, then passes each event packet to `onEvent` as Latin-1 text.
 * It speaks the protocol itself, because 18,000 socket.io-client instances would need more CPU
 * than the server under test.
 *
 * @returns {Promise<WebSocket>}
 */
export async function joinRoom({ url, token, sessionId, onEvent }) {
  const socket = new WebSocket(
    `${url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
    {
      perMessageDeflate: false,
      skipUTF8Validation: true,
    },
  );
  // After the join, a broken connection shows as lost deliveries.
  socket.on('error', () => {});
  socket.on('message', (data) => {
    const packet = data.latin1Slice();
    if (packet.startsWith('42')) onEvent(packet);
    else if (packet === '2') socket.send('3');
    else if (packet.startsWith('0')) socket.send(`40${JSON.stringify({ token })}`);
    else if (packet.startsWith('40'))
      socket.send(`421${JSON.stringify(['join', { sessionId, acceptsBatches: true }])}`);
    else if (packet.startsWith('431') && !packet.includes('"error"')) socket.emit('joined');
    else socket.emit('error', new Error(`The server refused to join: ${packet}`));
  });
  try {
    await once(socket, 'joined', { signal: AbortSignal.timeout(joinTimeoutMs) });
    return socket;
  } catch (error) {
    socket.terminate();
    throw error;
  }
}

/** Calls `joinRoom` again after a failure, as the app does, and reports each retry to `onRetry`. */
export async function joinRoomWithRetries({ onRetry, ...options }, attemptCount = 1) {
  try {
    return await joinRoom(options);
  } catch (error) {
    if (attemptCount === maxJoinAttemptCount) throw error;
    onRetry?.();
    await sleep(joinRetryDelayMs);
    return joinRoomWithRetries({ onRetry, ...options }, attemptCount + 1);
  }
}
