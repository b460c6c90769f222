import { useState } from 'react';

import { useLocation } from '@/features/map/hooks/use-location';
import { useNearbyZones } from '@/features/zones/api/use-nearby-zones';
import { useZone } from '@/features/zones/api/use-zone';

const SUGGESTION_RADIUS_METERS = 60;

/** The zone of a new timer: the user's choice, or else `initialZoneId`, or else the nearest. */
export function useZoneChoice(initialZoneId: string | undefined) {
  // Undefined selects the zone nearest to the position, and null selects no zone.
  const [chosenZoneId, chooseZone] = useState<string | null | undefined>(initialZoneId);
  const { position } = useLocation();
  const nearest = useNearbyZones(position, SUGGESTION_RADIUS_METERS, 1);
  const chosen = useZone(chosenZoneId);
  const isSuggested = chosenZoneId === undefined;
  return {
    zone: isSuggested ? nearest.zones[0]?.zone : chosen.zone,
    isLoading: isSuggested ? nearest.isLoading : chosen.isLoading,
    error: isSuggested ? nearest.error : chosen.error,
    selection: chosenZoneId ? { zoneIds: [chosenZoneId] } : { tileKeys: nearest.tileKeys },
    isSuggested,
    position,
    chooseZone,
  };
}

export type ZoneChoice = ReturnType<typeof useZoneChoice>;
