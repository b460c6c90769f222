import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Bounds, getBoundsAround, type Point } from '@/lib/geometry';
import type { MapHandle } from '@/services/map';

import { buildViewport } from '../lib/viewport';
import type { Origin, OriginKind } from './use-origin';

/** The scale at which a downtown view stays under the limit on overlays. */
const STREET_METERS_PER_DP = 1.5;
const MAX_STREET_WIDTH_METERS = 640;

/** Tracks the visible area. The camera moves to `origin` the first time each kind of it appears. */
export function useMapCamera(origin: Pick<Origin, 'kind' | 'point'>) {
  const mapRef = useRef<MapHandle>(null);
  const windowWidth = useWindowDimensions().width;
  const [widthDp, setWidthDp] = useState(windowWidth);
  const streetWidthMeters = Math.min(widthDp * STREET_METERS_PER_DP, MAX_STREET_WIDTH_METERS);
  const [initialCamera] = useState({ center: origin.point, widthMeters: streetWidthMeters });
  const [bounds, setBounds] = useState<Bounds>(() =>
    getBoundsAround(origin.point, streetWidthMeters / 2),
  );
  const viewport = useMemo(() => buildViewport(bounds, widthDp), [bounds, widthDp]);

  const moveCamera = useCallback(
    (center: Point, widthMeters = streetWidthMeters) =>
      mapRef.current?.moveCamera({ center, widthMeters }),
    [streetWidthMeters],
  );

  const seenKindsRef = useRef(new Set<OriginKind>([origin.kind, 'center']));
  useEffect(() => {
    if (!seenKindsRef.current.has(origin.kind) && !seenKindsRef.current.has('position')) {
      seenKindsRef.current.add(origin.kind);
      moveCamera(origin.point);
    }
  }, [origin, moveCamera]);

  return { mapRef, initialCamera, viewport, moveCamera, setBounds, setWidthDp };
}
