import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../locales/i18n';

/**
 * @typedef {object} LocalNotification
 * @property {string} id Scheduling an id again replaces its notification.
 * @property {string} title
 * @property {string} body
 * @property {Date} fireAt
 * @property {'none' | 'daily' | 'weekly'} repeat Repeats at the local time of `fireAt`, from now.
 * @property {{type: string, refId?: string}} data What `onOpen` reports after a tap.
 */

/**
 * @typedef {object} Notifier
 * @property {(notification: LocalNotification) => Promise<void>} schedule
 * @property {(id: string) => Promise<void>} cancel
 * @property {(options?: {shouldRequest?: boolean}) => Promise<'granted' | 'denied'>} permission
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: (data: object) => void) => () => void} onOpen Reports each tap once, the
 *   one that launched the app included.
 * @property {() => Promise<void>} openSettings
 * @property {() => Promise<void>} [openExactAlarmSettings] Present on Android 12 and later.
 */

const channelId = 'reminders';
const android12ApiLevel = 31;

function buildTrigger({ fireAt, repeat }) {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const time = { hour: fireAt.getHours(), minute: fireAt.getMinutes() };
  if (repeat === 'daily') return { type: DAILY, channelId, ...time };
  // The library counts weekdays from 1 for Sunday.
  if (repeat === 'weekly')
    return { type: WEEKLY, channelId, weekday: fireAt.getDay() + 1, ...time };
  return { type: DATE, channelId, date: fireAt };
}

/** Android 13 shows no permission prompt until the app has a channel. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('reminders:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** @returns {Notifier} */
export function createNotifier() {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= android12ApiLevel;

  return {
    async schedule(notification) {
      const { id, title, body, data } = notification;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: buildTrigger(notification),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async permission({ shouldRequest = false } = {}) {
      await createChannel();
      let status = await Notifications.getPermissionsAsync();
      if (shouldRequest && !status.granted && status.canAskAgain) {
        status = await Notifications.requestPermissionsAsync();
      }
      if (status.granted) return 'granted';
      return status.status === 'undetermined' ? 'undetermined' : 'denied';
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    onOpen(listener) {
      function reportResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      return () => subscription.remove();
    },

    openSettings: () => Linking.openSettings(),

    openExactAlarmSettings: hasExactAlarmSetting
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
