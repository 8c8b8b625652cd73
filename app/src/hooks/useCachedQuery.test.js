import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { UserDataContext } from '../context/UserDataContext';
import { createUserQueryClient } from '../storage/queryClient';
import { openTestDevice } from '../testing/openTestDevice';
import { useCachedQuery } from './useCachedQuery';

const queryKey = ['example'];
const firstError = new Error('first failure');

/** Renders a query whose first fetch has failed with `firstError`. */
async function renderFailedQuery() {
  const device = await openTestDevice();
  const { queryClient } = createUserQueryClient(device);
  const userData = { ...device, queryClient };
  const fetchData = jest.fn().mockRejectedValueOnce(firstError);

  function Providers({ children }) {
    return (
      <UserDataContext.Provider value={userData}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </UserDataContext.Provider>
    );
  }
  const { result } = renderHook(() => useCachedQuery({ queryKey, fetchData }), {
    wrapper: Providers,
  });
  await waitFor(() => expect(result.current.isError).toBe(true));
  return { result, fetchData };
}

/** Starts a retry, and waits until the hook has rendered its effect. */
async function retryQuery(result) {
  const previousResult = result.current;
  await act(async () => {
    previousResult.refetch();
  });
  await waitFor(() => expect(result.current).not.toBe(previousResult));
}

test('a failed query keeps its error while a retry is pending', async () => {
  const { result, fetchData } = await renderFailedQuery();
  fetchData.mockReturnValueOnce(new Promise(() => {}));

  await retryQuery(result);

  expect(result.current).toMatchObject({ isError: true, isLoading: false, error: firstError });
});

test('a failed retry replaces the error', async () => {
  const { result, fetchData } = await renderFailedQuery();
  const expected = new Error('second failure');
  fetchData.mockRejectedValueOnce(expected);

  await retryQuery(result);

  await waitFor(() => expect(result.current.error).toBe(expected));
});

test('a successful retry clears the error', async () => {
  const { result, fetchData } = await renderFailedQuery();
  fetchData.mockResolvedValueOnce('content');

  await retryQuery(result);

  await waitFor(() =>
    expect(result.current).toMatchObject({ data: 'content', isError: false, error: null }),
  );
});
