import { useTranslation } from 'react-i18next';
import { useChapterName } from './useChapterName';
import { useLocalizedName } from './useLocalizedName';
import { useProfile } from './useProfile';
import { useSubjects } from './useSubjects';

/** Functions that describe plan tasks in the current language. */
export function useTaskLabels() {
  const { t } = useTranslation('plan');
  const localizeName = useLocalizedName();
  const getChapterName = useChapterName();
  const profile = useProfile().data;
  // Past days may name a subject that the student has since dropped, so all subjects are searched.
  const subjects = useSubjects().data?.items;

  function getSubjectName(subjectCode) {
    const subject = subjects?.find(({ code }) => code === subjectCode);
    const variant = subject?.variants.find(({ code }) => code === profile?.variants?.[subjectCode]);
    return localizeName(variant?.name ?? subject?.shortName) || subjectCode;
  }

  function getTaskTitle(task) {
    const chapter = getChapterName({ subject: task.subject, chapter: task.refId });
    return t(`task.${task.kind}`, chapter ? { context: 'chapter', chapter } : {});
  }

  function getTaskSubtitle(task) {
    const part = task.part && t('task.part', { part: task.part });
    const duration = t('minutes', { minutes: task.minutes });
    return [getSubjectName(task.subject), part, duration].filter(Boolean).join(' · ');
  }

  return { getSubjectName, getTaskTitle, getTaskSubtitle };
}
