import {
  type DeadlineContext,
  getParkingDeadline,
  type ParkingDeadline,
} from './get-parking-deadline';
import type { ZoneGroup } from './zone-tile';

export type GetGroupDeadline = (group: ZoneGroup) => ParkingDeadline;

/** Computes one deadline for each distinct group key, however many tiles repeat it. */
export function createDeadlineCache(context: DeadlineContext): GetGroupDeadline {
  const deadlinesByKey = new Map<string, ParkingDeadline>();
  return ({ key, zones }) => {
    let deadline = deadlinesByKey.get(key);
    if (!deadline) {
      deadline = getParkingDeadline(zones[0], context);
      deadlinesByKey.set(key, deadline);
    }
    return deadline;
  };
}
