import { useLocalizedName } from './useLocalizedName';
import { useSubjects } from './useSubjects';

/** Returns `getChapterName(question)`, which is empty until the subjects are known. */
export function useChapterName() {
  const subjects = useSubjects().data?.items;
  const localizeName = useLocalizedName();
  return (question) => {
    const subject = subjects?.find(({ code }) => code === question.subject);
    return localizeName(subject?.chapters.find(({ id }) => id === question.chapter)?.name);
  };
}
