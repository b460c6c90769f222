import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { SkeletonList } from '@/components/skeleton';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import type { StackScreenProps } from '@/navigation/routes';

import { useAlerts } from '../api/use-alerts';
import { AlertDetails } from '../components/alert-details';
import { useMarkAlertsRead } from '../hooks/use-read-alerts';

export function AlertDetailScreen({ navigation, route }: StackScreenProps<'AlertDetail'>) {
  const { alertId } = route.params;
  const { alerts, fetchedAt, error, refetch } = useAlerts();
  const alert = alerts?.find(({ id }) => id === alertId);
  useMarkAlertsRead(alert ? [alert] : []);

  // A notification can name an alert that is newer than the cached list.
  const [refetchedAlertId, setRefetchedAlertId] = useState<string>();
  useEffect(() => {
    void refetch().then(() => setRefetchedAlertId(alertId));
  }, [alertId, refetch]);

  function renderContent() {
    if (alert) return <AlertDetails alert={alert} />;
    if (refetchedAlertId !== alertId) return <SkeletonList rowCount={2} />;
    if (error)
      return <ErrorState title="Couldn’t load this alert" error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="neutral"
        title="This alert has ended"
        message="It expired or was canceled."
        action={{
          label: 'See current alerts',
          onPress: () => navigation.popTo('Tabs', { screen: 'Alerts' }),
        }}
      />
    );
  }

  return (
    <Screen title="Alert" onRefresh={refetch}>
      <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={null} />
      {renderContent()}
    </Screen>
  );
}
