import { memo, useDeferredValue, useMemo } from 'react';

import { buildSyllabusTree } from '../../domain/syllabusTree';
import { useQuestionResults } from '../../hooks/useQuestionResults';
import { SyllabusTree } from './SyllabusTree';

const CountedTree = memo(function CountedTree({ chapters, entries, results, filter, onPractise }) {
  const nodes = useMemo(
    () => buildSyllabusTree(chapters, entries, results ?? [], filter),
    [chapters, entries, results, filter],
  );
  return <SyllabusTree nodes={nodes} onPractise={onPractise} />;
});

/**
 * The syllabus with the student's progress. It stays mounted under a practice, so it counts an
 * answer in a deferred render, after the answer's feedback is shown.
 */
export function SyllabusProgress({ subject, ...props }) {
  const results = useDeferredValue(useQuestionResults(subject.code).data);
  return <CountedTree {...props} chapters={subject.chapters} results={results} />;
}
