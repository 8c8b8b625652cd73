import { useStudentSubjects } from './useStudentSubjects';
import { useSubjects } from './useSubjects';

/** The student's subjects and then every subject, since the notebook outlives a change of goal. */
export function useNotebookSubjects() {
  const studentSubjects = useStudentSubjects().data ?? [];
  const allSubjects = useSubjects().data?.items ?? [];
  return [...studentSubjects, ...allSubjects];
}
