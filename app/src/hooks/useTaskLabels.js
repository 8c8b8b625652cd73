import { useTranslation } from 'react-i18next';
import { useChapterName } from './useChapterName';
import { useLocalizedName } from './useLocalizedName';
import { useProfile } from './useProfile';
import { useSubjects } from './useSubjects';

const minutesPerHour = 60;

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

  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / minutesPerHour);
    const minutes = totalMinutes % minutesPerHour;
    if (hours === 0) return t('duration.minutes', { minutes });
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', { hours, minutes });
  }

  function getTaskTitle(task) {
    const chapter = getChapterName({ subject: task.subject, chapter: task.refId });
    return t(`task.${task.kind}`, chapter ? { context: 'chapter', chapter } : {});
  }

  function getTaskSubtitle(task) {
    const part = task.part && t('task.part', { part: task.part });
    const duration = t('duration.minutes', { minutes: task.minutes });
    return [getSubjectName(task.subject), part, duration].filter(Boolean).join(' · ');
  }

  return { getSubjectName, formatDuration, getTaskTitle, getTaskSubtitle };
}
