/** The API's limit, which counts code points. */
export const maxMessageLength = 500;

/** The number of recent messages that a client keeps. Questions are kept beyond it. */
export const maxRetainedCount = 5000;

export const countCharacters = (text) => Array.from(text).length;

/**
 * `windows` says how far back each filter has been loaded without a gap. `storedMessages` may hold
 * older messages and deleted ones; `selectMessages` leaves those out.
 */
export const initialChatState = {
  /** connecting, connected, reconnecting or refused. */
  connectionState: 'connecting',
  /** Why the last attempt to join failed. */
  error: null,
  hasLoaded: false,
  /** The session's fields from the latest `session_state`. */
  sessionState: undefined,
  startAt: undefined,
  isReplayMissing: undefined,
  viewerCount: 0,
  isHost: false,
  /** `{userId, displayName}` of each muted student. A student is told only their own. */
  mutes: [],
  storedMessages: [],
  windows: {
    all: { startSequence: 0, hasEarlier: false },
    questions: { startSequence: 0, hasEarlier: false },
  },
  /** `{id, text, isQuestion, error}`, in sending order; `error` is null while it is being sent. */
  pendingMessages: [],
};

/** Keeps the latest version of each message, so the order of arrival and repeats do not matter. */
export function mergeMessages(state, incomingMessages) {
  const messagesById = new Map(state.storedMessages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    const storedSequence = messagesById.get(message.id)?.changeSequence ?? 0;
    if (message.changeSequence > storedSequence) messagesById.set(message.id, message);
  }
  return {
    ...state,
    storedMessages: [...messagesById.values()].sort(
      (first, second) => first.sequence - second.sequence,
    ),
    pendingMessages: state.pendingMessages.filter(({ id }) => !messagesById.has(id)),
  };
}

/** Merges a page of history that ends where the filter's window starts. */
export function mergeHistoryPage(state, filter, { items, hasMore }) {
  const window = { startSequence: hasMore ? items[0].sequence : 0, hasEarlier: hasMore };
  return { ...mergeMessages(state, items), windows: { ...state.windows, [filter]: window } };
}

/** Drops the messages beyond `maxRetainedCount`, which can then be loaded again as history. */
export function trimMessages(state) {
  const startSequence = state.storedMessages.at(-maxRetainedCount)?.sequence ?? 0;
  if (startSequence <= Math.max(state.windows.all.startSequence, 1)) return state;
  return {
    ...state,
    storedMessages: state.storedMessages.filter(
      (message) => message.sequence >= startSequence || message.isQuestion,
    ),
    windows: { ...state.windows, all: { startSequence, hasEarlier: true } },
  };
}

/** Adds a pending message, or replaces the one with its id. */
export function setPendingMessage(state, pendingMessage) {
  const isSame = ({ id }) => id === pendingMessage.id;
  if (state.storedMessages.some(isSame)) return state;
  const pendingMessages = state.pendingMessages.some(isSame)
    ? state.pendingMessages.map((message) => (isSame(message) ? pendingMessage : message))
    : [...state.pendingMessages, pendingMessage];
  return { ...state, pendingMessages };
}

export function removePendingMessage(state, messageId) {
  return { ...state, pendingMessages: state.pendingMessages.filter(({ id }) => id !== messageId) };
}

export function applyMute(state, mute) {
  const otherMutes = state.mutes.filter(({ userId }) => userId !== mute.userId);
  return { ...state, mutes: mute.isMuted ? [...otherMutes, mute] : otherMutes };
}

export const isUserMuted = (state, userId) => state.mutes.some((mute) => mute.userId === userId);

/** The messages to show under a filter, `all` or `questions`, oldest first. */
export function selectMessages({ storedMessages, windows }, filter) {
  return storedMessages.filter(
    (message) =>
      !message.deleted &&
      message.sequence >= windows[filter].startSequence &&
      (filter === 'all' || message.isQuestion),
  );
}
