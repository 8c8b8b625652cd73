import { createChatClient } from '@ashore/common/chat/createChatClient.js';
import { useChat } from '@ashore/common/chat/useChat.js';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { persistUnsentMessages } from '../storage/unsentMessages';
import { useApiClient } from './useApiClient';
import { useIsInBackground } from './useIsInBackground';
import { useIsOnline } from './useIsOnline';
import { useUserStore } from './useUserStore';

/**
 * A session's chat, for ChatPanel: `messages`, `connectionState`, `sessionState` (undefined until
 * joined), `viewerCount`, `isHost` and the rest of what `useChat` returns. It is connected while
 * the app is online and in the foreground. Each call opens a connection, so call it once a screen.
 */
export function useSessionChat(sessionId, { enabled = true } = {}) {
  const { http, tokenStore } = useServices();
  const client = useApiClient();
  const store = useUserStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInBackground = useIsInBackground();
  const chatClient = useMemo(
    () =>
      createChatClient({
        ...http,
        sessionId,
        client,
        getToken: tokenStore.get,
        createId: randomUUID,
      }),
    [http, sessionId, client, tokenStore],
  );
  const chat = useChat(chatClient, enabled && isOnline && !isInBackground);
  const { sessionState, startAt, isReplayMissing } = chat;
  const isRefused = chat.connectionState === 'refused';

  useEffect(
    () => persistUnsentMessages(chatClient, store, sessionId),
    [chatClient, store, sessionId],
  );

  // The cached courses follow the session. After a refusal this shows Buy, or signs the user out.
  useEffect(() => {
    if (sessionState || isRefused) queryClient.invalidateQueries({ queryKey: ['courses'] });
  }, [queryClient, sessionState, startAt, isReplayMissing, isRefused]);

  return chat;
}
