import { useMemo } from 'react';

import type { Schema } from '@/api/types';
import type { Collection } from '@/sync/collection';
import { useSyncedCollection } from '@/sync/use-synced-collection';

import { compareTickets } from '../lib/tickets';

export type Ticket = Schema<'TicketResponse'>;
export type TicketStatus = Ticket['status'];
export type TicketInput = Omit<Ticket, 'id' | 'photos'>;

export const ticketCollection: Collection<Ticket, TicketInput> = {
  path: '/tickets',
  buildRow: (input) => ({ ...input, photos: [] }),
  affectedResources: ['/history'],
};

/** The account's tickets in the order of `compareTickets`. */
export function useTickets() {
  const collection = useSyncedCollection(ticketCollection);
  const rows = useMemo(() => [...collection.rows].sort(compareTickets), [collection.rows]);
  return { ...collection, rows };
}
