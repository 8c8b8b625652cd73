import { useTranslation } from 'react-i18next';

import { QuestionSkeleton } from '../practice/QuestionSkeleton';
import { ErrorState, Header, Screen } from '../ui';

/** The loading and error states of a useMockResult `query`. */
export function ExamFallback({ query }) {
  const { t } = useTranslation('exam');
  return (
    <Screen background="card" header={<Header leading="close" title={t('briefing.title')} />}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <QuestionSkeleton />
      )}
    </Screen>
  );
}
