import { useTranslation } from 'react-i18next';
import { useGeneratePlan } from '../../hooks/useGeneratePlan';
import { EmptyState, ErrorState, SkeletonList } from '../ui';

/** The loading, error or empty state of `planQuery`, for a screen that has no plan to show. */
export function PlanFallback({ planQuery }) {
  const { t } = useTranslation('plan');
  const { generate, isGenerating } = useGeneratePlan();

  if (planQuery.isLoading) return <SkeletonList count={5} />;
  if (planQuery.isError) {
    return (
      <ErrorState title={t('loadFailed')} error={planQuery.error} onRetry={planQuery.refetch} />
    );
  }
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('profile:generate'), loading: isGenerating, onPress: generate }}
    />
  );
}
