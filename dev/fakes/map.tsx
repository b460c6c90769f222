import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { getBoundsAround } from '@/lib/geometry';
import type { MapService, MapViewProps } from '@/services/map';

/**
 * Renders overlays as plain views with the test ids `map-line-<id>` and `map-polygon-<id>`.
 * `fireEvent(screen.getByTestId('map'), 'press', point)` taps a coordinate.
 */
function FakeMapView({ ref, lines = [], polygons = [], markers = [], ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, widthMeters }) =>
      props.onRegionChange?.(getBoundsAround(center, widthMeters / 2)),
  }));

  return (
    <View testID="map" accessibilityLabel={props.accessibilityLabel} style={props.style}>
      {lines.map(({ id, color, isDotted }) => (
        <View
          key={id}
          testID={`map-line-${id}`}
          style={{ borderColor: color, borderStyle: isDotted ? 'dotted' : 'solid' }}
        />
      ))}
      {polygons.map(({ id, color }) => (
        <View key={id} testID={`map-polygon-${id}`} style={{ backgroundColor: color }} />
      ))}
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export const fakeMapService: MapService = { MapView: FakeMapView };
