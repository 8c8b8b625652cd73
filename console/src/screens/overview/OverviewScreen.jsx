import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchStudentActivity } from '../../api/overviewApi';
import { ActivitySummary } from '../../components/overview/ActivitySummary';
import { GapList } from '../../components/overview/GapList';
import { SubjectCoverageList } from '../../components/overview/SubjectCoverageList';
import { CardGrid, PageHeader, QueryState } from '../../components/ui';
import { useApiClient } from '../../hooks/useApiClient';
import { useSyllabus } from '../../hooks/useSyllabus';
import { useUrlFilters } from '../../hooks/useUrlFilters';

const dayCounts = [7, 30, 90];
const defaultDayCount = 30;

export function OverviewScreen() {
  const { t } = useTranslation('overview');
  const client = useApiClient();
  const filters = useUrlFilters(['days']);
  const dayCount =
    dayCounts.find((count) => String(count) === filters.values.days) ?? defaultDayCount;
  const activity = useQuery({
    queryKey: ['activity', dayCount],
    queryFn: () => fetchStudentActivity(client, dayCount),
    placeholderData: keepPreviousData,
  });
  const syllabus = useSyllabus();

  const periodSwitch = (
    <Segmented
      aria-label={t('period')}
      value={dayCount}
      options={dayCounts.map((count) => ({ value: count, label: t('days', { count }) }))}
      onChange={(days) => filters.update({ days })}
    />
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} actions={periodSwitch} />
      <QueryState query={activity}>{(data) => <ActivitySummary activity={data} />}</QueryState>
      <QueryState query={syllabus}>
        {({ subjects, minQuestionCount }) => (
          <CardGrid minWidth={420}>
            <GapList subjects={subjects} minQuestionCount={minQuestionCount} />
            <SubjectCoverageList subjects={subjects} minQuestionCount={minQuestionCount} />
          </CardGrid>
        )}
      </QueryState>
    </>
  );
}
