export type Fields = Record<string, unknown>;

export interface Rejection {
  code: string;
  message: string;
  fields: Record<string, string>;
}

/** Where the response belongs in the cached query of the write's `resource`. */
export type CacheTarget =
  { type: 'row'; idField: string } | { type: 'nestedRow'; field: string } | { type: 'document' };

export interface WriteRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: Fields;
  /** Sends the request as an upload of this file of the photos service. */
  filePath?: string;
  /** The path of the query that shows the record, such as `/tickets`. */
  resource: string;
  recordId: string;
  /** The record that owns this one. Discarding the owner discards this write. */
  parentId?: string;
  /** The whole row to show while the cache has none. */
  optimisticRow?: object;
  cacheTarget?: CacheTarget;
  /** Other account resources to refetch after the write. */
  affectedResources?: string[];
  /** For a write with no row to edit: it is dropped with a notice when it is late or rejected. */
  expiry?: { expiresAt: number; notice: string; rejectionNotice: string };
}

export interface QueuedWrite extends WriteRequest {
  id: string;
  rejection?: Rejection;
}

/** Oldest first. */
export type Writes = readonly QueuedWrite[];

export type SyncState =
  { status: 'synced' } | { status: 'pending' } | ({ status: 'rejected' } & Rejection);

export const SYNCED_STATE: SyncState = { status: 'synced' };
const PENDING_STATE: SyncState = { status: 'pending' };

export function getSyncState(writes: readonly QueuedWrite[]): SyncState {
  const rejection = writes.find((write) => write.rejection)?.rejection;
  if (rejection) return { status: 'rejected', ...rejection };
  return writes.length > 0 ? PENDING_STATE : SYNCED_STATE;
}
