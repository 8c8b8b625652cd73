import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/ui';
import { usePlan } from './usePlan';

/** A mutation that generates the plan from the saved profile and reports the result in a toast. */
export function useGeneratePlan() {
  const { t } = useTranslation('plan');
  const mutation = useMutation({
    mutationFn: usePlan().generatePlan,
    onSuccess: () => showToast({ message: t('regenerate.done') }),
    onError: (error) =>
      showErrorToast(error, error.isTransient ? () => mutation.mutate() : undefined),
  });
  return { generate: () => mutation.mutate(), isGenerating: mutation.isPending };
}
