import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListScreen } from '@/components/list-screen';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SkeletonList } from '@/components/skeleton';
import { Text } from '@/components/text';
import { AdSlot } from '@/features/ads/components/ad-slot';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { PremiumPrompt } from '@/features/premium/components/premium-prompt';
import { useCity } from '@/features/zones/api/use-city';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { useToday } from '@/features/zones/hooks/use-today';
import { formatDate } from '@/lib/format-date';

import { useHistory } from '../api/use-history';
import { AnalyticsCard } from '../components/analytics-card';
import { HistorySkeleton } from '../components/history-skeleton';
import { HistoryTotals } from '../components/history-totals';
import { SessionRow } from '../components/session-row';

export function HistoryScreen() {
  const navigation = useNavigation();
  const { token } = useSession();
  const { history, sessions, fetchedAt, error, refetch, ...paging } = useHistory();
  const timeZone = useCity().data?.timeZone;
  const today = useToday();

  if (!history) {
    return (
      <Screen title="History">
        {token === null ? (
          <GuestPrompt
            icon="bar-chart-outline"
            title="See what parking costs you"
            message="Sign in to track your time parked, meter spend and tickets, month by month."
          />
        ) : error ? (
          <ErrorState title="Couldn’t load your history" error={error} onRetry={refetch} />
        ) : (
          <HistorySkeleton />
        )}
      </Screen>
    );
  }

  const hasRecords = sessions.length > 0 || history.months.some((month) => month.ticketCount > 0);
  const premiumPrompt = history.startDate && (
    <PremiumPrompt
      title="See your full history"
      message={
        history.hasOlderRecords
          ? `Everything before ${formatDate(history.startDate)} is saved. Premium shows it all.`
          : 'Premium shows every month, not just the last 30 days.'
      }
    />
  );

  function renderListEnd() {
    if (paging.hasNextPageFailed) {
      const action = { label: 'Retry', onPress: paging.loadNextPage };
      return <Banner tone="danger" message="Couldn’t load older sessions." action={action} />;
    }
    if (paging.hasNextPage) return <SkeletonList rowCount={1} />;
    if (!hasRecords) return premiumPrompt;
    return (
      <Text variant="caption" align="center">
        Meter costs are estimates: the time you entered at the block’s posted rate.
      </Text>
    );
  }

  return (
    <ListScreen
      title="History"
      overline={history.startDate ? 'Last 30 days' : 'All time'}
      onRefresh={refetch}
      listHeader={
        <>
          <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={null} />
          {hasRecords && (
            <>
              <AnalyticsCard history={history} />
              {premiumPrompt}
              <HistoryTotals history={history} />
              <AdSlot placement="history" />
              <SectionLabel>Sessions</SectionLabel>
            </>
          )}
        </>
      }
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionRow session={item} today={today} timeZone={timeZone} />}
      onEndReached={() => !paging.hasNextPageFailed && paging.loadNextPage()}
      listFooter={renderListEnd()}
      empty={
        <EmptyState
          icon="bar-chart-outline"
          title={history.hasOlderRecords ? 'No sessions in the last 30 days' : 'No sessions yet'}
          message="Start a timer when you park, and your time and spend add up here."
          action={{
            label: 'Start a timer',
            onPress: () => navigation.navigate('Tabs', { screen: 'Park' }, { pop: true }),
          }}
        />
      }
    />
  );
}
