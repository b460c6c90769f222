import type { Ticket } from '../api/use-tickets';

/** A photo in an unsaved form. */
export interface DraftPhoto {
  id: string;
  uri: string;
}

/** `url` is a path on the API, and `uri` a file on the phone. */
export type TicketPhoto = Ticket['photos'][number] | DraftPhoto;

interface QueuedFiles {
  uploads: readonly { id: string; rowId: string; path: string }[];
  deletedIds: ReadonlySet<string>;
}

/** Returns the ticket's photos as they will be once the queued uploads and deletions are sent. */
export function listTicketPhotos(
  ticket: Pick<Ticket, 'id' | 'photos'>,
  { uploads, deletedIds }: QueuedFiles,
  getUri: (path: string) => string,
): TicketPhoto[] {
  const unsentPhotos = uploads
    .filter(({ rowId }) => rowId === ticket.id)
    .map(({ id, path }) => ({ id, uri: getUri(path) }));
  return [
    ...ticket.photos.filter(({ id }) => !deletedIds.has(id)),
    ...excludePhotos(unsentPhotos, ticket.photos),
  ];
}

export function excludePhotos<Photo extends TicketPhoto>(
  photos: readonly Photo[],
  excludedPhotos: readonly TicketPhoto[],
): Photo[] {
  return photos.filter((photo) => !excludedPhotos.some(({ id }) => id === photo.id));
}
