import { joinRoomWithRetries } from '@ashore/dev/stack/socketClient.mjs';

/** Keeps the first join, which is only set-up, well inside the server's capacity. */
const setUpBatchSize = 250;

/**
 * Joins a light client for each of `tokens` on `firstUrl`. When its connection closes, a client
 * joins on `fallbackUrl` without the app's jitter, so that all of them arrive at once. The clients
 * end with the fallback server.
 */
export async function startAudience({ sessionId, tokens, firstUrl, fallbackUrl }) {
  const reconnections = [];
  /** For each client, the event packets that it received from `fallbackUrl`. */
  const packetLists = [];

  async function startClient(token) {
    const socket = await joinRoomWithRetries({ url: firstUrl, token, sessionId, onEvent() {} });
    const packets = [];
    const onEvent = (packet) => packets.push(packet);
    const closed = new Promise((resolve) => socket.once('close', resolve));
    packetLists.push(packets);
    reconnections.push(
      closed.then(() => joinRoomWithRetries({ url: fallbackUrl, token, sessionId, onEvent })),
    );
  }

  for (let index = 0; index < tokens.length; index += setUpBatchSize) {
    await Promise.all(tokens.slice(index, index + setUpBatchSize).map(startClient));
  }
  return {
    waitForReconnection: () => Promise.all(reconnections),
    countRecipients: (text) =>
      packetLists.filter((packets) => packets.some((packet) => packet.includes(text))).length,
  };
}
