import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { useSubjects } from './useSubjects';

/** Returns `getSubjectName(code)` for the current language. */
export function useSubjectName() {
  const localizeName = useLocalizedName();
  const subjects = useSubjects().data ?? [];
  return (code) => localizeName(subjects.find((subject) => subject.code === code)?.name);
}
