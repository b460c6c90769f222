import type { Schema } from '@/api/types';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

/** The server's `state` is left out, because it goes stale: derive it with `getTimerState`. */
export type MeterSession = Omit<Schema<'MeterSessionResponse'>, 'state'>;
export type MeterSessionInput = Omit<MeterSession, 'id'>;

export const meterSessionCollection: Collection<MeterSession, MeterSessionInput> = {
  path: '/meter-sessions',
  buildRow: (input) => input,
  affectedResources: ['/history'],
};

/** The sessions of the last 30 days, and older ones on the date of one of the vehicle's tickets. */
export function useMeterSessions() {
  return useSyncedCollection(meterSessionCollection);
}
