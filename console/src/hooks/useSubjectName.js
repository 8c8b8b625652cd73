import { useLocalizedName } from './useLocalizedName';
import { useSubjects } from './useSubjects';

/** Returns `getSubjectName(code)` for the current language. */
export function useSubjectName() {
  const localizeName = useLocalizedName();
  const subjects = useSubjects().data ?? [];
  return (code) => localizeName(subjects.find((subject) => subject.code === code)?.name);
}
