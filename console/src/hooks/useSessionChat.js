import { createChatClient } from '@ashore/common/chat/createChatClient.js';
import { useChat } from '@ashore/common/chat/useChat.js';
import { useMemo } from 'react';
import { serverUrl } from '../api/serverUrl';
import { getToken } from '../api/tokenStore';
import { useApiClient } from './useApiClient';

const createId = () => crypto.randomUUID();

/** Connects to a session's chat while mounted. Returns what `useChat` does. */
export function useSessionChat(sessionId) {
  const client = useApiClient();
  const chatClient = useMemo(
    () => createChatClient({ baseUrl: serverUrl, sessionId, client, getToken, createId }),
    [sessionId, client],
  );
  return useChat(chatClient);
}
