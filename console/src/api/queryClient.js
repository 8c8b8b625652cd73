import { QueryClient } from '@tanstack/react-query';

function shouldRetry(failureCount, error) {
  return failureCount < 1 && error.isTransient === true && error.status !== 401;
}

/** `networkMode: 'always'` makes a request fail while offline, where the default waits silently. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
