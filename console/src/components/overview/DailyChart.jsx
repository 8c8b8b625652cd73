import { BarChartOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useTheme } from '../../context/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { EmptyState, Panel } from '../ui';

const chartHeight = 220;

/** One bar for each of `days`. With the chart focused, the arrow keys read the values. */
export function DailyChart({ title, days, field, tone }) {
  const { t, i18n } = useTranslation('overview');
  const { colors } = useTheme();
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

  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fill: colors.textMuted, fontSize: 12 },
  };
  const compactFormat = new Intl.NumberFormat(i18n.language, { notation: 'compact' });
  return (
    <Panel title={title} description={t('dailyAverage', { average: total / days.length })}>
      <BarChart
        responsive
        aria-label={title}
        data={days}
        width="100%"
        height={chartHeight}
        margin={{ top: 8, right: 16 }}
        barCategoryGap="18%"
      >
        <CartesianGrid vertical={false} stroke={colors.border} />
        <XAxis
          {...axisProps}
          dataKey="date"
          minTickGap={32}
          interval="equidistantPreserveStart"
          tickFormatter={(date) => formatDate(date, 'shortDayMonth')}
        />
        <YAxis
          {...axisProps}
          width={40}
          allowDecimals={false}
          tickFormatter={compactFormat.format}
        />
        <Tooltip
          cursor={{ fill: colors.track }}
          separator=": "
          labelFormatter={(date) => formatDate(date, 'weekdayDate')}
          formatter={(count) => count.toLocaleString(i18n.language)}
          contentStyle={{ background: colors.card, borderColor: colors.border, borderRadius: 10 }}
        />
        <Bar
          dataKey={field}
          name={t(field)}
          fill={colors[tone]}
          radius={[4, 4, 0, 0]}
          maxBarSize={36}
          isAnimationActive={false}
        />
      </BarChart>
    </Panel>
  );
}
