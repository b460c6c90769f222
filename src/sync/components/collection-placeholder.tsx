import type { ReactNode } from 'react';

import { useSession } from '@/api/use-session';
import { ErrorState } from '@/components/error-state';
import { SkeletonList } from '@/components/skeleton';

interface CollectionPlaceholderProps {
  collection: { isLoading: boolean; error: Error | null; refetch(): unknown };
  guest: ReactNode;
  empty: ReactNode;
}

/** Renders the reason why a collection has no row to show. */
export function CollectionPlaceholder({ collection, guest, empty }: CollectionPlaceholderProps) {
  const { isSignedIn } = useSession();
  if (!isSignedIn) return guest;
  if (collection.isLoading) return <SkeletonList />;
  if (collection.error) {
    return <ErrorState error={collection.error} onRetry={() => collection.refetch()} />;
  }
  return empty;
}
