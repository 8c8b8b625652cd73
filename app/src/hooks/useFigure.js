import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Returns the local `uri` of a figure, which is downloaded if the bank sync has not stored it. */
export function useFigure(name) {
  const { figureStore } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['figure', name],
    queryFn: () => figureStore.load(name),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  return { uri: data, hasFailed: isError && !isFetching, retry: () => refetch() };
}
