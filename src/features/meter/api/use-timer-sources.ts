import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { usePermits } from '@/features/vehicles/api/use-permits';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { useCity } from '@/features/zones/api/use-city';
import { useRules } from '@/features/zones/api/use-rules';
import { buildZoneQuery } from '@/features/zones/api/use-zone';
import { useDataLayer } from '@/sync/use-data-layer';

import type { TimerSources } from '../lib/timers';
import { getOpenZoneIds, readZone } from './read-timer-sources';
import { useMeterSessions } from './use-meter-sessions';

/** Loads what timers derive from. The result is stable between changes. */
export function useTimerSources(): TimerSources {
  const dataLayer = useDataLayer();
  const { rows: sessions } = useMeterSessions();
  const { rows: vehicles } = useVehicles();
  const { rows: permits } = usePermits();
  const { data: city } = useCity();
  const { data: ruleSet } = useRules();
  const zoneIds = useMemo(
    () => getOpenZoneIds(sessions, dataLayer.clock.now()),
    [sessions, dataLayer],
  );
  const zones = useQueries({
    queries: zoneIds.map((zoneId) => buildZoneQuery(dataLayer.api, zoneId, city?.dataVersion)),
    combine: useCallback(
      () => zoneIds.flatMap((zoneId) => readZone(dataLayer, zoneId) ?? []),
      [zoneIds, dataLayer],
    ),
  });
  return useMemo(
    () => ({ sessions, vehicles, permits, zones, ruleSet, city }),
    [sessions, vehicles, permits, zones, ruleSet, city],
  );
}
