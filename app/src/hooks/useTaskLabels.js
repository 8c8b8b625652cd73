import { useTranslation } from 'react-i18next';
import { useChapterName } from './useChapterName';
import { useLocalizedName } from './useLocalizedName';
import { useOwnedSessions } from './useOwnedSessions';
import { useProfile } from './useProfile';
import { useSessionLabels } from './useSessionLabels';
import { useSubjects } from './useSubjects';

/** Functions that describe plan tasks in the current language. */
export function useTaskLabels() {
  const { t } = useTranslation('plan');
  const localizeName = useLocalizedName();
  const getChapterName = useChapterName();
  const { getTimeRange } = useSessionLabels();
  const sessions = useOwnedSessions().data;
  const profile = useProfile().data;
  // Past days may name a subject that the student has since dropped, so all subjects are searched.
  const subjects = useSubjects().data?.items;

  function getSubjectName(subjectCode) {
    const subject = subjects?.find(({ code }) => code === subjectCode);
    const variant = subject?.variants.find(({ code }) => code === profile?.variants?.[subjectCode]);
    return localizeName(variant?.name ?? subject?.shortName) || subjectCode;
  }

  function findSession(task) {
    return task.kind === 'session' ? sessions?.find(({ id }) => id === task.refId) : undefined;
  }

  function getTaskTitle(task) {
    const session = findSession(task);
    if (session) return session.title;
    const chapter = getChapterName({ subject: task.subject, chapter: task.refId });
    return t(`task.${task.kind}`, chapter ? { context: 'chapter', chapter } : {});
  }

  function getDuration(task) {
    // A paper has its own time limit, which may exceed the subject's share of the day.
    if (task.kind === 'paper') return t('task.oneSitting');
    const session = findSession(task);
    return session ? getTimeRange(session) : t('minutes', { minutes: task.minutes });
  }

  function getTaskSubtitle(task) {
    const part = task.part && t('task.part', { part: task.part });
    return [getSubjectName(task.subject), part, getDuration(task)].filter(Boolean).join(' · ');
  }

  return { getSubjectName, getTaskTitle, getTaskSubtitle };
}
