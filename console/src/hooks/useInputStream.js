import { useCallback, useEffect, useRef, useState } from 'react';

const closedState = { stream: null, errorName: null };

function stopTracks(stream) {
  stream?.getTracks().forEach((track) => track.stop());
}

/**
 * Holds one camera, microphone or screen. `open(requestStream)` replaces the stream with the one
 * that `requestStream()` resolves to. `errorName` is a DOMException's name, or `Ended` once the
 * device is unplugged or the sharing is stopped.
 */
export function useInputStream() {
  const [state, setState] = useState(closedState);
  const requestRef = useRef(null);

  const close = useCallback(() => {
    stopTracks(requestRef.current?.stream);
    requestRef.current = null;
    setState(closedState);
  }, []);

  const open = useCallback(async (requestStream) => {
    const previous = requestRef.current?.stream;
    const request = { stream: previous };
    requestRef.current = request;
    try {
      const stream = await requestStream();
      if (requestRef.current !== request) return stopTracks(stream);
      stopTracks(previous);
      request.stream = stream;
      stream.getTracks()[0].onended = () => setState({ stream: null, errorName: 'Ended' });
      setState({ stream, errorName: null });
    } catch (error) {
      if (requestRef.current !== request) return;
      setState((current) => ({ ...current, errorName: error.name }));
    }
  }, []);

  useEffect(() => close, [close]);

  return { ...state, open, close };
}
