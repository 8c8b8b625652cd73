import { useTranslation } from 'react-i18next';
import { ErrorState, SkeletonList } from '../ui';

/** The skeleton or the error of a homework query that has no data. */
export function HomeworkFallback({ query }) {
  const { t } = useTranslation('homework');
  if (query.isLoading) return <SkeletonList count={3} />;
  return <ErrorState title={t('loadFailed')} error={query.error} onRetry={query.refetch} />;
}
