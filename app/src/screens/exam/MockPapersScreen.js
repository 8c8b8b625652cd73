import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectChips } from '../../components/bank/SubjectChips';
import { PaperCard } from '../../components/exam/PaperCard';
import { PastResults } from '../../components/exam/PastResults';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  PullToRefresh,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useMockPapers } from '../../hooks/useMockPapers';
import { useMockResults } from '../../hooks/useMockResults';
import { useRefresh } from '../../hooks/useRefresh';
import { useStartPractice } from '../../hooks/useStartPractice';
import { useStudentSubjects } from '../../hooks/useStudentSubjects';
import { spacing } from '../../styles';

export function MockPapersScreen({ route }) {
  const { t } = useTranslation('exam');
  const refresh = useRefresh();
  const startPractice = useStartPractice();
  const subjects = useStudentSubjects().data ?? [];
  const papersQuery = useMockPapers();
  const { results, openExams, isLoading: isLoadingResults } = useMockResults();
  const [subjectCode, setSubjectCode] = useState(route.params.subject);

  const variant = subjects.find(({ code }) => code === subjectCode)?.variant;
  const isOffered = (paper) =>
    paper.subject === subjectCode && (!paper.variant || !variant || paper.variant === variant);
  const isLoading = papersQuery.isLoading || isLoadingResults;
  const rows = (papersQuery.data ?? []).filter(isOffered).map((paper) => ({
    paper,
    results: results.filter(({ paperId }) => paperId === paper.id),
    isOpen: openExams.some(({ paperId }) => paperId === paper.id),
  }));
  const isOfUnlistedPaper = (result) =>
    result.subject === subjectCode && !rows.some(({ paper }) => paper.id === result.paperId);
  const unlistedResults = results.filter(isOfUnlistedPaper);
  const footer = papersQuery.data && (
    <View style={styles.unlistedResults}>
      <PastResults showsPaperTitles title={t('unlistedResults')} results={unlistedResults} />
    </View>
  );

  function renderFallback() {
    if (isLoading) return <SkeletonList style={styles.skeleton} />;
    if (papersQuery.isError) {
      return <ErrorState error={papersQuery.error} onRetry={papersQuery.refetch} />;
    }
    if (unlistedResults.some(({ state }) => state !== 'open')) return null;
    return (
      <EmptyState
        icon="timer-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => startPractice({ subject: subjectCode }),
        }}
      />
    );
  }

  return (
    <Screen scrollable={false} header={<Header title={t('title')} />}>
      <View style={styles.filters}>
        <OfflineBanner />
        <SubjectChips subjects={subjects} selectedCode={subjectCode} onSelect={setSubjectCode} />
      </View>
      <FlashList
        key={subjectCode}
        data={isLoading ? [] : rows}
        keyExtractor={({ paper }) => paper.id}
        renderItem={({ item }) => <PaperCard {...item} />}
        ListEmptyComponent={renderFallback()}
        ListFooterComponent={footer}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flexGrow: 1 },
  unlistedResults: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  skeleton: { paddingHorizontal: spacing.lg },
});
