import { useTranslation } from 'react-i18next';

import { useRequestQueue } from './useRequestQueue';

/** The text for an offline device, which says how much work waits. */
export function useOfflineMessage() {
  const { t } = useTranslation('sync');
  const { unsentCount, unsentAttemptCount } = useRequestQueue();
  if (unsentAttemptCount > 0) return t('offlineAnswers', { count: unsentAttemptCount });
  if (unsentCount > 0) return t('offlineChanges', { count: unsentCount });
  return t('offline');
}
