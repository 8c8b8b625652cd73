import { useTranslation } from 'react-i18next';

import { listWeeklyAccuracy } from '../../domain/progress';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useToday';
import { PercentLineChart } from '../charts/PercentLineChart';
import { ExplainedCard } from './ExplainedCard';

const visibleWeekCount = 5;

export function AccuracyCard({ studyDays }) {
  const { t } = useTranslation('insights');
  const formatDate = useDateFormat();
  const today = useToday();
  const values = listWeeklyAccuracy(studyDays, today)
    .slice(-visibleWeekCount)
    .map(({ endDate, accuracy }) => ({
      id: endDate,
      label: formatDate(endDate, 'shortDayMonth'),
      percent: Math.round(100 * accuracy),
    }));
  return (
    <ExplainedCard title={t('accuracy.title')} explanation={t('accuracy.explanation')}>
      <PercentLineChart values={values} />
    </ExplainedCard>
  );
}
