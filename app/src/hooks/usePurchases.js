import { fetchPurchases } from '../api/purchaseApi';
import { useCachedQuery } from './useCachedQuery';

/** The user's store purchases: `data` is a list of Purchase. useRefreshCourses refreshes it. */
export function usePurchases() {
  return useCachedQuery({ queryKey: ['courses', 'purchases'], fetchData: fetchPurchases });
}
