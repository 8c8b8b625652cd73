import { useTranslation } from 'react-i18next';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useTheme } from '../../context/ThemeContext';

const chartHeight = 220;

/**
 * A bar for each `{label, count}` of `bars`. With the chart focused, the arrow keys read the values.
 * It is not in the index, so that pages without a chart do not load Recharts.
 */
export function CountChart({ title, seriesName, bars, tone, formatTick, formatLabel }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: { fill: colors.textMuted, fontSize: 12 },
  };
  const compactFormat = new Intl.NumberFormat(i18n.language, { notation: 'compact' });
  return (
    <BarChart
      responsive
      aria-label={title}
      data={bars}
      width="100%"
      height={chartHeight}
      margin={{ top: 8, right: 16 }}
      barCategoryGap="18%"
    >
      <CartesianGrid vertical={false} stroke={colors.border} />
      <XAxis
        {...axisProps}
        dataKey="label"
        minTickGap={32}
        interval="equidistantPreserveStart"
        tickFormatter={formatTick}
      />
      <YAxis {...axisProps} width={40} allowDecimals={false} tickFormatter={compactFormat.format} />
      <Tooltip
        cursor={{ fill: colors.track }}
        separator=": "
        labelFormatter={formatLabel}
        formatter={(count) => count.toLocaleString(i18n.language)}
        contentStyle={{ background: colors.card, borderColor: colors.border, borderRadius: 10 }}
      />
      <Bar
        dataKey="count"
        name={seriesName}
        fill={colors[tone]}
        radius={[4, 4, 0, 0]}
        maxBarSize={36}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
