import { requireOptionalNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));
jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const isAndroid = Platform.OS === 'android';
const notification = {
  id: 'reminder-1',
  title: 'Your meter has expired',
  body: 'Paid until 2:34 PM.',
  url: 'evenside://park',
  channel: 'parking',
  fireAt: 1_800_000_000_000,
};
const response = { notification: { request: { content: { data: { url: 'evenside://park' } } } } };

beforeEach(() => jest.clearAllMocks());

test('register returns the same token after a relaunch', async () => {
  const { token } = await createPushService().register();

  expect(await createPushService().register()).toEqual({ token, platform: Platform.OS });
});

test('schedule sets one dated trigger on the channel', async () => {
  await createPushService().schedule(notification);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'reminder-1',
    content: { interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'parking' },
  });
});

test('channels are created once, and only on Android', async () => {
  const push = createPushService();

  await push.schedule(notification);
  await push.schedule(notification);

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    isAndroid ? ['parking', 'schedules', 'alerts'] : [],
  );
});

test('listScheduled returns what was scheduled', async () => {
  const push = createPushService();
  await push.schedule(notification);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    Notifications.scheduleNotificationAsync.mock.lastCall,
  );

  expect(await push.listScheduled()).toEqual([notification]);
});

test('send delivers at once', async () => {
  await createPushService().send('user', notification);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
    isAndroid ? { channelId: 'alerts' } : null,
  );
});

test('a notification is shown while the app is open', async () => {
  createPushService();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (systemPermission, status) => {
  Notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await createPushService().getPermission()).toEqual({
    status,
    canScheduleExactAlarms: true,
    blockedChannels: [],
  });
});

test('getPermission reports that exact alarms are off', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  requireOptionalNativeModule.mockReturnValueOnce({ canScheduleExactAlarms: () => false });

  expect((await createPushService().getPermission()).canScheduleExactAlarms).toBe(false);
});

test('getPermission lists the blocked channels of the app, only on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getNotificationChannelsAsync.mockResolvedValueOnce([
    { id: 'parking', importance: 2 },
    { id: 'schedules', importance: 5 },
    { id: 'fallback', importance: 2 },
  ]);

  expect((await createPushService().getPermission()).blockedChannels).toEqual(
    isAndroid ? ['parking'] : [],
  );
});

test('openSettings opens the exact alarm page', async () => {
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await createPushService().openSettings('exactAlarms');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('the tap that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['evenside://park']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  createPushService().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([['evenside://park']]);
});
