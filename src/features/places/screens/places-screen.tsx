import { useSession } from '@/api/use-session';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { SkeletonList } from '@/components/skeleton';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';

import { usePlaces } from '../api/use-places';
import { AddPlacePrompt } from '../components/add-place-prompt';
import { PlaceCard } from '../components/place-card';
import { PLACE_KINDS } from '../lib/place';

export function PlacesScreen() {
  const { isSignedIn } = useSession();
  const { places, isLoading, error, refetch } = usePlaces();

  function renderContent() {
    if (!isSignedIn) {
      return (
        <GuestPrompt
          icon="home"
          title="Save your home and work"
          message="Sign in to get schedules, reminders and alerts for the streets where you park most."
        />
      );
    }
    if (isLoading) return <SkeletonList rowCount={2} />;
    if (error)
      return <ErrorState title="Couldn’t load your addresses" error={error} onRetry={refetch} />;
    return PLACE_KINDS.map((kind) => {
      const place = places.find((candidate) => candidate.kind === kind);
      return place ? (
        <PlaceCard key={kind} place={place} />
      ) : (
        <AddPlacePrompt key={kind} kind={kind} />
      );
    });
  }

  return (
    <Screen title="Home & work" onRefresh={isSignedIn ? refetch : undefined}>
      <DataStatusBanner />
      {renderContent()}
    </Screen>
  );
}
