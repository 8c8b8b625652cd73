import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { showErrorToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';

const queryKey = ['notificationPermission'];

/**
 * `permission` is granted, denied, undetermined before the first request, or undefined until it is
 * read. As a query it is read again on each return to the foreground, such as from the settings.
 */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const permission = useQuery({ queryKey, queryFn: () => notifier.permission() }).data;

  const requestPermission = useCallback(() => {
    notifier
      .permission({ shouldRequest: true })
      .then((result) => queryClient.setQueryData(queryKey, result), showErrorToast);
  }, [notifier, queryClient]);

  return { permission, requestPermission };
}
