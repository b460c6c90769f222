import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { type Bounds, containsPoint, type Point } from '@/lib/geometry';
import type { MapHandle, MapLine } from '@/services/map';
import { useServices } from '@/services/services';
import { createStyles } from '@/theme/create-styles';

import { PinMarker } from './pin-marker';

const VIEW_WIDTH_METERS = 360;

interface PinPickerProps {
  point: Point;
  /** Called when the user drags the pin or taps the map. Without it the map is a still picture. */
  onChange?(point: Point): void;
  lines?: readonly MapLine[];
  height?: number;
}

/** A small map with one pin. It follows a `point` that is set outside the visible area. */
export function PinPicker({ point, onChange, lines, height = 220 }: PinPickerProps) {
  const styles = useStyles();
  const { MapView } = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const boundsRef = useRef<Bounds | null>(null);
  const { lat, lng } = point;

  useEffect(() => {
    if (!boundsRef.current || !containsPoint(boundsRef.current, { lat, lng })) {
      mapRef.current?.moveCamera({ center: { lat, lng }, widthMeters: VIEW_WIDTH_METERS });
    }
  }, [lat, lng]);

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={onChange ? 'Map. Tap to move the pin.' : 'Map'}
        initialCamera={{ center: point, widthMeters: VIEW_WIDTH_METERS }}
        isInteractive={onChange !== undefined}
        lines={lines}
        markers={[
          {
            id: 'pin',
            point,
            label: 'Pin',
            content: <PinMarker />,
            anchor: 'bottom',
            onDragEnd: onChange,
          },
        ]}
        onPress={onChange}
        onRegionChange={(bounds) => {
          boundsRef.current = bounds;
        }}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  map: { flex: 1 },
}));
