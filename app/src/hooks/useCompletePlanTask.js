import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui';
import { getDateInZone } from '../domain/calendarDate';
import { findCompletedTask } from '../domain/planWork';
import { planTickRequest } from '../storage/requestKinds';
import { useClock } from './useClock';
import { useEnqueue } from './useEnqueue';
import { usePlan } from './usePlan';
import { useProfile } from './useProfile';

/** Returns `completeTask(work, finishedAt?)`, which ticks the task of a PlanWork, if there is one. */
export function useCompletePlanTask() {
  const { t } = useTranslation('plan');
  const clock = useClock();
  const enqueue = useEnqueue();
  const plan = usePlan().data;
  const timeZone = useProfile().data?.timeZone;

  return async (work, finishedAt = clock.now()) => {
    const task = plan && findCompletedTask(plan, work, getDateInZone(finishedAt, timeZone));
    if (!task) return;
    try {
      await enqueue(planTickRequest, { taskId: task.id, done: true });
      showToast({ message: t('task.ticked') });
    } catch {
      showToast({ message: t('task.tickFailed'), icon: 'alert-circle-outline' });
    }
  };
}
