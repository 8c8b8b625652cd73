import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseSwitches } from '../../components/reminders/CourseSwitches';
import { DeliveryCard } from '../../components/reminders/DeliveryCard';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { ReminderSheet } from '../../components/reminders/ReminderSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ListCard,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { listOwnReminders } from '../../domain/reminder';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { useReminders } from '../../hooks/useReminders';
import { useReminderSources } from '../../hooks/useReminderSources';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const refresh = useRefresh();
  const { data: list, isLoading, isError, error } = useReminders();
  const { targetsByType, isLoading: areTargetsLoading } = useReminderSources();
  const { requestPermission } = useNotificationPermission();
  const now = useNow();
  // Null while the sheet is closed; `edited` is undefined for a new reminder.
  const [sheet, setSheet] = useState(null);
  const openNewReminder = () => setSheet({ edited: undefined });

  useEffect(requestPermission, [requestPermission]);

  function renderReminders() {
    if (isLoading || areTargetsLoading) return <SkeletonList count={3} />;
    if (isError) return <ErrorState title={t('loadFailed')} error={error} onRetry={refresh} />;
    const reminders = listOwnReminders(list, targetsByType, now);
    if (reminders.length === 0) {
      return (
        <EmptyState
          icon="bell-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openNewReminder }}
        />
      );
    }
    return (
      <ListCard>
        {reminders.map((resolved) => (
          <ReminderRow
            key={resolved.reminder.id}
            resolved={resolved}
            now={now}
            onPress={() => setSheet({ edited: resolved })}
          />
        ))}
      </ListCard>
    );
  }

  const addButton = (
    <IconButton icon="plus" color="primary" label={t('add')} onPress={openNewReminder} />
  );
  return (
    <Screen header={<Header title={t('title')} trailing={addButton} />} onRefresh={refresh}>
      <OfflineBanner />
      <PermissionBanner />
      {renderReminders()}
      {list && <CourseSwitches list={list} now={now} />}
      {list && <DeliveryCard list={list} />}
      {sheet && (
        <ReminderSheet
          edited={sheet.edited}
          list={list}
          targetsByType={targetsByType}
          now={now}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
