import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequestQueue } from '../../hooks/useRequestQueue';
import { Banner } from '../ui';

/** Says that the device is offline, and how much work waits. Renders nothing while online. */
export function OfflineBanner({ style }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const { unsentCount, unsentAttemptCount } = useRequestQueue();
  if (isOnline) return null;

  function getMessage() {
    if (unsentAttemptCount > 0) return t('offlineAnswers', { count: unsentAttemptCount });
    if (unsentCount > 0) return t('offlineChanges', { count: unsentCount });
    return t('offline');
  }

  return <Banner icon="wifi-off" message={getMessage()} style={style} />;
}
