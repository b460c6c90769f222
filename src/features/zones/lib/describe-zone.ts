import { formatDuration } from '@/lib/format-duration';
import { formatMoney } from '@/lib/format-number';
import { capitalizeFirst, joinDetails } from '@/lib/text';

import type { Zone } from './zone';

/** Returns "Odd side" or "Garage"; null for a curb without house numbers. */
export function formatZoneSide({ kind, side }: Pick<Zone, 'kind' | 'side'>): string | null {
  if (kind === 'garage') {
    return 'Garage';
  }
  return side && `${capitalizeFirst(side)} side`;
}

/** Returns "Odd side · Henry to Broom". */
export function formatZoneLocation(zone: Pick<Zone, 'kind' | 'side' | 'crossStreets'>): string {
  return joinDetails(formatZoneSide(zone), zone.crossStreets);
}

/** Returns "$2.00 / hr", "Free" or "Rate not listed". */
export function formatRate(ratePerHour: number | null): string {
  if (ratePerHour === null) {
    return 'Rate not listed';
  }
  return ratePerHour === 0 ? 'Free' : `${formatMoney(ratePerHour)} / hr`;
}

/** Returns "2 hr limit" or "No time limit". A curb that may have a meter may also have its limit. */
export function formatTimeLimit(
  { timeLimitMin, mayHaveMeter }: Pick<Zone, 'timeLimitMin' | 'mayHaveMeter'>,
  isUncertain = mayHaveMeter,
): string {
  if (timeLimitMin === null) {
    return isUncertain ? 'Limit not listed' : 'No time limit';
  }
  return `${formatDuration(timeLimitMin)} limit`;
}
