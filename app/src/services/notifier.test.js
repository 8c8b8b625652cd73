import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const sundayEvening = new Date(2027, 5, 6, 20, 30);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['none', { type: 'date', date: sundayEvening }],
  ['daily', { type: 'daily', hour: 20, minute: 30 }],
  ['weekly', { type: 'weekly', weekday: 1, hour: 20, minute: 30 }],
])('schedules repeat %s under its id, on the channel', async (repeat, expectedTrigger) => {
  await createNotifier().schedule({ id: 'reminder-1', fireAt: sundayEvening, repeat });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'reminder-1',
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

test.each([
  [{ shouldRequest: true, canAskAgain: true }, 'granted'],
  [{ shouldRequest: true, canAskAgain: false }, 'denied'],
  [{ shouldRequest: false, canAskAgain: true }, 'denied'],
])('with %j the permission is %s', async ({ shouldRequest, canAskAgain }, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await createNotifier().permission({ shouldRequest })).toBe(expected);
});

test('the permission is undetermined before the first request', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });

  expect(await createNotifier().permission()).toBe('undetermined');
});

test('creates the channel on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createNotifier().permission();

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test('reports the tap that launched the app, and clears it', () => {
  const data = { type: 'live', refId: 'session-1' };
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createNotifier().onOpen(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
