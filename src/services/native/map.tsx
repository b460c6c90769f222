import { memo, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  type Provider,
  type Region,
} from 'react-native-maps';

import { type Bounds, getBoundsAround, type Point } from '@/lib/geometry';
import { useTheme } from '@/theme/use-theme';

import {
  CASING_WIDTH,
  type MapCamera,
  type MapLine,
  type MapMarker,
  type MapService,
  type MapViewProps,
} from '../map';
import { buildGoogleMapStyle } from './google-map-style';

const CAMERA_ANIMATION_MS = 350;
const MARKER_REDRAW_MS = 500;
/** Android takes the pattern in physical pixels. */
const DOT_PATTERN = [3, 6].map((length) =>
  Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length,
);
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

/** The map fits the whole region, so a flat one lets its width alone decide the zoom. */
function toRegion({ center, widthMeters }: MapCamera): Region {
  const { west, south, east, north } = getBoundsAround(center, widthMeters / 2, widthMeters / 20);
  return { ...toLatLng(center), latitudeDelta: north - south, longitudeDelta: east - west };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

const NativeLine = memo(function NativeLine(line: MapLine) {
  const theme = useTheme();
  const coordinates = useMemo(() => line.points.map(toLatLng), [line.points]);
  return (
    <>
      {line.isSelected && (
        <Polyline
          coordinates={coordinates}
          strokeColor={theme.colors.onPrimary}
          strokeWidth={line.width + CASING_WIDTH}
          zIndex={2}
        />
      )}
      <Polyline
        // The native views ignore the removal of a dash pattern, so a change remounts them.
        key={line.isDotted ? 'dotted' : 'solid'}
        coordinates={coordinates}
        strokeColor={line.color}
        strokeWidth={line.width}
        lineCap="round"
        lineDashPattern={line.isDotted ? DOT_PATTERN : undefined}
        zIndex={line.isSelected ? 3 : 1}
      />
    </>
  );
});

function NativeMarker({ point, label, content, anchor = 'center', ...marker }: MapMarker) {
  // A tracked marker is rasterized on every frame, so tracking stops once its content has drawn.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(point)}
      accessibilityLabel={label}
      anchor={ANCHORS[anchor]}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      stopPropagation
      draggable={marker.onDragEnd !== undefined}
      onPress={() => marker.onPress?.()}
      onDragEnd={(event) => marker.onDragEnd?.(fromLatLng(event.nativeEvent.coordinate))}
    >
      {/* Android sizes the bitmap from the first child, which Fabric must not flatten. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

/** `provider` is `PROVIDER_GOOGLE`, or `PROVIDER_DEFAULT` for a build without a Google Maps key. */
export function createMapService(provider: Provider): MapService {
  function MapView({ ref, padding, isInteractive = true, ...props }: MapViewProps) {
    const theme = useTheme();
    const mapRef = useRef<NativeMapView>(null);
    const mapStyle = useMemo(() => buildGoogleMapStyle(theme), [theme]);
    // Android drops camera commands that arrive before the map is ready.
    const pendingCamera = useRef<MapCamera | null>(null);
    const [isReady, setIsReady] = useState(false);

    function moveCamera(camera: MapCamera) {
      mapRef.current?.animateToRegion(toRegion(camera), CAMERA_ANIMATION_MS);
    }

    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        pendingCamera.current = camera;
        if (isReady) {
          moveCamera(camera);
        }
      },
    }));

    useEffect(() => {
      if (isReady && pendingCamera.current) {
        moveCamera(pendingCamera.current);
      }
    }, [isReady]);

    return (
      <NativeMapView
        ref={mapRef}
        provider={provider}
        accessibilityLabel={props.accessibilityLabel}
        style={props.style}
        customMapStyle={mapStyle}
        userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
        initialRegion={toRegion(props.initialCamera)}
        mapPadding={{ top: 0, bottom: 0, ...padding, left: 0, right: 0 }}
        paddingAdjustmentBehavior="never"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        showsBuildings={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        showsMyLocationButton={false}
        showsUserLocation={Boolean(props.userPosition)}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            props.onPress?.(fromLatLng(nativeEvent.coordinate));
          }
        }}
        onRegionChangeComplete={(region) => props.onRegionChange?.(toBounds(region))}
      >
        {props.polygons?.map(({ id, points, color }) => (
          <Polygon
            key={id}
            coordinates={points.map(toLatLng)}
            fillColor={color}
            strokeColor="transparent"
            strokeWidth={0}
          />
        ))}
        {props.lines?.map((line) => (
          <NativeLine key={line.id} {...line} />
        ))}
        {props.markers?.map((marker) => (
          // Android does not redraw content of the same size, so a change remounts the marker.
          <NativeMarker key={`${marker.id}:${marker.label}:${theme.isDark}`} {...marker} />
        ))}
      </NativeMapView>
    );
  }

  return { MapView };
}
