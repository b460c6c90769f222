import { buildTimers, type TimerSources } from '@/features/meter/lib/timers';
import type { PlaceSchedules } from '@/features/schedules/api/use-place-schedules';
import type { Ticket } from '@/features/tickets/api/use-tickets';
import { groupBy } from '@/lib/group-by';
import { DAY_MS } from '@/lib/time-units';
import type { PushChannel, ScheduledNotification } from '@/services/push';

import { buildPermitReminders, buildTicketReminders } from './build-due-date-reminders';
import { buildScheduleReminders } from './build-schedule-reminders';
import { buildRuleChangeReminders, buildTimerReminders } from './build-timer-reminders';
import { findPreference, type NotificationPreferenceRow } from './notification-preferences';
import type { Reminder } from './reminder';

/** iOS keeps 64 pending notifications. */
const MAX_PENDING_COUNT = 60;
/** Exceeds every reminder's lead time, so a key is kept for as long as it could fire again. */
const FIRE_TIME_RETENTION_MS = 30 * DAY_MS;
const OPEN_APP_NOTICE = 'Open Evenside to keep your reminders coming.';

type FireTimes = Record<string, number>;

export interface ReminderSources extends TimerSources {
  tickets: readonly Ticket[];
  placeSchedules: readonly PlaceSchedules[];
  preferences: readonly NotificationPreferenceRow[];
  /** Their reminders are left out, since one would hide the others that merge with it. */
  blockedChannels: readonly PushChannel[];
  /** The `fireTimes` of the previous plan. */
  fireTimes: FireTimes;
}

export interface ReminderPlan {
  /** Parking reminders first, then by time. */
  notifications: ScheduledNotification[];
  /** Every reminder up to this time is in `notifications`. Null when there are none. */
  setThrough: number | null;
  /** When each `deduplicationKey` fired or will fire. */
  fireTimes: FireTimes;
}

type ReminderGroup = [Reminder, ...Reminder[]];

function listReminders(sources: ReminderSources, now: number): Reminder[] {
  const { preferences, permits, vehicles } = sources;
  const timeZone = sources.city?.timeZone;
  const meterPreference = findPreference(preferences, 'meter');
  const ticketPreference = findPreference(preferences, 'tickets');
  const permitPreference = findPreference(preferences, 'permits');
  const timers = meterPreference.enabled ? buildTimers(sources, now) : [];
  const tickets = ticketPreference.enabled ? sources.tickets : [];
  return [
    ...timers.flatMap((timer) => buildTimerReminders(timer, meterPreference.time, timeZone)),
    ...timers.flatMap((timer) => buildRuleChangeReminders(timer, now, timeZone)),
    ...buildScheduleReminders(sources.placeSchedules, preferences, now, timeZone),
    ...buildTicketReminders(tickets, ticketPreference.time, now),
    ...buildPermitReminders(
      permitPreference.enabled ? permits : [],
      vehicles,
      permitPreference.time,
      now,
    ),
  ].filter(({ channel }) => !sources.blockedChannels.includes(channel));
}

function groupByTime(reminders: readonly Reminder[]): ReminderGroup[] {
  const groups = groupBy(reminders, ({ fireAt }) => fireAt);
  const getRank = ([{ channel }]: ReminderGroup) => (channel === 'parking' ? 0 : 1);
  return [...groups.values()].sort(
    (first, second) => getRank(first) - getRank(second) || first[0].fireAt - second[0].fireAt,
  );
}

/** The first reminder gives the title and the link, and each one gives a line of the body. */
function mergeGroup([first, ...others]: ReminderGroup, isLast: boolean): ScheduledNotification {
  const { channel, url, fireAt, title } = first;
  const otherLines = others.map((other) =>
    other.channel === 'parking' && other.title !== title
      ? `${other.title}. ${other.body}`
      : other.body,
  );
  const lines = new Set([first.body, ...otherLines, ...(isLast ? [OPEN_APP_NOTICE] : [])]);
  return { id: `reminder-${fireAt}`, channel, url, fireAt, title, body: [...lines].join('\n') };
}

/** Returns the notifications that the system should have pending at `now`. */
export function buildReminderPlan(sources: ReminderSources, now: number): ReminderPlan {
  const fireTimes = Object.fromEntries(
    Object.entries(sources.fireTimes).filter(
      ([, fireAt]) => now - FIRE_TIME_RETENTION_MS < fireAt && fireAt <= now,
    ),
  );
  const allGroups = groupByTime(
    listReminders(sources, now).filter(
      ({ fireAt, deduplicationKey = '' }) => fireAt > now && !(deduplicationKey in fireTimes),
    ),
  );
  const groups = allGroups.slice(0, MAX_PENDING_COUNT);
  // The group after which reminders stop unless the app runs again.
  const lastGroup =
    allGroups.length > groups.length
      ? groups.at(-1)
      : groups.findLast((group) => group.some(({ isRecurring }) => isRecurring));
  for (const { deduplicationKey, fireAt } of groups.flat()) {
    if (deduplicationKey) fireTimes[deduplicationKey] = fireAt;
  }

  const notifications = groups.map((group) => mergeGroup(group, group === lastGroup));
  const latestTime = Math.max(0, ...notifications.map(({ fireAt }) => fireAt));
  return { notifications, setThrough: lastGroup?.[0].fireAt ?? (latestTime || null), fireTimes };
}
