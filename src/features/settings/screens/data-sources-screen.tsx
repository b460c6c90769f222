import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';

import { useApi } from '@/api/use-api';
import { Banner } from '@/components/banner';
import { ErrorState } from '@/components/error-state';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { disclaimer } from '@/features/onboarding/lib/disclaimer';
import { buildCityQuery } from '@/features/zones/api/use-city';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { DerivedData } from '../components/derived-data';
import { SourceRow } from '../components/source-row';

export function DataSourcesScreen() {
  // A fetch that changes no zone sends no live event, so cached update times would look old.
  const { data: city, error, refetch } = useQuery({ ...buildCityQuery(useApi()), staleTime: 0 });
  const now = useNow(MINUTE_MS);
  const sources = city?.sources ?? [];
  const publishers = [...new Set(sources.map(({ publisher }) => publisher))];

  return (
    <Screen title="Data sources" onRefresh={refetch}>
      <Text variant="small" color="secondary">
        {disclaimer.message}
      </Text>
      <DataStatusBanner />
      {city?.isSampleData && (
        <Banner
          title="You’re seeing sample data"
          message="It’s made up, and doesn’t come from the sources below. Don’t park by it."
        />
      )}
      {!city &&
        (error ? (
          <ErrorState title="Couldn’t load the sources" error={error} onRetry={refetch} />
        ) : (
          <SkeletonList />
        ))}
      {publishers.map((publisher) => (
        <Fragment key={publisher}>
          <SectionLabel>{publisher}</SectionLabel>
          <ListGroup>
            {sources
              .filter((source) => source.publisher === publisher)
              .map((source) => (
                <SourceRow key={source.name} source={source} now={now} />
              ))}
          </ListGroup>
        </Fragment>
      ))}
      <DerivedData />
    </Screen>
  );
}
