import { useEffect, useRef, useState } from 'react';
import { sendChunk, startBroadcast, stopBroadcast } from '../api/liveApi';
import { startTransmitter } from '../capture/startTransmitter';
import { useApiClient } from './useApiClient';
import { useChange } from './useChange';
import { useFeedback } from './useFeedback';
import { useIsMountedRef } from './useIsMountedRef';

const initialHealth = { backlogSeconds: 0, error: null };

/**
 * Sends this tab's picture to a class. `phase` is idle, starting, sending or stopping.
 * `start(stream)` begins or resumes the class; `stop()` uploads the backlog and then ends it.
 * Leaving the page stops the sending and leaves the class live.
 */
export function useTransmission(sessionId) {
  const client = useApiClient();
  const change = useChange(['broadcastStatus', 'taughtSessions']);
  const { showError } = useFeedback();
  const [phase, setPhase] = useState('idle');
  const [health, setHealth] = useState(initialHealth);
  const [refusal, setRefusal] = useState(null);
  const transmitterRef = useRef(null);
  const isMountedRef = useIsMountedRef();

  // Signing in again during a class replaces the client.
  const clientRef = useRef(client);
  useEffect(() => {
    clientRef.current = client;
  }, [client]);

  useEffect(() => {
    return () => {
      transmitterRef.current?.stop();
    };
  }, []);

  async function start(stream) {
    setPhase('starting');
    setRefusal(null);
    setHealth(initialHealth);
    try {
      await change(startBroadcast, sessionId);
      if (!isMountedRef.current) return;
      transmitterRef.current = startTransmitter(stream, {
        sendChunk: (chunk) => sendChunk(clientRef.current, sessionId, chunk),
        onHealthChange: setHealth,
        onRefused(error) {
          setRefusal(error);
          setPhase('idle');
        },
      });
      setPhase('sending');
    } catch (error) {
      showError(error);
      setPhase('idle');
    }
  }

  async function stop() {
    setPhase('stopping');
    await transmitterRef.current?.stop();
    await change(() => stopBroadcast(clientRef.current, sessionId)).catch(showError);
    setPhase('idle');
  }

  return { phase, health, refusal, start, stop };
}
