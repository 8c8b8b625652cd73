import { useMemo } from 'react';
import { toHomeworkTarget } from '../domain/homework';
import { useHomeworkList } from './useHomeworkList';
import { useOpenHomework } from './useOpenHomework';

/** @returns {import('./useReminderSources').ReminderSource} */
export function useHomeworkReminderSource() {
  const { data: homeworkList, isLoading } = useHomeworkList();
  const openTarget = useOpenHomework();
  return useMemo(
    () => ({ targets: homeworkList?.map(toHomeworkTarget) ?? [], isLoading, openTarget }),
    [homeworkList, isLoading, openTarget],
  );
}
