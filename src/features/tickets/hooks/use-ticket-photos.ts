import { useMemo } from 'react';

import { useServices } from '@/services/services';
import { useQueuedFiles } from '@/sync/use-queued-files';

import { type Ticket, ticketCollection } from '../api/use-tickets';
import { listTicketPhotos, type TicketPhoto } from '../lib/ticket-photos';

export function useTicketPhotos(ticket: Ticket | undefined): TicketPhoto[] {
  const { photos } = useServices();
  const queuedFiles = useQueuedFiles(ticketCollection.path);
  return useMemo(
    () => (ticket ? listTicketPhotos(ticket, queuedFiles, photos.getUri) : []),
    [ticket, queuedFiles, photos],
  );
}
