import { useChapterName } from './useChapterName';
import { useLocalizedName } from './useLocalizedName';
import { useSubjects } from './useSubjects';

/** Returns `getCaption({subject, chapter})`, which names both, for a list that mixes subjects. */
export function useQuestionCaption() {
  const subjects = useSubjects().data?.items;
  const localizeName = useLocalizedName();
  const getChapterName = useChapterName();
  return (question) => {
    const subject = subjects?.find(({ code }) => code === question.subject);
    return [localizeName(subject?.shortName), getChapterName(question)].filter(Boolean).join(' · ');
  };
}
