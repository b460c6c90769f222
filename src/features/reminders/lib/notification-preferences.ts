import type { Schema } from '@/api/types';
import type { PushChannel } from '@/services/push';

export type NotificationPreferenceRow = Schema<'NotificationPreferenceResponse'>;
export type NotificationCategory = NotificationPreferenceRow['category'];
export type NotificationPreference = Omit<NotificationPreferenceRow, 'category'>;

const DEFAULT_PREFERENCE: NotificationPreference = { enabled: true, time: '19:00' };

export const CATEGORY_CHANNELS: Record<NotificationCategory, PushChannel> = {
  meter: 'parking',
  alt_side: 'schedules',
  sweeping: 'schedules',
  garbage: 'schedules',
  recycling: 'schedules',
  tickets: 'schedules',
  permits: 'schedules',
  alerts: 'alerts',
};

/** Falls back to the server's default, so that reminders work before the first sync. */
export function findPreference(
  rows: readonly NotificationPreferenceRow[],
  category: NotificationCategory,
): NotificationPreference {
  const { enabled, time } = rows.find((row) => row.category === category) ?? DEFAULT_PREFERENCE;
  return { enabled, time };
}
