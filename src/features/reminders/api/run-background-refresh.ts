import { deliverDueNotifications } from '@/features/alerts/api/deliver-due-notifications';
import { getOpenZoneIds } from '@/features/meter/api/read-timer-sources';
import { meterSessionCollection } from '@/features/meter/api/use-meter-sessions';
import { refreshPlaceSchedules } from '@/features/schedules/api/use-place-schedules';
import { ticketCollection } from '@/features/tickets/api/use-tickets';
import { permitCollection } from '@/features/vehicles/api/use-permits';
import { vehicleCollection } from '@/features/vehicles/api/use-vehicles';
import { buildCityQuery } from '@/features/zones/api/use-city';
import { buildRulesQuery } from '@/features/zones/api/use-rules';
import { buildZoneQuery } from '@/features/zones/api/use-zone';
import type { PushService } from '@/services/push';
import { getCollectionRows, refreshCollection } from '@/sync/collection';
import type { DataLayer } from '@/sync/data-layer';

import { reconcileReminders } from './reconcile-reminders';
import { preferenceCollection } from './use-notification-preferences';

const SOURCE_COLLECTIONS = [
  meterSessionCollection,
  vehicleCollection,
  permitCollection,
  ticketCollection,
  preferenceCollection,
];

/** Only a parked car needs the rules and its zone, so other runs do not download them. */
async function refreshParkingRules(dataLayer: DataLayer) {
  const { api, queryClient, clock } = dataLayer;
  const zoneIds = getOpenZoneIds(getCollectionRows(dataLayer, meterSessionCollection), clock.now());
  if (zoneIds.length === 0) return;
  await Promise.all([
    queryClient.prefetchQuery({ ...buildCityQuery(api), staleTime: 0 }),
    queryClient.prefetchQuery({ ...buildRulesQuery(api), staleTime: 0 }),
  ]);
  const dataVersion = queryClient.getQueryData(buildCityQuery(api).queryKey)?.dataVersion;
  await Promise.all(
    zoneIds.map((zoneId) => queryClient.prefetchQuery(buildZoneQuery(api, zoneId, dataVersion))),
  );
}

async function refreshSources(dataLayer: DataLayer) {
  await dataLayer.writeQueue.replayPendingWrites();
  await Promise.all([
    ...SOURCE_COLLECTIONS.map((collection) => refreshCollection(dataLayer, collection)),
    refreshPlaceSchedules(dataLayer),
  ]);
  await refreshParkingRules(dataLayer);
}

/** The background task: reconciles the reminders and delivers due alert notifications. */
export async function runBackgroundRefresh(dataLayer: DataLayer, push: PushService) {
  // First from the cache, since the system may stop the task while it waits for the network.
  await reconcileReminders(dataLayer, push);
  const { accountId, token } = dataLayer.session.getState();
  if (accountId === null || token === null) return;
  // Offline, both fail, and the next run tries again.
  await Promise.allSettled([
    deliverDueNotifications({ api: dataLayer.api, push, userId: accountId }),
    refreshSources(dataLayer),
  ]);
  await reconcileReminders(dataLayer, push);
}
