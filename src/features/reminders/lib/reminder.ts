import { MINUTE_MS } from '@/lib/time-units';
import type { ScheduledNotification } from '@/services/push';

/** One event to notify about. Reminders with the same `fireAt` are merged into one notification. */
export interface Reminder extends Omit<ScheduledNotification, 'id'> {
  /** Set when `fireAt` depends on the current time, so that the reminder fires only once. */
  deduplicationKey?: string;
  /** True when later reminders of its series need data that the phone has yet to fetch. */
  isRecurring?: boolean;
}

/** The earliest time for a reminder that is already due. It is stable within a minute. */
export function getNextMinute(now: number): number {
  return (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
}
