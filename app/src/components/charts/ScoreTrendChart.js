import { getTotalScore } from '../../domain/examScore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { PercentLineChart } from './PercentLineChart';

const visibleResultCount = 5;

/** The latest of `results` as percentages, since papers differ in their full marks. */
export function ScoreTrendChart({ results }) {
  const formatDate = useDateFormat();
  const values = results.slice(-visibleResultCount).map((result) => ({
    id: result.id,
    label: formatDate(result.startedAt, 'shortDayMonth'),
    percent: Math.round((100 * getTotalScore(result)) / result.fullMarks),
  }));
  return <PercentLineChart values={values} />;
}
