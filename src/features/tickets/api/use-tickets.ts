import { useMemo } from 'react';

import type { Schema } from '@/api/types';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

import { compareTickets } from '../lib/ticket';

export type Ticket = Schema<'TicketResponse'>;
export type TicketStatus = Ticket['status'];
export type TicketInput = Omit<Ticket, 'id' | 'photos'>;

export const ticketCollection: Collection<Ticket, TicketInput> = {
  path: '/tickets',
  buildRow: (input) => ({ ...input, photos: [] }),
  affectedResources: ['/history', '/meter-sessions'],
};

/** The account's tickets in the order of `compareTickets`. */
export function useTickets() {
  const collection = useSyncedCollection(ticketCollection);
  const { rows: vehicles, isLoaded: areVehiclesLoaded } = useVehicles();
  const rows = useMemo(() => {
    // The server rejects an edit that names a vehicle whose deletion is ahead of it in the queue.
    const isDeleted = (vehicleId: string) =>
      areVehiclesLoaded && !vehicles.some(({ id }) => id === vehicleId);
    return collection.rows
      .map((row) => (row.vehicleId && isDeleted(row.vehicleId) ? { ...row, vehicleId: null } : row))
      .sort(compareTickets);
  }, [collection.rows, vehicles, areVehiclesLoaded]);
  return { ...collection, rows };
}
