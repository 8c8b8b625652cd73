import { createMutex } from '../utils/createMutex';

const runExclusive = createMutex();

/**
 * Makes `notifications` exactly what the phone has scheduled. Calls run in order, so a sign-out's
 * empty list wins over a reconcile that is still running.
 *
 * Unchanged notifications are scheduled again, which replaces them: Android forgets its alarms
 * when the app is force-stopped, but still lists them.
 *
 * @param {import('./notifier').Notifier} notifier
 * @param {import('./notifier').LocalNotification[]} notifications
 */
export function reconcileNotifications(notifier, notifications) {
  return runExclusive(async () => {
    const expectedIds = new Set(notifications.map(({ id }) => id));
    const staleIds = (await notifier.listScheduledIds()).filter((id) => !expectedIds.has(id));
    await Promise.all(staleIds.map((id) => notifier.cancel(id)));
    const results = await Promise.allSettled(notifications.map((row) => notifier.schedule(row)));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  });
}
