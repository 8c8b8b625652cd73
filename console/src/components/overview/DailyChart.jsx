import { BarChartOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import { EmptyState, Panel } from '../ui';
import { CountChart } from '../ui/CountChart';

/** One bar for each of `days`. */
export function DailyChart({ title, days, field, tone }) {
  const { t } = useTranslation('overview');
  const formatDate = useDateFormat();
  const total = days.reduce((sum, day) => sum + day[field], 0);
  if (total === 0) {
    return (
      <Panel title={title}>
        <EmptyState
          icon={<BarChartOutlined />}
          title={t('noActivity')}
          message={t('noActivityHint')}
        />
      </Panel>
    );
  }

  return (
    <Panel title={title} description={t('dailyAverage', { average: total / days.length })}>
      <CountChart
        title={title}
        seriesName={t(field)}
        bars={days.map((day) => ({ label: day.date, count: day[field] }))}
        tone={tone}
        formatTick={(date) => formatDate(date, 'shortDayMonth')}
        formatLabel={(date) => formatDate(date, 'weekdayDate')}
      />
    </Panel>
  );
}
