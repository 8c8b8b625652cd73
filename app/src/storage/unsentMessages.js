import { z } from 'zod';

const messageSchema = z.object({ id: z.string(), text: z.string(), error: z.object({}) });
const logFailure = (error) => console.warn('Unsent chat messages not stored or not read', error);

/** A message that is still being sent is stored as a network failure, which the next join resends. */
function toStoredMessage({ error, ...message }) {
  return { ...message, error: { code: error?.code ?? 'network', message: error?.message } };
}

/**
 * Restores a session's unsent messages into `chatClient`, and then stores each change to them.
 * Returns the function that stops storing.
 */
export function persistUnsentMessages(chatClient, store, sessionId) {
  const key = `unsentMessages/${sessionId}`;
  /** Null until the stored messages are restored, so that no write replaces them. */
  let storedJson = null;

  function storeMessages() {
    const messages = chatClient.getState().pendingMessages.map(toStoredMessage);
    const json = JSON.stringify(messages);
    if (storedJson === null || json === storedJson) return;
    storedJson = json;
    (messages.length > 0 ? store.set(key, messages) : store.remove(key)).catch(logFailure);
  }

  async function restoreMessages() {
    const messages = await store.getList(key, messageSchema);
    messages.forEach(chatClient.restorePendingMessage);
    storedJson = JSON.stringify(messages);
    storeMessages();
  }

  restoreMessages().catch(logFailure);
  return chatClient.subscribe(storeMessages);
}
