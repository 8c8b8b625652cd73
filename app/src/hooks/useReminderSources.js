import { useMemo } from 'react';
import { useHomeworkReminderSource } from './useHomeworkReminderSource';
import { useLiveReminderSource } from './useLiveReminderSource';

/**
 * What the reminders of one type point at. Memoise it: a new object runs a reconcile.
 *
 * @typedef {object} ReminderSource
 * @property {import('../domain/reminder').ReminderTarget[]} targets In time order.
 * @property {boolean} isLoading
 * @property {(refId: string) => void} openTarget Where a tap on the notification leads.
 */

/** One source for each reminder type but custom. The reminder form offers these types. */
export function useReminderSources() {
  const live = useLiveReminderSource();
  const homework = useHomeworkReminderSource();

  return useMemo(() => {
    const sources = { live, homework };
    const entries = Object.entries(sources);
    return {
      sources,
      targetsByType: Object.fromEntries(entries.map(([type, { targets }]) => [type, targets])),
      isLoading: entries.some(([, source]) => source.isLoading),
    };
  }, [live, homework]);
}
