import { useMemo } from 'react';

import type { Schema } from '@/api/types';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

import { useVehicles } from './use-vehicles';

export type Permit = Schema<'PermitResponse'>;
export type PermitInput = Omit<Permit, 'id'>;

export const permitCollection: Collection<Permit, PermitInput> = {
  path: '/permits',
  buildRow: (input) => input,
  parentField: 'vehicleId',
};

/** A vehicle's permits stay cached until its deletion has synced. */
export function excludeOrphanedPermits<Row extends Permit>(
  permits: readonly Row[],
  vehicles: readonly { id: string }[],
): Row[] {
  return permits.filter((permit) => vehicles.some(({ id }) => id === permit.vehicleId));
}

/** The permits of the account's vehicles, expired ones included, earliest expiry first. */
export function usePermits() {
  const collection = useSyncedCollection(permitCollection);
  const { rows: vehicles } = useVehicles();
  const rows = useMemo(
    () =>
      excludeOrphanedPermits(collection.rows, vehicles).sort((first, second) =>
        first.expiresOn.localeCompare(second.expiresOn),
      ),
    [collection.rows, vehicles],
  );
  return { ...collection, rows };
}
