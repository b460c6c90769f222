/** Android lets the user set the sound and visibility of each channel. */
export type PushChannel = 'parking' | 'schedules' | 'alerts';

/** The names that Android's settings show. */
export const CHANNEL_NAMES: Record<PushChannel, string> = {
  parking: 'Meter and move-your-car reminders',
  schedules: 'Schedules, tickets and permits',
  alerts: 'Weather and city alerts',
};

export interface PushPayload {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The `evenside://` link that a tap opens. */
  url: string;
}

export interface ScheduledNotification extends PushPayload {
  channel: PushChannel;
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface PushPermission {
  /** `undetermined` while the system still allows a prompt. */
  status: 'undetermined' | 'granted' | 'denied';
  /** False when Android may delay a scheduled notification. */
  canScheduleExactAlarms: boolean;
  /** The channels that the user turned off in Android's settings. They show nothing. */
  blockedChannels: PushChannel[];
}

export function canNotify(permission: PushPermission | undefined, channel: PushChannel): boolean {
  return permission?.status === 'granted' && !permission.blockedChannels.includes(channel);
}

export interface PushRegistration {
  /** A random id of this installation. */
  token: string;
  platform: 'ios' | 'android';
}

export interface PushService {
  /** Returns the same token on every call, and shows no prompt. */
  register(): Promise<PushRegistration>;
  /** Shows a notification for `userId` on this phone now. */
  send(userId: string, payload: PushPayload): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications from the notification center. */
  dismissAll(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
