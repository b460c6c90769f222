import { excludeOrphanedPermits, permitCollection } from '@/features/vehicles/api/use-permits';
import { vehicleCollection } from '@/features/vehicles/api/use-vehicles';
import { buildCityQuery } from '@/features/zones/api/use-city';
import { buildRulesQuery } from '@/features/zones/api/use-rules';
import { buildZoneQuery, selectZone } from '@/features/zones/api/use-zone';
import { findCachedZone } from '@/features/zones/api/use-zone-tiles';
import { parseRuleSet } from '@/features/zones/lib/rule-set';
import type { Zone } from '@/features/zones/lib/zone';
import { getCollectionRows } from '@/sync/collection';
import type { DataLayer } from '@/sync/data-layer';

import { selectOpenSessions, type TimerSources } from '../lib/timers';
import { type MeterSession, meterSessionCollection } from './use-meter-sessions';

export function getOpenZoneIds(sessions: readonly MeterSession[], now: number): string[] {
  return [...new Set(selectOpenSessions(sessions, now).flatMap(({ zoneId }) => zoneId ?? []))];
}

export function readZone({ api, queryClient }: DataLayer, zoneId: string): Zone | undefined {
  const state = queryClient.getQueryState(buildZoneQuery(api, zoneId, undefined).queryKey);
  const newerZone = findCachedZone(queryClient, zoneId, state?.dataUpdatedAt ?? 0);
  return newerZone ?? (state?.data && selectZone(state.data));
}

/** The counterpart of `useTimerSources` outside React. It reads the cache only. */
export function readTimerSources(dataLayer: DataLayer): TimerSources {
  const { api, queryClient, clock } = dataLayer;
  const sessions = getCollectionRows(dataLayer, meterSessionCollection);
  const vehicles = getCollectionRows(dataLayer, vehicleCollection);
  const zoneIds = getOpenZoneIds(sessions, clock.now());
  const rules = zoneIds.length > 0 && queryClient.getQueryData(buildRulesQuery(api).queryKey);
  return {
    sessions,
    vehicles,
    permits: excludeOrphanedPermits(getCollectionRows(dataLayer, permitCollection), vehicles),
    zones: zoneIds.flatMap((zoneId) => readZone(dataLayer, zoneId) ?? []),
    ruleSet: rules ? parseRuleSet(rules) : undefined,
    city: queryClient.getQueryData(buildCityQuery(api).queryKey),
  };
}
