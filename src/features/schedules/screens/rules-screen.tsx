import { useState } from 'react';

import { useSession } from '@/api/use-session';
import { ErrorState } from '@/components/error-state';
import { FilterChips } from '@/components/filter-chips';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { usePlaces } from '@/features/places/api/use-places';
import { AddPlacePrompt } from '@/features/places/components/add-place-prompt';
import { PLACE_KINDS, PLACE_TITLES, type PlaceKind } from '@/features/places/lib/place';
import { useCity } from '@/features/zones/api/use-city';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { formatDate } from '@/lib/format-date';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { getZonedDate } from '@/lib/zoned-time';
import { useDataLayer } from '@/sync/use-data-layer';

import { refreshPlaceSchedules, usePlaceSchedules } from '../api/use-place-schedules';
import { BlockSection } from '../components/block-section';
import { PlaceRules } from '../components/place-rules';
import { RulesSkeleton } from '../components/rules-skeleton';
import { useShareCalendar } from '../hooks/use-share-calendar';
import { getOldestSourceTime } from '../lib/get-oldest-source-time';

const PLACE_OPTIONS = PLACE_KINDS.map((kind) => ({ value: kind, label: PLACE_TITLES[kind] }));

export function RulesScreen() {
  const now = useNow(MINUTE_MS);
  const dataLayer = useDataLayer();
  const { isSignedIn } = useSession();
  const cityQuery = useCity();
  const placesQuery = usePlaces();
  const allSchedules = usePlaceSchedules();
  const [selectedKind, setSelectedKind] = useState<PlaceKind | null>(null);

  const city = cityQuery.data;
  const kind = (isSignedIn && selectedKind) || (allSchedules[0]?.place.kind ?? 'home');
  const placeSchedules = allSchedules.find(({ place }) => place.kind === kind);
  const shareCalendar = useShareCalendar(placeSchedules?.place);
  const refreshAll = () => Promise.all([cityQuery.refetch(), refreshPlaceSchedules(dataLayer)]);

  function renderPlace() {
    if (placeSchedules) return <BlockSection place={placeSchedules.place} />;
    if (!placesQuery.error) return <AddPlacePrompt kind={kind} isCompact />;
    const title = 'Couldn’t load your home and work';
    return <ErrorState title={title} error={placesQuery.error} onRetry={refreshAll} />;
  }

  function renderContent() {
    if (!city && cityQuery.error)
      return (
        <ErrorState title="Couldn’t load the rules" error={cityQuery.error} onRetry={refreshAll} />
      );
    if (!city || placesQuery.isLoading) return <RulesSkeleton />;
    return (
      <>
        <DataStatusBanner
          fetchedAt={placeSchedules?.fetchedAt}
          sourceUpdatedAt={getOldestSourceTime(city.dataUpdatedAt, placeSchedules?.schedules ?? [])}
        />
        <PlaceRules
          city={city}
          cityFetchedAt={cityQuery.dataUpdatedAt}
          placeSchedules={placeSchedules}
          now={now}
          onRetry={refreshAll}
        />
        {renderPlace()}
        <Text variant="caption" align="center">
          {city.isSampleData && 'Sample data. '}Reminders arrive the evening before. Posted signs
          always apply.
        </Text>
      </>
    );
  }

  return (
    <Screen
      title="Rules & schedules"
      overline={formatDate(getZonedDate(now, city?.timeZone), 'long')}
      actions={
        city && <IconButton icon="share-outline" label="Share calendar" onPress={shareCalendar} />
      }
      onRefresh={refreshAll}
    >
      {isSignedIn && (
        <FilterChips<PlaceKind>
          label="Place"
          options={PLACE_OPTIONS}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      {renderContent()}
    </Screen>
  );
}
