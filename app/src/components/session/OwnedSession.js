import { useState } from 'react';
import { getLatestSessionState } from '../../domain/playback';
import { useSessionChat } from '../../hooks/useSessionChat';
import { LiveClass } from './LiveClass';
import { Replay } from './Replay';
import { UnavailableSession } from './UnavailableSession';

/**
 * Follows a session's state. Whoever was in the class when its replay became ready keeps the chat
 * and is offered the replay; everyone else goes straight to it.
 */
export function OwnedSession({ session: cachedSession, course, materials }) {
  const [isAttending, setIsAttending] = useState(false);
  const isChatNeeded = isAttending || !['replay_ready', 'cancelled'].includes(cachedSession.state);
  const chat = useSessionChat(cachedSession.id, { enabled: isChatNeeded });
  const state = getLatestSessionState(cachedSession.state, chat.sessionState);
  const session = { ...cachedSession, state };
  if (chat.sessionState && state !== 'replay_ready' && !isAttending) setIsAttending(true);

  if (state === 'cancelled') {
    return <UnavailableSession session={session} course={course} materials={materials} />;
  }
  // Only the fetched session has the replay's length.
  if (cachedSession.state === 'replay_ready' && !isAttending) {
    return <Replay session={session} materials={materials} />;
  }
  return (
    <LiveClass
      session={session}
      materials={materials}
      chat={chat}
      onWatchReplay={() => setIsAttending(false)}
    />
  );
}
