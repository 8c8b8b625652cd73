import { useUserData } from '../context/UserDataContext';
import { useObservable } from './useObservable';

/** @returns {import('../storage/orderStore').Order[]} */
export function useOrders() {
  return useObservable(useUserData().orderStore).orders;
}

/** Returns the order for `course`, or undefined. */
export function useOrder(course) {
  return useOrders().find((order) => order.productId === course.productId);
}
