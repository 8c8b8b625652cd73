import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { useUserData } from '../context/UserDataContext';
import { listPendingReminders } from '../domain/reminder';
import { planTriggers } from '../domain/reminderTriggers';
import { reconcileNotifications } from '../services/reconcileNotifications';
import { useNotificationPermission } from './useNotificationPermission';
import { useObservable } from './useObservable';
import { useReminderLabels } from './useReminderLabels';
import { useReminders } from './useReminders';
import { useReminderSources } from './useReminderSources';

/**
 * Reconciles the phone's notifications on launch, on each return to the foreground, and when a
 * reminder, a target, the permission or the language changes. It also opens what a tapped
 * notification is about. Call it once, inside the signed-in navigator.
 */
export function useReminderNotifications() {
  const { t, i18n } = useTranslation('reminders');
  const navigation = useNavigation();
  const { notifier } = useServices();
  const list = useReminders().data;
  const { sources, targetsByType, isLoading } = useReminderSources();
  const { permission } = useNotificationPermission();
  const { getNotificationBody } = useReminderLabels();
  const refreshCount = useObservable(useUserData().syncState, (state) => state.refreshCount);

  function toNotification(trigger) {
    const { id, repeat, nextFireAt, reminder, target } = trigger;
    return {
      id,
      title: target?.title ?? reminder.title,
      body: getNotificationBody(trigger),
      fireAt: nextFireAt,
      repeat,
      data: target ? { type: reminder.type, refId: target.id } : { type: reminder.type },
    };
  }

  const reconcile = useEffectEvent(() => {
    // The phone fires by its own clock, so this is not the server's time.
    const now = new Date();
    const pending = permission === 'granted' ? listPendingReminders(list, targetsByType, now) : [];
    reconcileNotifications(notifier, planTriggers(pending, now).map(toNotification)).catch(() =>
      showToast({ message: t('scheduleFailed'), icon: 'alert-circle-outline' }),
    );
  });

  useEffect(() => {
    if (list && permission && !isLoading) reconcile();
  }, [list, targetsByType, isLoading, permission, refreshCount, i18n.language]);

  const openNotification = useEffectEvent(({ type, refId }) => {
    if (sources[type]) {
      sources[type].openTarget(refId);
    } else {
      navigation.navigate('Reminders');
    }
  });

  useEffect(() => notifier.onOpen((data) => openNotification(data)), [notifier]);
}
