import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createMapService } from './map';

const mockAnimateToRegion = jest.fn();

jest.mock('@/theme/use-theme', () => ({
  useTheme: () => jest.requireActual('@/theme/themes').themes.light,
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', { testID: 'native-map', ...props });
  }
  return {
    __esModule: true,
    default: MockMapView,
    Polygon: 'Polygon',
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});

const { MapView } = createMapService('google');
const camera = { center: { lat: 43, lng: -89 }, widthMeters: 600 };
const coordinate = { latitude: 43, longitude: -89 };

function renderMap(props) {
  render(<MapView accessibilityLabel="Map" initialCamera={camera} {...props} />);
  return screen.getByTestId('native-map');
}

test('reports a region as bounds', () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', {
    ...coordinate,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ west: -91, south: 42, east: -87, north: 44 });
});

test('reports a press on the map and ignores one that came from a marker', () => {
  const onPress = jest.fn();
  const map = renderMap({ onPress });

  fireEvent(map, 'press', { nativeEvent: { coordinate, action: 'marker-press' } });
  fireEvent(map, 'press', { nativeEvent: { coordinate } });

  expect(onPress.mock.calls).toEqual([[{ lat: 43, lng: -89 }]]);
});

test('holds a camera move until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ ref });

  act(() => ref.current.moveCamera({ ...camera, center: { lat: 44, lng: -88 } }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 44, longitude: -88 }),
    350,
  );
});

test('draws a dotted line with a dash pattern', () => {
  renderMap({
    lines: [{ id: 'a', points: [camera.center], color: '#000000', width: 3, isDotted: true }],
  });

  expect(screen.UNSAFE_getByType('Polyline').props).toMatchObject({
    coordinates: [coordinate],
    lineDashPattern: Platform.select({ ios: [3, 6], android: [6, 12] }),
  });
});
