import { formatDate } from '@/lib/format-date';
import { formatTimeRange } from '@/lib/format-time';
import { DAY_MS } from '@/lib/time-units';

import type { City } from '../api/use-city';

/** Describes the alternate-side night in progress or the next one; null when none is listed. */
export function describeNextNight(
  { alternateSide, timeZone }: Pick<City, 'alternateSide' | 'timeZone'>,
  now: number,
) {
  const night = alternateSide.nights.find(({ endsAt }) => Date.parse(endsAt) > now);
  if (!night) {
    return null;
  }
  const isTonight = Date.parse(night.startsAt) - now < DAY_MS;
  return {
    night,
    title: `${isTonight ? 'Tonight' : 'Coming up'}: park on the ${night.side} side`,
    detail: `${formatDate(night.date, 'medium')}, ${formatTimeRange(night.startsAt, night.endsAt, timeZone)}`,
  };
}
