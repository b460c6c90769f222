import { useSession } from '@/api/use-session';
import { StatusChip } from '@/components/status-chip';

import type { SyncState } from '../queued-write';

/** Renders nothing for a synced row. */
export function SyncBadge({ sync }: { sync: SyncState }) {
  const { isExpired } = useSession();
  if (sync.status === 'synced') return null;
  if (sync.status === 'rejected') {
    return <StatusChip label="Not saved" tone="danger" icon="alert-circle" />;
  }
  const label = isExpired ? 'Sign in to sync' : 'Waiting to sync';
  return <StatusChip label={label} icon="cloud-upload-outline" />;
}
