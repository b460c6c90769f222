import { useMemo } from 'react';

import { usePermits } from '@/features/vehicles/api/use-permits';
import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { MINUTE_MS, SECOND_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { useCity } from '../api/use-city';
import { useRules } from '../api/use-rules';
import { buildParkingPermits } from '../lib/build-parking-permits';
import type { DeadlineContext } from '../lib/get-parking-deadline';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export interface CityDeadlineContext extends DeadlineContext {
  timeZone: string;
}

/**
 * Returns the arguments of `getParkingDeadline` for a car that arrives in the current minute, or
 * null until the city and its rules have loaded.
 */
export function useDeadlineContext(): CityDeadlineContext | null {
  const { data: city } = useCity();
  const { data: ruleSet } = useRules();
  const { rows: permitRows } = usePermits();
  const { rows: vehicles } = useVehicles();
  const now = Math.floor(useNow(CLOCK_INTERVAL_MS) / MINUTE_MS) * MINUTE_MS;

  return useMemo(() => {
    if (!city || !ruleSet) {
      return null;
    }
    const { timeZone, maxParkingHours } = city;
    const permits = buildParkingPermits(permitRows, vehicles, timeZone);
    return { ruleSet, now, permits, maxParkingHours, timeZone };
  }, [city, ruleSet, now, permitRows, vehicles]);
}
