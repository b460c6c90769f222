import { type CityClock, describeDeadline } from '@/features/zones/lib/describe-deadline';
import { formatTimeLimit } from '@/features/zones/lib/describe-zone';
import { mayHaveUnlistedLimit } from '@/features/zones/lib/get-parking-deadline';

import type { FinderResult } from './find-parking';

/** Returns null rather than "No time limit" when a closure ends the stay. */
export function describeLimit({ zone, deadline }: FinderResult): string | null {
  if (deadline.hasPermit) return 'Your permit applies';
  if (zone.timeLimitMin === null && deadline.restriction?.kind === 'closure') return null;
  return formatTimeLimit(zone, mayHaveUnlistedLimit(deadline));
}

/** Names the closure that ends the stay, if one does. */
export function describeClosure({ deadline }: FinderResult, clock: CityClock): string | null {
  return deadline.restriction?.kind === 'closure' ? describeDeadline(deadline, clock).reason : null;
}
