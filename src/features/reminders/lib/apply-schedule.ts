import { MINUTE_MS } from '@/lib/time-units';
import type { PushService, ScheduledNotification } from '@/services/push';

/** A notification that came due this recently may be in the system's delivery queue. */
const DELIVERY_GRACE_MS = 2 * MINUTE_MS;

const COMPARED_FIELDS = ['id', 'fireAt', 'title', 'body', 'url', 'channel'] as const;

interface ScheduleOptions {
  now: number;
  shouldReplaceAll: boolean;
  /** Cancels no notification of the `parking` channel. */
  shouldKeepParking?: boolean;
}

/** Makes the system's pending notifications equal to `expected`, with the minimum number of calls. */
export async function applySchedule(
  push: PushService,
  expected: readonly ScheduledNotification[],
  { now, shouldReplaceAll, shouldKeepParking = false }: ScheduleOptions,
): Promise<void> {
  const pending = await push.listScheduled();
  const expectedIds = new Set(expected.map(({ id }) => id));
  // Cancelling first keeps the count under the system's limit.
  for (const { id, fireAt, channel } of pending) {
    const isBeingDelivered = fireAt <= now && now - fireAt < DELIVERY_GRACE_MS;
    const isKept = isBeingDelivered || (shouldKeepParking && channel === 'parking');
    if (!expectedIds.has(id) && !isKept) await push.cancel(id);
  }

  const isPending = (notification: ScheduledNotification) =>
    pending.some((other) => COMPARED_FIELDS.every((name) => other[name] === notification[name]));
  const errors: unknown[] = [];
  for (const notification of expected) {
    if (shouldReplaceAll || !isPending(notification)) {
      // One rejection must not prevent scheduling the remaining notifications.
      await push.schedule(notification).catch((error) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to schedule ${errors.length} notifications`, { cause: errors[0] });
  }
}
