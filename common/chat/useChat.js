import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { selectMessages } from './chatState.js';

/**
 * Keeps a chat client connected while `isEnabled`. Returns the fields of `initialChatState`, the
 * `messages` and `questions` to show, and the client's `actions`, whose identity is stable.
 */
export function useChat(chatClient, isEnabled = true) {
  const state = useSyncExternalStore(chatClient.subscribe, chatClient.getState);
  const { storedMessages, windows } = state;

  useEffect(() => {
    if (!isEnabled) return undefined;
    chatClient.connect();
    return chatClient.disconnect;
  }, [chatClient, isEnabled]);

  const lists = useMemo(
    () => ({
      messages: selectMessages({ storedMessages, windows }, 'all'),
      questions: selectMessages({ storedMessages, windows }, 'questions'),
    }),
    [storedMessages, windows],
  );
  return { ...state, ...lists, actions: chatClient.actions };
}
