import type { Schema } from '@/api/types';

export type NotificationPreferenceRow = Schema<'NotificationPreferenceResponse'>;
export type NotificationCategory = NotificationPreferenceRow['category'];
export type NotificationPreference = Omit<NotificationPreferenceRow, 'category'>;

const DEFAULT_PREFERENCE: NotificationPreference = { enabled: true, time: '19:00' };

/** Falls back to the server's default, so that reminders work before the first sync. */
export function findPreference(
  rows: readonly NotificationPreferenceRow[],
  category: NotificationCategory,
): NotificationPreference {
  const { enabled, time } = rows.find((row) => row.category === category) ?? DEFAULT_PREFERENCE;
  return { enabled, time };
}
