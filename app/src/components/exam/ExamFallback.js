import { useTranslation } from 'react-i18next';

import { ErrorState, Header, Screen, SkeletonList } from '../ui';

/** The loading and error states of a useMockResult `query`, which may be an exam or its result. */
export function ExamFallback({ query }) {
  const { t } = useTranslation('exam');
  return (
    <Screen header={<Header leading="close" title={t('briefing.title')} />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
