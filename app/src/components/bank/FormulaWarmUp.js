import { useQuery } from '@tanstack/react-query';

import { useBank } from '../../hooks/useBank';
import { usePreparedFormulas } from '../../hooks/usePreparedFormulas';

const sampleSize = 2;
const noQuestions = [];

/**
 * Typesets the formulas of a few of `entries`, so that MathJax is loaded before a practice needs
 * it, and not for a subject without formulas. Renders nothing.
 */
export function FormulaWarmUp({ entries }) {
  const { getQuestions } = useBank();
  const questionIds = entries.slice(0, sampleSize).map(({ id }) => id);
  const { data = noQuestions } = useQuery({
    queryKey: ['sampleQuestions', questionIds],
    queryFn: () => getQuestions(questionIds),
    gcTime: 0,
  });
  usePreparedFormulas(data);
  return null;
}
