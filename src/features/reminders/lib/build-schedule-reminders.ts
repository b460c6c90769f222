import type { PlaceSchedules } from '@/features/schedules/api/use-place-schedules';
import type { Occurrence, Schedule, ScheduleKind } from '@/features/schedules/lib/schedule';
import { addDays, toLocalDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';
import { formatShortTime, formatTimeRange } from '@/lib/format-time';
import { capitalizeFirst } from '@/lib/text';
import { DAY_MS } from '@/lib/time-units';

import { findPreference, type NotificationPreferenceRow } from './notification-preferences';
import { getNextMinute, type Reminder } from './reminder';

/** The kinds that carry a fine come first in a merged notification. */
const KIND_ORDER: ScheduleKind[] = ['alt_side', 'sweeping', 'garbage', 'recycling'];

interface ScheduleEvent {
  schedule: Schedule;
  occurrence: Occurrence;
  placeKinds: string[];
}

/** An event that home and work share is listed once. */
function listEvents(placeSchedules: readonly PlaceSchedules[]): ScheduleEvent[] {
  const eventsByKey = new Map<string, ScheduleEvent>();
  for (const { place, schedules = [] } of placeSchedules) {
    for (const schedule of schedules) {
      for (const occurrence of schedule.occurrences) {
        const key = `${schedule.kind} ${schedule.side} ${occurrence.startsAt} ${occurrence.endsAt}`;
        const placeKinds = new Set([...(eventsByKey.get(key)?.placeKinds ?? []), place.kind]);
        eventsByKey.set(key, { schedule, occurrence, placeKinds: [...placeKinds] });
      }
    }
  }
  const getRank = ({ schedule }: ScheduleEvent) => KIND_ORDER.indexOf(schedule.kind);
  return [...eventsByKey.values()].sort((first, second) => getRank(first) - getRank(second));
}

function describeEvent(event: ScheduleEvent, fireAt: number, timeZone: string | undefined) {
  const { kind, side } = event.schedule;
  const { date, startsAt, endsAt, parkingSide, isSnowEmergency, holidayMove } = event.occurrence;
  const placeNames = event.placeKinds.join(' and ');
  if (kind === 'alt_side') {
    const hours = `${formatDate(date, 'medium')}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
    // Until the previous night's window ends, "tonight" would name the wrong side.
    const night =
      fireAt < Date.parse(endsAt) - DAY_MS ? `on ${formatDate(date, 'medium')}` : 'tonight';
    return {
      title: `${isSnowEmergency ? 'Snow emergency: park' : 'Park'} on the ${parkingSide} side ${night}`,
      body: `The ${parkingSide} side applies tomorrow at ${placeNames} (${hours}).`,
    };
  }
  if (kind === 'sweeping') {
    const curb = side ? `the ${side} side` : 'the street';
    const hours = formatTimeRange(startsAt, endsAt, timeZone);
    return {
      title: 'Street sweeping tomorrow',
      body: `Sweeping at ${placeNames}: no parking on ${curb}, ${hours}.`,
    };
  }
  const name = capitalizeFirst(kind);
  const holidayNote = holidayMove ? ` Moved for ${holidayMove.holiday}.` : '';
  return {
    title: `${name} pickup tomorrow`,
    body: `${name} at ${placeNames}: cart out by ${formatShortTime(startsAt, timeZone)}.${holidayNote}`,
  };
}

/** Returns one reminder on the evening before each event at home or work. */
export function buildScheduleReminders(
  placeSchedules: readonly PlaceSchedules[],
  preferences: readonly NotificationPreferenceRow[],
  now: number,
  timeZone: string | undefined,
): Reminder[] {
  return listEvents(placeSchedules).flatMap((event): Reminder[] => {
    const { date, startsAt, isSnowEmergency } = event.occurrence;
    const { enabled, time } = findPreference(preferences, event.schedule.kind);
    if (!enabled || Date.parse(startsAt) <= now) return [];
    const chosenTime = toLocalDate(addDays(date, -1), time).getTime();
    // An emergency is often declared after the chosen time.
    const fireAt = isSnowEmergency && chosenTime <= now ? getNextMinute(now) : chosenTime;
    return [
      {
        ...describeEvent(event, fireAt, timeZone),
        channel: 'schedules',
        url: 'evenside://rules',
        fireAt,
        isRecurring: true,
        deduplicationKey: isSnowEmergency ? `snow-emergency:${date}` : undefined,
      },
    ];
  });
}
