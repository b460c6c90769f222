import { useState } from 'react';

import { ApiError } from '@/api/api-error';
import { useSession } from '@/api/use-session';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { FilterChips } from '@/components/filter-chips';
import { ListScreen } from '@/components/list-screen';
import { Screen } from '@/components/screen';
import { SkeletonList } from '@/components/skeleton';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';

import { useModerationQueue } from '../api/use-moderation-queue';
import { FlaggedReportCard } from '../components/flagged-report-card';

const TITLE = 'Moderator queue';

const FILTERS = [
  { value: 'pending', label: 'Needs review' },
  { value: 'reviewed', label: 'Reviewed' },
] as const;
type Filter = (typeof FILTERS)[number]['value'];

const EMPTY_STATES = {
  pending: { title: 'Nothing to review', message: 'Reports that drivers flag will show up here.' },
  reviewed: {
    title: 'No decisions yet',
    message: 'Hidden and restored reports are listed here, with who acted and when.',
  },
};

export function ModerationScreen() {
  const { isSignedIn } = useSession();
  const [filter, setFilter] = useState<Filter>('pending');
  const { data, dataUpdatedAt, error, refetch, fetchNextPage, hasNextPage, isFetching } =
    useModerationQueue(filter === 'pending');

  if (!isSignedIn || (error instanceof ApiError && error.status === 403)) {
    const Notice = isSignedIn ? EmptyState : GuestPrompt;
    return (
      <Screen title={TITLE}>
        <Notice
          icon="shield-checkmark-outline"
          title="For moderators only"
          message="Reviewing flagged reports takes a moderator account."
        />
      </Screen>
    );
  }

  function renderEmptyState() {
    if (data) return <EmptyState icon="shield-checkmark-outline" {...EMPTY_STATES[filter]} />;
    return error ? (
      <ErrorState title="Couldn’t load the queue" error={error} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <ListScreen
      title={TITLE}
      data={data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FlaggedReportCard report={item} />}
      listHeader={
        <>
          <FilterChips<Filter>
            label="Reports"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
          {data && <DataStatusBanner fetchedAt={dataUpdatedAt} />}
        </>
      }
      empty={renderEmptyState()}
      onRefresh={refetch}
      onEndReached={() => {
        if (hasNextPage && !isFetching) void fetchNextPage();
      }}
    />
  );
}
