import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinMarker } from '@/features/map/components/pin-marker';
import { useLocation } from '@/features/map/hooks/use-location';
import { buildViewport, MAX_SHAPE_COUNT, selectNearestInView } from '@/features/map/lib/viewport';
import { getBoundsAround, getBoundsCenter, getBoundsSize, type Point } from '@/lib/geometry';
import type { MapHandle, MapLine } from '@/services/map';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/use-theme';

import { useTileKeysInBounds } from '../api/use-zone-tiles';
import { useBuildCurbLine } from '../hooks/use-build-curb-line';
import { useCurbs } from '../hooks/use-curbs';
import { findTappedZone } from '../lib/find-nearest-zones';
import type { Zone } from '../lib/zone';

export const ZONE_MAP_HEIGHT = 200;
/** The height of the map that the sheet's rounded corners cover. */
export const SHEET_OVERLAP = 24;
const MIN_METERS_PER_DP = 0.7;
const ZONE_MARGIN_DP = 44;
const SELECTED_EXTRA_WIDTH = 3.5;

interface ZoneMapProps {
  zone: Zone;
  onSelectZone(zoneId: string): void;
}

/** A still map that frames `zone`. Tapping another curb selects it. */
export function ZoneMap({ zone, onSelectZone }: ZoneMapProps) {
  const { MapView } = useServices().map;
  const theme = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { position } = useLocation();

  const viewport = useMemo(() => {
    const { widthMeters, heightMeters } = getBoundsSize(zone.bounds);
    const metersPerDp = Math.max(
      MIN_METERS_PER_DP,
      widthMeters / (width - 2 * ZONE_MARGIN_DP),
      heightMeters / (ZONE_MAP_HEIGHT - ZONE_MARGIN_DP),
    );
    const bounds = getBoundsAround(getBoundsCenter(zone.bounds), (width * metersPerDp) / 2, 0);
    return buildViewport(bounds, width);
  }, [zone.bounds, width]);
  const { center, widthMeters, metersPerDp } = viewport;
  useEffect(() => mapRef.current?.moveCamera({ center, widthMeters }), [center, widthMeters]);

  const tileKeys = useTileKeysInBounds(viewport.outerBounds);
  const { curbs, tiles } = useCurbs(tileKeys, viewport.outerBounds);
  const buildLine = useBuildCurbLine(metersPerDp);
  const lines = useMemo(() => {
    const highlightLine = (line: MapLine): MapLine => ({
      ...line,
      // A casing would hide the dots, and grey would not stand out from the other lines.
      isSelected: !line.isDotted,
      color: line.color === theme.map.unknown ? theme.colors.primary : line.color,
      width: line.width + SELECTED_EXTRA_WIDTH,
    });
    return selectNearestInView(curbs, (curb) => curb.zone.center, viewport, MAX_SHAPE_COUNT)
      .map(buildLine)
      .map((line) => (line.id === zone.id ? highlightLine(line) : line));
  }, [curbs, viewport, buildLine, zone.id, theme]);
  const hasLine = lines.some(({ id }) => id === zone.id);

  function selectZone(point: Point) {
    const tappedZone = findTappedZone(tiles, point, metersPerDp);
    if (tappedZone) {
      onSelectZone(tappedZone.id);
    }
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={`Map of ${zone.name}`}
      initialCamera={{ center, widthMeters }}
      isInteractive={false}
      padding={{ top, bottom: SHEET_OVERLAP }}
      lines={lines}
      markers={
        hasLine
          ? []
          : [
              {
                id: zone.id,
                point: zone.center,
                label: zone.name,
                content: <PinMarker />,
                anchor: 'bottom',
              },
            ]
      }
      userPosition={position}
      onPress={selectZone}
      style={{ height: top + ZONE_MAP_HEIGHT + SHEET_OVERLAP }}
    />
  );
}
