import type { Ticket } from '@/features/tickets/api/use-tickets';
import { TICKET_REMINDER_DAYS } from '@/features/tickets/lib/ticket';
import type { Permit } from '@/features/vehicles/api/use-permits';
import type { Vehicle } from '@/features/vehicles/api/use-vehicles';
import { formatPermitZone, PERMIT_REMINDER_DAYS } from '@/features/vehicles/lib/permit';
import { addDays, toLocalDate } from '@/lib/date-only';
import { formatDate, formatRelativeDate } from '@/lib/format-date';
import { formatShortMoney } from '@/lib/format-number';

import type { Reminder } from './reminder';

/** Returns the first `time` after `now` in the `leadDays` before `dueDate`, or on that date. */
function findReminderTiming(dueDate: string, leadDays: number, time: string, now: number) {
  for (let remainingDays = leadDays; remainingDays >= 0; remainingDays--) {
    const date = addDays(dueDate, -remainingDays);
    const fireAt = toLocalDate(date, time).getTime();
    if (fireAt > now) return { fireAt, relativeDate: formatRelativeDate(dueDate, date) };
  }
  return null;
}

export function buildTicketReminders(tickets: readonly Ticket[], time: string, now: number) {
  return tickets.flatMap(({ id, status, dueOn, amount, location }): Reminder[] => {
    const timing =
      status === 'unpaid' && findReminderTiming(dueOn, TICKET_REMINDER_DAYS, time, now);
    if (!timing) return [];
    const dueDate = formatDate(dueOn, 'medium');
    return [
      {
        channel: 'schedules',
        url: `evenside://tickets/${id}`,
        fireAt: timing.fireAt,
        deduplicationKey: `ticket:${id}:${dueOn}`,
        title: `Parking ticket due ${timing.relativeDate}`,
        body: `Your ${formatShortMoney(amount)} ticket from ${location} is due ${dueDate}.`,
      },
    ];
  });
}

export function buildPermitReminders(
  permits: readonly Permit[],
  vehicles: readonly Vehicle[],
  time: string,
  now: number,
) {
  return permits.flatMap((permit): Reminder[] => {
    const { id, expiresOn, vehicleId } = permit;
    const timing = findReminderTiming(expiresOn, PERMIT_REMINDER_DAYS, time, now);
    if (!timing) return [];
    const vehicleName =
      vehicles.find((vehicle) => vehicle.id === vehicleId)?.nickname ?? 'your car';
    const lastDate = formatDate(expiresOn, 'medium');
    return [
      {
        channel: 'schedules',
        url: 'evenside://vehicles',
        fireAt: timing.fireAt,
        deduplicationKey: `permit:${id}:${expiresOn}`,
        title: `Parking permit expires ${timing.relativeDate}`,
        body: `The ${formatPermitZone(permit)} permit for ${vehicleName} ends ${lastDate}.`,
      },
    ];
  });
}
