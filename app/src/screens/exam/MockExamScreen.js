import { ExamFallback } from '../../components/exam/ExamFallback';
import { ExamResult } from '../../components/exam/ExamResult';
import { ExamRunner } from '../../components/exam/ExamRunner';
import { useMockResult } from '../../hooks/useMockResult';

/** The questions while a result is open, and its score once it has ended. */
export function MockExamScreen({ route }) {
  const query = useMockResult(route.params.resultId);
  const { result, questions } = query;
  if (!result) return <ExamFallback query={query} />;
  const Content = result.state === 'open' ? ExamRunner : ExamResult;
  return <Content key={result.id} result={result} questions={questions} />;
}
