import { useEffect, useEffectEvent, useRef, useState } from 'react';

const endThresholdPoints = 48;

/**
 * Keeps a message list at its end until the reader scrolls up, and then counts what arrives.
 * Sending a message returns to the end. The list calls `trackScroll(offset, maxOffset)` on each
 * scroll event and `keepAtEnd()` when its size or its content's size changes.
 */
export function useFollowLatest(messages, scrollToEnd) {
  /** The newest sequence number when the reader left the end, or null while following. */
  const [readSequence, setReadSequence] = useState(null);
  const previous = useRef({ offset: 0, isFollowing: true });
  const lastMessage = messages.at(-1);
  const pendingId = lastMessage?.sequence === undefined ? lastMessage?.id : undefined;

  function trackScroll(offset, maxOffset) {
    const wasFollowing = previous.current.isFollowing;
    // Content that grows also increases the distance to the end, so only a scroll up counts.
    const isFollowing =
      maxOffset - offset <= endThresholdPoints ||
      (wasFollowing && offset >= previous.current.offset);
    previous.current = { offset, isFollowing };
    if (isFollowing === wasFollowing) return;
    setReadSequence(
      isFollowing ? null : (messages.findLast(({ sequence }) => sequence)?.sequence ?? 0),
    );
  }

  function keepAtEnd() {
    if (previous.current.isFollowing) scrollToEnd();
  }

  const followSentMessage = useEffectEvent(scrollToEnd);
  useEffect(() => {
    if (pendingId) followSentMessage();
  }, [pendingId]);

  function followLatest() {
    previous.current.isFollowing = true;
    setReadSequence(null);
    scrollToEnd();
  }

  const unreadCount =
    readSequence === null ? 0 : messages.filter(({ sequence }) => sequence > readSequence).length;
  return { unreadCount, trackScroll, keepAtEnd, followLatest };
}
