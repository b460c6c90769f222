import { StatusChip } from '@/components/status-chip';

import type { SyncState } from '../queued-write';

/** Renders nothing for a synced row. */
export function SyncBadge({ sync }: { sync: SyncState }) {
  if (sync.status === 'synced') return null;
  return sync.status === 'pending' ? (
    <StatusChip label="Waiting to sync" icon="cloud-upload-outline" />
  ) : (
    <StatusChip label="Not saved" tone="danger" icon="alert-circle" />
  );
}
