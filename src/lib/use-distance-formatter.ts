import { useCallback } from 'react';

import { useDevicePreferences } from './device-preferences';
import { formatDistance } from './format-distance';

/** Returns a function that formats meters in the user's units. */
export function useDistanceFormatter(): (meters: number) => string {
  const { units } = useDevicePreferences().preferences;
  return useCallback((meters) => formatDistance(meters, units), [units]);
}
