import { useIsOnline } from '@/api/use-is-online';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useCity } from '@/features/zones/api/use-city';
import { joinDetails } from '@/lib/text';

import {
  type AddressCandidate,
  hasStreetName,
  type useAddressSearch,
} from '../api/use-address-search';

interface AddressResultsProps {
  text: string;
  search: ReturnType<typeof useAddressSearch>;
  onSelect(candidate: AddressCandidate): void;
  onDropPin?(): void;
}

export function AddressResults({ text, search, onSelect, onDropPin }: AddressResultsProps) {
  const { data: city } = useCity();
  const isOnline = useIsOnline();
  const { candidates, isSearching, error, refetch } = search;
  const dropPinAction = onDropPin && { label: 'Drop a pin', onPress: onDropPin };

  if (!hasStreetName(text)) {
    return <Text variant="caption">Now add the street name.</Text>;
  }
  if (candidates.length > 0) {
    return (
      <ListGroup>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.label}
            icon={candidate.houseNumber === null ? 'map-outline' : 'location'}
            tone={candidate.isExact ? 'accent' : 'neutral'}
            title={candidate.label}
            subtitle={joinDetails(
              city && `${city.name}, ${city.state}`,
              candidate.isExact ? null : 'Close match',
            )}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </ListGroup>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="You’re offline"
        message="Address search needs a connection."
        action={dropPinAction}
      />
    );
  }
  if (isSearching) {
    return <SkeletonList rowCount={2} />;
  }
  if (error) {
    return <ErrorState title="Couldn’t search" error={error} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matching address"
      message={`Check the spelling. Search covers ${city?.name ?? 'the city'} only.`}
      action={dropPinAction}
    />
  );
}
