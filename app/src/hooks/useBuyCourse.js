import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../components/ui';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/UserDataContext';

/** Opens the store's sheet and records its result, which useOrderDelivery then sends. */
export function useBuyCourse(course) {
  const { billing } = useServices();
  const { orderStore } = useUserData();
  const { user } = useAuth();
  const mutation = useMutation({
    async mutationFn() {
      const result = await billing.purchase(course.productId, { accountToken: user.id });
      await orderStore.record(result);
    },
    onError: (error) => showErrorToast(error),
  });
  return { buy: () => mutation.mutate(), isBuying: mutation.isPending };
}
