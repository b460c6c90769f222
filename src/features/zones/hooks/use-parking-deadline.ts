import { useMemo } from 'react';

import { type DeadlineText, describeDeadline } from '../lib/describe-deadline';
import {
  type DeadlineZone,
  getParkingDeadline,
  type ParkingDeadline,
} from '../lib/get-parking-deadline';
import { useDeadlineContext } from './use-deadline-context';

/** Returns the deadline for a car that arrives now, or null while the zone or the rules load. */
export function useParkingDeadline(
  zone: DeadlineZone | null | undefined,
): (ParkingDeadline & { text: DeadlineText }) | null {
  const context = useDeadlineContext();
  return useMemo(() => {
    if (!zone || !context) {
      return null;
    }
    const deadline = getParkingDeadline(zone, context);
    return { ...deadline, text: describeDeadline(deadline, context) };
  }, [zone, context]);
}
