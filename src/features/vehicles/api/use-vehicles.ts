import { useMemo } from 'react';

import type { Schema } from '@/api/types';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

export type Vehicle = Schema<'VehicleResponse'>;
export type VehicleInput = Omit<Vehicle, 'id' | 'createdAt'>;

export const vehicleCollection: Collection<Vehicle, VehicleInput> = {
  path: '/vehicles',
  buildRow: (input, now) => ({ ...input, createdAt: new Date(now).toISOString() }),
  affectedResources: ['/permits', '/tickets', '/meter-sessions'],
};

/** The account's vehicles, oldest first. */
export function useVehicles() {
  const collection = useSyncedCollection(vehicleCollection);
  const rows = useMemo(
    () =>
      [...collection.rows].sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
    [collection.rows],
  );
  return { ...collection, rows };
}
