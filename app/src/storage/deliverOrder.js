import { verifyReceipt } from '../api/purchaseApi.js';

/**
 * Sends a confirmed order's receipt, and resolves to 'granted' or 'refused'. After a transient
 * failure it rejects and the order stays stored. `onGranted` is awaited before the order is removed.
 */
export async function deliverOrder({ client, orderStore }, { productId, receipt }, onGranted) {
  try {
    await verifyReceipt(client, receipt);
  } catch (error) {
    if (error.isTransient) throw error;
    await orderStore.refuse(productId, error.code);
    return 'refused';
  }
  await onGranted?.();
  await orderStore.remove(productId);
  return 'granted';
}
