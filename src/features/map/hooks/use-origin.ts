import { usePlaces } from '@/features/places/api/use-places';
import { useCity } from '@/features/zones/api/use-city';
import type { Point } from '@/lib/geometry';

import { useLocation } from './use-location';

export type OriginKind = 'position' | 'home' | 'work' | 'center';

export interface Origin {
  kind: OriginKind;
  point: Point;
  /** Completes "from …": "your location", "Home", "Work" or "downtown". */
  label: string;
}

const ORIGIN_LABELS: Record<OriginKind, string> = {
  position: 'your location',
  home: 'Home',
  work: 'Work',
  center: 'downtown',
};

/** Returns the origins that exist, in order of preference: position, Home, Work, city center. */
export function useOrigins(): Origin[] {
  const { position } = useLocation();
  const { home, work } = usePlaces();
  const { data: city } = useCity();
  const candidates: [OriginKind, Point | null | undefined][] = [
    ['position', position],
    ['home', home],
    ['work', work],
    ['center', city?.center],
  ];
  return candidates.flatMap(([kind, point]) =>
    point ? { kind, point, label: ORIGIN_LABELS[kind] } : [],
  );
}

/** Returns the point that distances are measured from, or null until the city has loaded. */
export function useOrigin(): Origin | null {
  return useOrigins()[0] ?? null;
}
