import { memo, useDeferredValue, useMemo } from 'react';

import { buildSyllabusTree } from '../../domain/syllabusTree';
import { useQuestionResults } from '../../hooks/useQuestionResults';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { SyllabusTree } from './SyllabusTree';

const CountedTree = memo(function CountedTree({ chapters, entries, results, filter, onPractise }) {
  const nodes = useMemo(
    () => buildSyllabusTree(chapters, entries, results ?? [], filter),
    [chapters, entries, results, filter],
  );
  return <SyllabusTree nodes={nodes} onPractise={onPractise} />;
});

/**
 * The syllabus with the student's progress. It stays mounted under a practice, so it counts the
 * answers only once it is focused again, in a deferred render.
 */
export function SyllabusProgress({ subject, ...props }) {
  const results = useDeferredValue(useValueWhileFocused(useQuestionResults(subject.code).data));
  return <CountedTree {...props} chapters={subject.chapters} results={results} />;
}
