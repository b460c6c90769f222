import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  CHANNEL_NAMES,
  type PushChannel,
  type PushPermission,
  type PushService,
  type ScheduledNotification,
} from '../push';

const TOKEN_KEY = 'evenside.push-token.v1';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

const { HIGH, DEFAULT, NONE } = Notifications.AndroidImportance;
const CHANNELS: Record<PushChannel, Notifications.NotificationChannelInput> = {
  parking: { name: CHANNEL_NAMES.parking, importance: HIGH },
  schedules: { name: CHANNEL_NAMES.schedules, importance: DEFAULT },
  alerts: { name: CHANNEL_NAMES.alerts, importance: HIGH },
};

/** Implemented in modules/exact-alarms, for Android only. */
interface ExactAlarmsModule {
  canScheduleExactAlarms(): boolean;
}

/** Android shows no permission prompt before a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, channel);
  }
}

async function listBlockedChannels(): Promise<PushChannel[]> {
  if (Platform.OS !== 'android') return [];
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels
    .filter(({ importance }) => importance === NONE)
    .map(({ id }) => id)
    .filter((id): id is PushChannel => id in CHANNELS);
}

async function loadToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function buildPermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PushPermission> {
  const exactAlarms = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');
  const refusedStatus = response.canAskAgain ? 'undetermined' : 'denied';
  return {
    status: response.granted ? 'granted' : refusedStatus,
    canScheduleExactAlarms: exactAlarms?.canScheduleExactAlarms() ?? true,
    blockedChannels: await listBlockedChannels(),
  };
}

/** Reads `data`, since iOS returns a date trigger as an interval without its origin. */
function parseRequest({ identifier, content }: Notifications.NotificationRequest) {
  const data = content.data as Partial<ScheduledNotification> | null | undefined;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    url: data?.url ?? '',
    channel: data?.channel ?? 'schedules',
    fireAt: data?.fireAt ?? 0,
  };
}

export function createPushService(): PushService {
  let channelCreation: Promise<void> | undefined;
  let token: Promise<string> | undefined;
  const ensureChannels = () => (channelCreation ??= createChannels());

  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      token ??= loadToken();
      return { token: await token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async send(userId, { id, title, body, url }) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url, userId } },
        trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
      });
    },

    async schedule({ id, title, body, url, channel, fireAt }) {
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: channel === 'parking' ? 'timeSensitive' : 'active',
          data: { url, channel, fireAt },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: channel,
        },
      });
    },

    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    getPermission: async () => buildPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await ensureChannels();
      return buildPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: (page) =>
      page === 'exactAlarms'
        ? Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)
        : Linking.openSettings(),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const { url } = parseRequest(response.notification.request);
        if (url) listener(url);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
