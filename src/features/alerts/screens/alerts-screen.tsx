import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { type ChipOption, FilterChips } from '@/components/filter-chips';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { SkeletonList } from '@/components/skeleton';
import { AdSlot } from '@/features/ads/components/ad-slot';
import { useCity } from '@/features/zones/api/use-city';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { formatAge } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { useAlerts } from '../api/use-alerts';
import { AlertCard } from '../components/alert-card';
import { AlertPushStatus } from '../components/alert-push-status';
import { useMarkAlertsRead } from '../hooks/use-read-alerts';
import { type AlertFilter, getCheckTime, isEmergency, matchesFilter } from '../lib/alert';
import { describeOverdueChecks } from '../lib/describe-alert';

const FILTER_OPTIONS: ChipOption<AlertFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'emergency', label: 'Emergency' },
  { value: 'weather', label: 'Weather' },
  { value: 'city', label: 'City' },
];

const EMPTY_TEXTS: Record<AlertFilter, { title: string; message: string }> = {
  all: {
    title: 'No alerts right now',
    message: 'Weather warnings, snow emergencies and street closures show up here.',
  },
  emergency: {
    title: 'No emergencies right now',
    message: 'Severe weather and snow emergencies show up here and on the map.',
  },
  weather: {
    title: 'No weather alerts right now',
    message: 'Watches, warnings and advisories show up here.',
  },
  city: {
    title: 'No city notices right now',
    message: 'Street closures, plowing and pickup changes show up here.',
  },
};

export function AlertsScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<AlertFilter>('all');
  const now = useNow(MINUTE_MS);
  const isSampleData = useCity().data?.isSampleData;
  const { alerts, checkTimes, fetchedAt, error, refetch } = useAlerts({
    refetchInterval: useIsFocused() ? MINUTE_MS : undefined,
  });
  const visibleAlerts = alerts?.filter((alert) => matchesFilter(alert, filter)) ?? [];
  useMarkAlertsRead(visibleAlerts);

  const checkTime = checkTimes && getCheckTime(checkTimes, filter);
  const overdueMessage = checkTimes && describeOverdueChecks(checkTimes, filter, now);

  function renderEmptyState() {
    if (!alerts) {
      return error ? (
        <ErrorState title="Couldn’t load alerts" error={error} onRetry={refetch} />
      ) : (
        <SkeletonList />
      );
    }
    return overdueMessage ? (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title="Can’t confirm there are no alerts"
        message="Check local radio or weather.gov if conditions look bad."
        action={{ label: 'Check again', onPress: refetch }}
      />
    ) : (
      <EmptyState icon="shield-checkmark-outline" tone="success" {...EMPTY_TEXTS[filter]} />
    );
  }

  return (
    <ListScreen
      title="Alerts"
      overline={joinDetails(
        checkTime ? `Checked ${formatAge(checkTime, now)}` : 'Weather and city',
        isSampleData ? 'Sample data' : null,
      )}
      actions={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      onRefresh={refetch}
      listHeader={
        <>
          <FilterChips<AlertFilter>
            label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
          <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={null} />
          {!!overdueMessage && (
            <Banner tone="warning" title="Newer alerts may be missing" message={overdueMessage} />
          )}
          <AlertPushStatus />
        </>
      }
      listFooter={alerts && !alerts.some(isEmergency) && <AdSlot placement="alerts" />}
      data={visibleAlerts}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item }) => <AlertCard alert={item} />}
      empty={renderEmptyState()}
    />
  );
}
