import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useApiClient } from './useApiClient';

/**
 * Runs one upload at a time. `sendFile(client, file, requestConfig)` passes `requestConfig` to
 * axios; it reports progress, allows cancelling and lifts the client's timeout.
 */
export function useUpload(sendFile, { onSuccess } = {}) {
  const client = useApiClient();
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef(null);
  const mutation = useMutation({
    mutationFn: (file) => {
      setPercent(0);
      abortControllerRef.current = new AbortController();
      return sendFile(client, file, {
        timeout: 0,
        signal: abortControllerRef.current.signal,
        onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
      });
    },
    onSuccess,
  });

  function cancel() {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  const { mutate: start, isPending, error, variables: file } = mutation;
  return { start, cancel, percent, isPending, error, file };
}
