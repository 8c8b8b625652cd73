import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useApiClient } from './useApiClient';
import { useFeedback } from './useFeedback';
import { useIsMountedRef } from './useIsMountedRef';

/**
 * Runs one upload at a time. `sendFile(client, file, requestConfig)` passes `requestConfig` to
 * axios; it reports progress, allows cancelling and lifts the client's timeout. An upload
 * continues on other pages of the console, where a toast shows its failure.
 */
export function useUpload(sendFile, { onSuccess } = {}) {
  const client = useApiClient();
  const { showError } = useFeedback();
  const isMountedRef = useIsMountedRef();
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef(null);
  const mutation = useMutation({
    async mutationFn(file) {
      setPercent(0);
      abortControllerRef.current = new AbortController();
      const unloadListener = (event) => event.preventDefault();
      window.addEventListener('beforeunload', unloadListener);
      try {
        return await sendFile(client, file, {
          timeout: 0,
          signal: abortControllerRef.current.signal,
          onUploadProgress: ({ progress = 0 }) => setPercent(Math.floor(progress * 100)),
        });
      } finally {
        window.removeEventListener('beforeunload', unloadListener);
      }
    },
    onSuccess,
    onError(error) {
      if (!isMountedRef.current) showError(error);
    },
  });

  function cancel() {
    abortControllerRef.current?.abort();
    mutation.reset();
  }

  const { mutate: start, isPending, error, variables: file } = mutation;
  return { start, cancel, percent, isPending, error, file };
}
