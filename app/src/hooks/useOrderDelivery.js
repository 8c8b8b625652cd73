import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/UserDataContext';
import { deliverOrder } from '../storage/deliverOrder';
import { useOrders } from './useOrders';
import { useRefreshCourses } from './useRefreshCourses';

export const receiptQueryName = 'receipt';

/**
 * Records the store's updates and sends each stored receipt to the server. As a query, a receipt
 * that did not arrive is sent again on launch, on foreground, on reconnect and with backoff.
 */
export function useOrderDelivery() {
  const { t } = useTranslation('purchases');
  const { billing, haptics } = useServices();
  const { client, orderStore } = useUserData();
  const userId = useAuth().user.id;
  const refreshCourses = useRefreshCourses();
  const confirmedOrders = useOrders().filter((order) => order.status === 'confirmed');

  useEffect(() => {
    // Another user's result stays unfinished, so the store reports it again when they sign in.
    return billing.onUpdate((result) => {
      if (!result.accountToken || result.accountToken === userId) orderStore.record(result);
    });
  }, [billing, orderStore, userId]);

  async function deliverAndNotify(order) {
    const outcome = await deliverOrder({ client, orderStore }, order, refreshCourses);
    if (outcome === 'granted') {
      haptics.notifySuccess();
      showToast({ message: t('granted') });
    } else {
      haptics.notifyError();
    }
    return outcome;
  }

  useQueries({
    queries: confirmedOrders.map((order) => ({
      queryKey: [receiptQueryName, order.productId],
      queryFn: () => deliverAndNotify(order),
      staleTime: 0,
    })),
  });
}
