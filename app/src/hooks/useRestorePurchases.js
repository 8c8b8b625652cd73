import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { restoreReceipts } from '../api/purchaseApi';
import { showErrorToast, showToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useApiClient } from './useApiClient';
import { useIsOnline } from './useIsOnline';
import { useRefreshCourses } from './useRefreshCourses';

/** `result` is the server's RestoreResult, from when it arrives until `clearResult` is called. */
export function useRestorePurchases() {
  const { t } = useTranslation('purchases');
  const { billing } = useServices();
  const client = useApiClient();
  const isOnline = useIsOnline();
  const refreshCourses = useRefreshCourses();
  const mutation = useMutation({
    async mutationFn() {
      const purchases = await billing.restore();
      const receipts = purchases
        .filter(({ status }) => status === 'confirmed')
        .map(({ receipt }) => receipt);
      const result = await restoreReceipts(client, receipts);
      await refreshCourses();
      return result;
    },
    onError: (error) => showErrorToast(error),
  });

  function restore() {
    if (isOnline) mutation.mutate();
    else showToast({ message: t('restore.offline'), icon: 'cloud-off-outline' });
  }

  return {
    restore,
    isRestoring: mutation.isPending,
    result: mutation.data,
    clearResult: mutation.reset,
  };
}
