import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRequestQueue } from '../../hooks/useRequestQueue';
import { BottomSheet, Button, EmptyState, ListRow } from '../ui';
import { DiscardRefusedButton } from './DiscardRefusedButton';

const statusAppearances = {
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
};

export function SyncRow() {
  const { t } = useTranslation('me');
  const { state, unsentCount, refusedCount, syncNow } = useRequestQueue();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [isSyncRequested, setIsSyncRequested] = useState(false);
  const status = state === 'synced' && !isOnline ? 'offline' : state;
  const count = status === 'refused' ? refusedCount : unsentCount;
  const statusTitle = t(`sync.${status}.title`, { count });

  async function handleSyncNow() {
    setIsSyncRequested(true);
    await syncNow();
    setIsSyncRequested(false);
  }

  return (
    <>
      <ListRow
        icon={statusAppearances[status].icon}
        title={t('sync.title')}
        value={statusTitle}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('sync.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label={t('sync.syncNow')} loading={isSyncRequested} onPress={handleSyncNow} />
            {refusedCount > 0 && <DiscardRefusedButton />}
          </>
        }
      >
        <EmptyState
          {...statusAppearances[status]}
          title={statusTitle}
          message={t(`sync.${status}.message`)}
        />
      </BottomSheet>
    </>
  );
}
