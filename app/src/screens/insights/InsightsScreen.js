import { useTranslation } from 'react-i18next';

import { AccuracyCard } from '../../components/insights/AccuracyCard';
import { EstimateRow } from '../../components/insights/EstimateRow';
import { ExamTrendsCard } from '../../components/insights/ExamTrendsCard';
import { ExplainedCard } from '../../components/insights/ExplainedCard';
import { StudyDaysCard } from '../../components/insights/StudyDaysCard';
import { WeakestChaptersCard } from '../../components/insights/WeakestChaptersCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  Header,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useInsights } from '../../hooks/useInsights';
import { useProfile } from '../../hooks/useProfile';
import { useProgress } from '../../hooks/useProgress';
import { useRefresh } from '../../hooks/useRefresh';
import { useStartPractice } from '../../hooks/useStartPractice';

/** The route's `subject` parameter is the subject whose exam trends show first. */
export function InsightsScreen({ route }) {
  const { t } = useTranslation('insights');
  const refresh = useRefresh();
  const startPractice = useStartPractice();
  const targetTier = useProfile().data?.targetTier;
  const { data: insights, isError, isComplete } = useInsights();
  const { data: progress, isError: isProgressError, error: progressError } = useProgress();
  const { subject } = route.params;

  function renderResults() {
    if (progress.attemptCount === 0) {
      return (
        <Card>
          <EmptyState
            icon="chart-line"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('bank:practice20'), onPress: () => startPractice({ subject }) }}
          />
        </Card>
      );
    }
    return (
      <>
        <ExplainedCard title={t('estimate.title')} explanation={t('estimate.explanation')}>
          {insights.map((item) => (
            <EstimateRow key={item.subject.code} insights={item} targetTier={targetTier} />
          ))}
        </ExplainedCard>
        <WeakestChaptersCard insights={insights} />
        <AccuracyCard studyDays={progress.studyDays} />
        <StudyDaysCard progress={progress} />
      </>
    );
  }

  function renderContent() {
    if (isError || isProgressError) {
      return <ErrorState title={t('loadFailed')} error={progressError} onRetry={refresh} />;
    }
    if (!insights || !progress) return <SkeletonList />;
    return (
      <>
        {!isComplete && <Banner icon="cloud-download-outline" message={t('incomplete')} />}
        {renderResults()}
        <ExamTrendsCard insights={insights} initialSubjectCode={subject} />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('title')} />} onRefresh={refresh}>
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
