import { describeParkedCar, getMoveReason } from '@/features/meter/lib/describe-timer';
import {
  DEFAULT_LEAD_MIN,
  getEveningReminderTime,
  getLeadTime,
  getMoveTime,
} from '@/features/meter/lib/timer-schedule';
import type { Timer } from '@/features/meter/lib/timers';
import { formatShortDayTime, formatTime } from '@/lib/format-time';
import { MINUTE_MS } from '@/lib/time-units';
import type { TimeZone } from '@/lib/zoned-time';

import { getNextMinute, type Reminder } from './reminder';

function buildReminder(timer: Timer, fireAt: number, title: string, detail: string): Reminder {
  const url = `evenside://park?sessionId=${timer.session.id}`;
  return {
    channel: 'parking',
    url,
    fireAt,
    title,
    body: `${describeParkedCar(timer)}: ${detail}.`,
  };
}

function buildMeterReminders(timer: Timer, timeZone: TimeZone): Reminder[] {
  const leadTime = getLeadTime(timer);
  const detail = `paid until ${formatTime(timer.endsAt, timeZone)}`;
  const leadTitle = `Your meter ends in ${timer.session.reminderLeadMin} min`;
  return [
    ...(leadTime === null ? [] : [buildReminder(timer, leadTime, leadTitle, detail)]),
    buildReminder(timer, timer.endsAt, 'Your meter has expired', detail),
  ];
}

function buildMoveReminder(timer: Timer, fireAt: number, moveTime: number, timeZone: TimeZone) {
  const title =
    fireAt >= moveTime
      ? 'Move your car now'
      : `Move your car by ${formatShortDayTime(moveTime, fireAt, timeZone)}`;
  return buildReminder(timer, fireAt, title, getMoveReason(timer.restriction));
}

function buildMoveReminders(timer: Timer, eveningTime: string, timeZone: TimeZone): Reminder[] {
  const moveTime = getMoveTime(timer);
  if (moveTime === null) return [];
  const { kind, reminderLeadMin } = timer.session;
  // A driver who paid past the deadline is warned before it, whatever lead time they chose.
  const leadTime =
    kind === 'meter'
      ? moveTime - (reminderLeadMin ?? DEFAULT_LEAD_MIN) * MINUTE_MS
      : getLeadTime(timer);
  return [getEveningReminderTime(moveTime, eveningTime, timeZone), leadTime, moveTime]
    .filter((fireAt) => fireAt !== null)
    .filter((fireAt) => fireAt > timer.startedAt)
    .map((fireAt) => buildMoveReminder(timer, fireAt, moveTime, timeZone));
}

/** Returns every reminder of `timer`, past ones included. */
export function buildTimerReminders(timer: Timer, eveningTime: string, timeZone: TimeZone) {
  return [
    ...buildMoveReminders(timer, eveningTime, timeZone),
    ...(timer.session.kind === 'meter' ? buildMeterReminders(timer, timeZone) : []),
  ];
}

/** Tells the driver at once when a new rule, such as a snow emergency, brings a deadline forward. */
export function buildRuleChangeReminders(timer: Timer, now: number, timeZone: TimeZone) {
  const { session, endsAt, restriction } = timer;
  const expiresAt = Date.parse(session.expiresAt);
  const hasLapsed = restriction?.kind === 'closure' && (restriction.endsAt ?? Infinity) <= now;
  if (endsAt >= expiresAt || now >= expiresAt || hasLapsed) return [];
  const reminder = buildMoveReminder(timer, getNextMinute(now), endsAt, timeZone);
  return [{ ...reminder, deduplicationKey: `deadline:${session.id}:${endsAt}` }];
}
