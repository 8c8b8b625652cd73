import { useLocalizedName } from './useLocalizedName';
import { useSubjects } from './useSubjects';

/** The short name of a subject, whatever the student's variant; empty until subjects have loaded. */
export function useSubjectName(subjectCode) {
  const localizeName = useLocalizedName();
  const subject = useSubjects().data?.items.find(({ code }) => code === subjectCode);
  return subject ? localizeName(subject.shortName) : '';
}
