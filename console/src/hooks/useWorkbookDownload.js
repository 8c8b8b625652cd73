import { useMutation } from '@tanstack/react-query';
import { useApiClient } from './useApiClient';
import { useFeedback } from './useFeedback';

/** Returns a download button's `{loading, onClick}`, which calls `request(client, params, fileName)`. */
export function useWorkbookDownload(request, params, fileName) {
  const client = useApiClient();
  const { showError } = useFeedback();
  const download = useMutation({
    mutationFn: () => request(client, params, fileName),
    onError: showError,
  });
  return { loading: download.isPending, onClick: () => download.mutate() };
}
