import { useState } from 'react';

import { useLocation } from '@/features/map/hooks/use-location';
import { useCity } from '@/features/zones/api/use-city';
import { useNearbyZones } from '@/features/zones/api/use-nearby-zones';
import type { Zone } from '@/features/zones/lib/zone';
import type { Point } from '@/lib/geometry';

import { MAX_ZONE_DISTANCE_METERS } from '../lib/report';

export interface ReportLocationOptions {
  isOpen: boolean;
  /** The zone to preselect when it is in range. Without a position, the pin starts on it. */
  zone?: Zone;
  /** Where the pin starts without a position or a `zone`. Defaults to the city center. */
  mapCenter?: Point | null;
}

export type ReportLocation = ReturnType<typeof useReportLocation>;

/** Where a report will be posted: at the phone's position, or at a pin when there is none. */
export function useReportLocation({ isOpen, zone: openedZone, mapCenter }: ReportLocationOptions) {
  const { position, permission } = useLocation();
  const { data: city } = useCity();
  const [pin, setPin] = useState<Point | null>(null);
  const [selectedZoneId, setSelectedZoneId] = useState<string>();

  // `mapCenter` can be the user's home, so it is never a report's position until the pin moves.
  const point = pin ?? position ?? openedZone?.center ?? null;
  const nearby = useNearbyZones(isOpen ? point : null, MAX_ZONE_DISTANCE_METERS);
  const zones = nearby.zones.map(({ zone }) => zone);
  const preferredZoneId = selectedZoneId ?? (pin ? undefined : openedZone?.id);
  const zone = zones.find(({ id }) => id === preferredZoneId) ?? zones[0];

  return {
    point,
    permission,
    /** Null while the phone's position is used. */
    pinPoint: position && !pin ? null : (point ?? mapCenter ?? city?.center ?? null),
    zone,
    /** The other side of the street, or the curb outside a garage. */
    alternativeZone: zones.find(({ id, kind }) =>
      zone?.kind === 'garage' ? kind === 'curb' : id === zone?.oppositeZoneId,
    ),
    isLoading: nearby.isLoading,
    hasZoneData: city !== undefined && nearby.error === null,
    selectZone: setSelectedZoneId,
    movePin(nextPin: Point | null) {
      setPin(nextPin);
      setSelectedZoneId(undefined);
    },
  };
}
