import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListScreen } from '@/components/list-screen';
import { SectionLabel } from '@/components/section-label';
import { SkeletonList } from '@/components/skeleton';
import { AdSlot } from '@/features/ads/components/ad-slot';
import { useCityDataStatus } from '@/features/zones/api/use-city-data-status';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useDeadlineContext } from '@/features/zones/hooks/use-deadline-context';
import { formatCount } from '@/lib/format-number';
import { spacing } from '@/theme/metrics';

import { FilterCard } from '../components/filter-card';
import { FinderRow } from '../components/finder-row';
import { OriginPicker } from '../components/origin-picker';
import { useFinderOrigin } from '../hooks/use-finder-origin';
import { useFinderResults } from '../hooks/use-finder-results';
import { DEFAULT_FILTERS } from '../lib/finder-filters';

const PAGE_SIZE = 50;
const RESULT_COUNT_BEFORE_AD = 3;

export function FinderScreen() {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const originChoice = useFinderOrigin();
  const { origin, chooseKind } = originChoice;
  const cityData = useCityDataStatus();
  const context = useDeadlineContext();
  // The sliders keep moving while a search over many tiles runs.
  const search = useFinderResults(origin?.point, useDeferredValue(filters), maxCount, context);
  const { results } = search;
  const adIndex = Math.min(results.length, RESULT_COUNT_BEFORE_AD) - 1;
  const hasMore = results.length === maxCount;

  function renderEmptyState() {
    if (cityData.error) {
      return (
        <ErrorState
          title="Couldn’t load parking data"
          error={cityData.error}
          onRetry={cityData.refetch}
        />
      );
    }
    if (search.isLoading) {
      return <SkeletonList />;
    }
    const isFarAway = search.isOutsideCity && origin?.kind !== 'center';
    return (
      <EmptyState
        icon="search-outline"
        title="No spots match — widen filters"
        message={
          isFarAway
            ? 'We have no parking data this far out.'
            : 'Try a higher price, a longer walk or a shorter stay.'
        }
        action={
          isFarAway
            ? { label: 'Search from downtown', onPress: () => chooseKind('center') }
            : undefined
        }
      />
    );
  }

  return (
    <ListScreen
      title="Find parking"
      data={results}
      keyExtractor={({ zone }) => zone.id}
      renderItem={({ item, index }) => (
        <>
          {context && <FinderRow {...item} clock={context} />}
          {index === adIndex && <AdSlot placement="finder" style={styles.ad} />}
        </>
      )}
      onEndReached={() => hasMore && setMaxCount(maxCount + PAGE_SIZE)}
      empty={renderEmptyState()}
      listHeader={
        <>
          <DataStatusBanner zones={{ tileKeys: search.tileKeys }} />
          <OriginPicker {...originChoice} />
          <FilterCard
            filters={filters}
            onChange={(changes) => {
              setFilters((current) => ({ ...current, ...changes }));
              setMaxCount(PAGE_SIZE);
            }}
          />
          {search.error && (
            <Banner
              tone="warning"
              message="Only areas saved on this phone were searched."
              action={{ label: 'Retry', onPress: search.refetch }}
            />
          )}
          {origin && (
            <SectionLabel>
              {results.length === 0
                ? `From ${origin.label}`
                : `${hasMore ? `${maxCount} nearest` : formatCount(results.length, 'place')} · from ${origin.label}`}
            </SectionLabel>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ ad: { marginTop: spacing.md } });
