import { buildMessage, getAccessibleSession } from './chatRoutes';
import { HttpError } from './HttpError';

/** The part of socket.io-client's Socket that the chat client uses. */
function createMemorySocket({ sockets, handleEvent, getIsReachable }) {
  const listeners = new Map();
  const socket = {
    connected: false,
    /** True between `connect()` and `disconnect()`, when a real socket would keep retrying. */
    active: false,
    on: (eventName, listener) => listeners.set(eventName, listener),
    receive: (eventName, payload) => listeners.get(eventName)?.(payload),
    timeout: () => socket,
    emitWithAck: (eventName, payload) => handleEvent(socket, eventName, payload),
    async connect() {
      socket.active = true;
      await Promise.resolve();
      if (!socket.active || socket.connected) return;
      socket.connected = getIsReachable();
      if (socket.connected) socket.receive('connect');
      else socket.receive('connect_error', new Error('websocket error'));
    },
    drop() {
      if (!socket.connected) return;
      Object.assign(socket, { connected: false, sessionId: undefined });
      socket.receive('disconnect');
    },
    disconnect() {
      socket.active = false;
      socket.drop();
    },
  };
  sockets.push(socket);
  return socket;
}

/** An in-memory Socket.IO server that stores and echoes messages, over the fake server's state. */
export function createChatServer(state, getIsOnline) {
  const sockets = [];
  const overrides = new Map();
  let isRunning = true;

  const getSequence = () => Math.max(0, ...state.messages.map((row) => row.changeSequence));

  function emit(eventName, payload) {
    sockets
      .filter((socket) => socket.sessionId)
      .forEach((socket) => socket.receive(eventName, payload));
  }

  function addMessage(fields) {
    const message = buildMessage(getSequence() + 1, fields);
    state.messages.push(message);
    emit('message', message);
    return message;
  }

  function changeMessage(eventName, messageId, changes) {
    const index = state.messages.findIndex(({ id }) => id === messageId);
    const message = { ...state.messages[index], ...changes, changeSequence: getSequence() + 1 };
    state.messages[index] = message;
    emit(eventName, { messageId, message });
    return message;
  }

  const markAnswered = (messageId) => changeMessage('answered', messageId, { answered: true });

  const handlers = {
    join(socket, { sessionId }) {
      const session = getAccessibleSession(state, sessionId);
      const isHost = state.courses.find(({ id }) => id === session.courseId).isTeaching;
      Object.assign(socket, { sessionId, isHost });
      socket.receive('session_state', {
        sessionId,
        state: session.state,
        startAt: session.startAt,
      });
      socket.receive('viewer_count', { count: state.viewerCount });
      return { sequence: getSequence(), isHost, mutes: state.mutes };
    },
    message({ sessionId, isHost }, payload) {
      const { id: userId, displayName } = state.user;
      const storedMessage = state.messages.find(({ id }) => id === payload.id);
      const author = { userId, displayName, isTeacher: isHost };
      return { message: storedMessage ?? addMessage({ ...payload, ...author, sessionId }) };
    },
    mark_answered: (_socket, { messageId }) => ({ message: markAnswered(messageId) }),
  };

  async function handleEvent(socket, eventName, payload) {
    const override = overrides.get(eventName);
    try {
      return await (override ? override(payload) : handlers[eventName](socket, payload));
    } catch (error) {
      if (error instanceof HttpError) return { error: error.body };
      throw error;
    }
  }

  return {
    openSocket: () =>
      createMemorySocket({
        sockets,
        handleEvent,
        getIsReachable: () => isRunning && getIsOnline(),
      }),
    emit,
    addMessage,
    markAnswered,
    deleteMessage: (id) => changeMessage('message_deleted', id, { deleted: true, text: '' }),
    getConnectionCount: () => sockets.filter((socket) => socket.connected).length,

    setSessionState(sessionId, sessionState, fields) {
      const session = state.sessions.find(({ id }) => id === sessionId);
      Object.assign(session, { state: sessionState, ...fields });
      emit('session_state', {
        sessionId,
        state: sessionState,
        startAt: session.startAt,
        ...fields,
      });
    },

    /** Stopping drops every connection; starting lets the clients reconnect. */
    setRunning(value) {
      isRunning = value;
      sockets
        .filter((socket) => socket.active)
        .forEach((socket) => (isRunning ? socket.connect() : socket.drop()));
    },

    /** Answers an event with `handler(payload)` until the returned function is called. */
    override(eventName, handler) {
      overrides.set(eventName, handler);
      return () => overrides.delete(eventName);
    },
  };
}
