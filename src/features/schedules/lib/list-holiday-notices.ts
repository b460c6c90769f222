import { addDays } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';

import type { Schedule } from './schedule';

const NOTICE_DAY_COUNT = 10;

export interface HolidayNotice {
  title: string;
  message: string;
}

/** Describes the pickups that move soon, and warns when the holiday table has run out. */
export function listHolidayNotices(schedules: readonly Schedule[], today: string): HolidayNotice[] {
  // Recycling shares the garbage day, so the garbage schedule holds every move.
  const garbage = schedules.find(({ kind }) => kind === 'garbage');
  if (!garbage) return [];

  const lastDate = addDays(today, NOTICE_DAY_COUNT);
  const notices = garbage.occurrences.flatMap(({ date, holidayMove }) => {
    if (!holidayMove || date < today || date > lastDate) return [];
    const { holiday, fromDate, isConfirmed } = holidayMove;
    const verb = isConfirmed ? 'moves' : 'is expected to move';
    const dates = `from ${formatDate(fromDate, 'medium')} to ${formatDate(date, 'medium')}`;
    return { title: holiday, message: `Pickup ${verb} ${dates}.` };
  });

  const { holidaysPublishedThrough } = garbage;
  if (holidaysPublishedThrough && lastDate > holidaysPublishedThrough) {
    notices.push({
      title: 'Holiday changes aren’t published yet',
      message: `After ${formatDate(holidaysPublishedThrough, 'withYear')}, pickups are shown on their usual day. Check with the city near a holiday.`,
    });
  }
  return notices;
}
