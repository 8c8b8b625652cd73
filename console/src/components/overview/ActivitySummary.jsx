import { EditOutlined, RiseOutlined, TeamOutlined, UserAddOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { CardGrid, StatCard, StatGrid } from '../ui';
import { DailyChart } from './DailyChart';

export function ActivitySummary({ activity }) {
  const { t, i18n } = useTranslation('overview');
  const { studentCount, current, previous, days } = activity;
  const formatCount = (count) => count.toLocaleString(i18n.language);

  function describeTotal(field) {
    const note =
      previous[field] === 0
        ? t('noneBefore', { days: days.length })
        : t('change', { change: current[field] / previous[field] - 1, days: days.length });
    return { label: t(field), value: formatCount(current[field]), note };
  }

  return (
    <>
      <StatGrid>
        <StatCard icon={<RiseOutlined />} tone="english" {...describeTotal('activeStudentCount')} />
        <StatCard icon={<EditOutlined />} tone="primary" {...describeTotal('attemptCount')} />
        <StatCard icon={<UserAddOutlined />} tone="maths" {...describeTotal('newStudentCount')} />
        <StatCard
          icon={<TeamOutlined />}
          tone="specialised"
          label={t('studentCount')}
          value={formatCount(studentCount)}
          note={t('studentCountNote')}
        />
      </StatGrid>
      <CardGrid minWidth={420}>
        <DailyChart title={t('attemptsPerDay')} days={days} field="attemptCount" tone="primary" />
        <DailyChart
          title={t('studentsPerDay')}
          days={days}
          field="activeStudentCount"
          tone="english"
        />
      </CardGrid>
    </>
  );
}
