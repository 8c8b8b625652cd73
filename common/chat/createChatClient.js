import { ApiError } from '../api/ApiError.js';
import { fetchMessages } from '../api/chatApi.js';
import { fetchMissedHistory } from './chatHistory.js';
import {
  createChatSocket,
  createNetworkError,
  getRetryDelayMs,
  isFinalError,
  sendRequest,
} from './chatSocket.js';
import {
  applyMute,
  initialChatState,
  mergeHistoryPage,
  mergeMessages,
  removePendingMessage,
  setPendingMessage,
  trimMessages,
} from './chatState.js';

/**
 * One session's chat: the connection, its state and the actions on it. It does nothing until
 * `connect()`, and can connect again after `disconnect()`.
 *
 * @param {object} options These, and the options of `createChatSocket`.
 * @param {string} options.sessionId
 * @param {import('axios').AxiosInstance} options.client
 * @param {() => string} options.createId Returns a new UUID.
 */
export function createChatClient({ sessionId, client, createId, ...socketOptions }) {
  const socket = createChatSocket(socketOptions);
  const listeners = new Set();
  let state = initialChatState;
  /** The sequence number up to which `state` is complete. */
  let cursor = null;
  /** Changes with every connection and disconnection, which makes a join in flight obsolete. */
  let connectionIndex = 0;
  /** The failures since the last successful join. */
  let failureCount = 0;
  let retryTimer;

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  const assignState = (changes) => setState({ ...state, ...changes });

  function connect() {
    clearTimeout(retryTimer);
    socket.connect();
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** Handles the failures after which socket.io does not reconnect by itself. */
  function handleFailure(error) {
    disconnect();
    assignState({ connectionState: isFinalError(error) ? 'refused' : 'reconnecting', error });
    if (isFinalError(error)) return;
    failureCount += 1;
    retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
  }

  async function joinRoom() {
    const joinIndex = ++connectionIndex;
    try {
      const room = await sendRequest(socket, 'join', { sessionId, acceptsBatches: true });
      assignState({ isHost: room.isHost, mutes: room.mutes });
      const applyHistory = await fetchMissedHistory(client, sessionId, cursor, room);
      if (joinIndex !== connectionIndex) return;
      cursor = room.sequence;
      failureCount = 0;
      setState({
        ...applyHistory(state),
        connectionState: 'connected',
        hasLoaded: true,
        error: null,
      });
      state.pendingMessages
        .filter(({ error }) => error?.code === 'network')
        .forEach(deliverMessage);
    } catch (error) {
      if (joinIndex === connectionIndex) handleFailure(error);
    }
  }

  function receiveMessages(messages, sequence) {
    if (state.connectionState === 'connected') cursor = Math.max(cursor, sequence);
    setState(trimMessages(mergeMessages(state, messages)));
  }

  /** The id makes this idempotent: the server stores a repeated message once. */
  async function deliverMessage({ id, text, isQuestion }) {
    setState(setPendingMessage(state, { id, text, isQuestion, error: null }));
    try {
      const { message } = await sendRequest(socket, 'message', { id, text, isQuestion });
      setState(mergeMessages(state, [message]));
    } catch (error) {
      setState(setPendingMessage(state, { id, text, isQuestion, error }));
    }
  }

  async function changeMessage(eventName, messageId) {
    const { message } = await sendRequest(socket, eventName, { messageId });
    setState(mergeMessages(state, [message]));
  }

  socket.on('connect', joinRoom);
  socket.on('disconnect', () => {
    connectionIndex += 1;
    assignState({ connectionState: 'reconnecting' });
  });
  socket.on('connect_error', ({ data, message }) => {
    if (data?.code) handleFailure(new ApiError(data));
    else assignState({ connectionState: 'reconnecting', error: createNetworkError(message) });
  });
  socket.on('revoked', (reason) => handleFailure(new ApiError(reason)));
  socket.on('message', (message) => receiveMessages([message], message.sequence));
  socket.on('messages', (messages) => receiveMessages(messages, messages.at(-1).sequence));
  socket.on('answered', ({ message }) => receiveMessages([message], message.changeSequence));
  socket.on('message_deleted', ({ message }) => receiveMessages([message], message.changeSequence));
  socket.on('muted', (mute) => setState(applyMute(state, mute)));
  socket.on('viewer_count', ({ count }) => assignState({ viewerCount: count }));
  socket.on('session_state', ({ state: sessionState, startAt, isReplayMissing }) =>
    assignState({ sessionState, startAt, isReplayMissing }),
  );

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect,
    disconnect,
    restorePendingMessage: (message) => setState(setPendingMessage(state, message)),

    /** The first three never reject: a failure shows on the pending message. */
    actions: {
      sendMessage: ({ text, isQuestion }) => deliverMessage({ id: createId(), text, isQuestion }),
      resendMessage: deliverMessage,
      discardMessage: (messageId) => setState(removePendingMessage(state, messageId)),
      markAnswered: (messageId) => changeMessage('mark_answered', messageId),
      deleteMessage: (messageId) => changeMessage('delete_message', messageId),
      async setUserMuted(userId, isMuted) {
        const mute = await sendRequest(socket, 'mute', { userId, isMuted });
        setState(applyMute(state, mute));
      },
      async loadEarlier(filter) {
        const before = state.windows[filter].startSequence;
        const page = await fetchMessages(client, sessionId, { filter, before });
        const isAdjacent = state.windows[filter].startSequence === before;
        if (isAdjacent) setState(mergeHistoryPage(state, filter, page));
      },
      reconnect() {
        disconnect();
        assignState({
          connectionState: state.hasLoaded ? 'reconnecting' : 'connecting',
          error: null,
        });
        connect();
      },
    },
  };
}
