import { createPlan, fetchCurrentPlan } from '../api/planApi';
import { applyTicks } from '../domain/plan';
import { planTickRequest } from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';

const tickOverlay = {
  kinds: [planTickRequest],
  apply(plan, requests) {
    const ticks = requests.map((request) => request.payload);
    return plan && applyTicks(plan, ticks);
  },
};

/**
 * The current plan, unsent ticks included: `data` is null until one is generated.
 * `generatePlan()` needs the network and replaces it.
 */
export function usePlan() {
  const query = useCachedQuery({
    queryKey: ['plan'],
    fetchData: fetchCurrentPlan,
    overlay: tickOverlay,
  });
  return { ...query, generatePlan: () => query.replaceData(createPlan) };
}
