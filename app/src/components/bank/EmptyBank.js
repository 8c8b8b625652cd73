import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import { EmptyState, ErrorState, SkeletonList } from '../ui';

/** Says why a subject has no questions to show. `bank` is from useSubjectBank. */
export function EmptyBank({ bank }) {
  const { t } = useTranslation('bank');
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const { entries, summary, sync } = bank;

  if (entries === undefined) return <SkeletonList count={3} />;
  // BankSyncHeader explains full storage.
  if (summary.isTrimmed) return null;
  if (summary.syncedAt) {
    const action = { label: t('empty.action'), variant: 'secondary', onPress: () => refresh() };
    return (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={action}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('notDownloaded.title')}
        message={t('notDownloaded.message')}
      />
    );
  }
  if (sync?.status === 'failed') {
    return <ErrorState title={t('downloadFailed')} error={sync.error} onRetry={refresh} />;
  }
  return <SkeletonList count={3} />;
}
