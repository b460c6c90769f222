import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { capitalizeFirst } from '@/lib/text';
import { CollectionPlaceholder } from '@/sync/components/collection-placeholder';

interface MissingRecordScreenProps {
  recordName: 'vehicle' | 'permit' | 'ticket';
  collection: ComponentProps<typeof CollectionPlaceholder>['collection'];
}

/** Replaces the screen of one record while that record is loading, unreachable or deleted. */
export function MissingRecordScreen({ recordName, collection }: MissingRecordScreenProps) {
  return (
    <Screen title={capitalizeFirst(recordName)}>
      <CollectionPlaceholder
        collection={collection}
        guest={
          <GuestPrompt
            title={`Sign in to see this ${recordName}`}
            message="It’s saved in your account."
          />
        }
        empty={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={`This ${recordName} isn’t here`}
            message="It may have been deleted, or saved to another account."
            action={{ label: 'Check again', onPress: () => collection.refetch() }}
          />
        }
      />
    </Screen>
  );
}
