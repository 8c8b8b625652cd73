import { z } from 'zod';

import { createObservable } from '../utils/createObservable.js';

const storageKey = 'orders';
const orderSchema = z.object({
  productId: z.string(),
  status: z.enum(['pending', 'confirmed', 'refused']),
});

/**
 * A purchase that has not granted its course: the store has yet to confirm it (`pending`), the
 * server has yet to accept its `receipt` (`confirmed`), or the server refused it with `errorCode`.
 *
 * @typedef {object} Order
 * @property {string} productId
 * @property {'pending' | 'confirmed' | 'refused'} status
 * @property {object} [receipt]
 * @property {string} [errorCode]
 */

/** Opens the user's orders, at most one per product, as an observable of `{orders}`. */
export async function openOrderStore(store) {
  const state = createObservable({ orders: await store.getList(storageKey, orderSchema) });

  // The write starts first. If it fails, the order still reaches the server from memory.
  function replaceOrder(productId, order) {
    const otherOrders = state.getState().orders.filter((other) => other.productId !== productId);
    const orders = order ? [...otherOrders, order] : otherOrders;
    const write = store.set(storageKey, orders);
    state.setState({ orders });
    return write;
  }

  /** Stores a result of Billing, then finishes it. Only a receipt replaces an unsent receipt. */
  async function recordResult({ productId, status, receipt, finish }) {
    const previous = state.getState().orders.find((order) => order.productId === productId);
    if (status === 'confirmed') {
      await replaceOrder(productId, { productId, status, receipt });
    } else if (previous?.status !== 'confirmed') {
      await replaceOrder(productId, status === 'pending' ? { productId, status } : undefined);
    }
    // The store keeps reporting an unfinished result, so Pending survives a reinstall.
    if (status !== 'pending') await finish?.();
  }

  // After either failure the store reports the result again, and verifying twice is harmless.
  const logFailure = (error) => console.warn('Order not stored or not finished', error);

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    record: (result) => recordResult(result).catch(logFailure),
    refuse: (productId, errorCode) =>
      replaceOrder(productId, { productId, status: 'refused', errorCode }).catch(logFailure),
    remove: (productId) => replaceOrder(productId, undefined).catch(logFailure),
  };
}
