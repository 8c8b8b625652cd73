import { findNextOccurrence } from '@ashore/app/src/domain/reminder';

/**
 * A Notifier that records its calls and stands in for the phone's notification centre.
 *
 * @param {object} [options]
 * @param {object} [options.state] Replaces fields of `state`, such as those of an earlier launch.
 * @param {(state: object) => void} [options.onChange]
 * @param {() => void} [options.onOpenSettings]
 */
export function createFakeNotifier({ state: initialState, onChange, onOpenSettings } = {}) {
  const state = {
    /** granted, denied, or undetermined, which a request turns into granted. */
    permission: 'undetermined',
    scheduled: [],
    fired: [],
    ...initialState,
  };
  const calls = [];
  let openListener = null;
  let launchData = null;

  function setState(changes) {
    Object.assign(state, changes);
    onChange?.(state);
  }

  const omitScheduled = (id) => state.scheduled.filter((notification) => notification.id !== id);

  return {
    async schedule(notification) {
      const stored = { ...notification, fireAt: notification.fireAt.toISOString() };
      calls.push({ method: 'schedule', ...stored });
      setState({ scheduled: [...omitScheduled(stored.id), stored] });
    },

    async cancel(id) {
      calls.push({ method: 'cancel', id });
      setState({ scheduled: omitScheduled(id) });
    },

    async permission({ shouldRequest = false } = {}) {
      calls.push({ method: 'permission', shouldRequest });
      if (shouldRequest && state.permission === 'undetermined') setState({ permission: 'granted' });
      return state.permission;
    },

    listScheduledIds: async () => state.scheduled.map(({ id }) => id),

    onOpen(listener) {
      openListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => {
        openListener = null;
      };
    },

    async openSettings() {
      calls.push({ method: 'openSettings' });
      onOpenSettings?.();
    },

    // The rest is for tests and the preview.
    state,
    calls,
    setPermission: (permission) => setState({ permission }),

    /** Fires and returns the notifications that are due at `now`. */
    fireDue(now) {
      const due = state.scheduled.filter(({ fireAt }) => new Date(fireAt) <= now);
      if (due.length === 0) return [];
      const scheduled = state.scheduled.flatMap((notification) => {
        const next = findNextOccurrence(notification.fireAt, notification.repeat, now);
        return next ? [{ ...notification, fireAt: next.toISOString() }] : [];
      });
      const shown = state.permission === 'granted' ? due : [];
      setState({ scheduled, fired: [...state.fired, ...shown] });
      return shown;
    },

    /** Taps a notification. While the app is closed, the tap is reported when it next starts. */
    tap({ data }) {
      if (openListener) {
        openListener(data);
      } else {
        launchData = data;
      }
    },
  };
}
