import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Bounds, Point } from '@/lib/geometry';
import type { MapCamera, MapService, MapViewProps } from '@/services/map';
import { useTheme } from '@/theme/use-theme';

import { BrowserMarker, UserPositionDot } from './marker';
import { buildStyle } from './style';

const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 78_271.5;
const FALLBACK_WIDTH_PIXELS = 390;

function toCameraOptions({ center, widthMeters }: MapCamera, container: HTMLElement) {
  const metersPerPixel = widthMeters / (container.clientWidth || FALLBACK_WIDTH_PIXELS);
  const scale = EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((center.lat * Math.PI) / 180);
  return { center, zoom: Math.log2(scale / metersPerPixel) };
}

function getVisibleBounds(map: MapLibreMap, top: number, bottom: number): Bounds {
  const { clientWidth, clientHeight } = map.getContainer();
  const northWest = map.unproject([0, top]);
  const southEast = map.unproject([clientWidth, clientHeight - bottom]);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Playwright cannot see into the canvas, so it reads these attributes (e2e/support/map.ts). */
function publishRenderState(map: MapLibreMap) {
  const { dataset } = map.getContainer();
  map.on('render', () => (dataset.idle = 'false'));
  map.on('idle', () => {
    dataset.bounds = JSON.stringify(getVisibleBounds(map, 0, 0));
    dataset.idle = 'true';
  });
}

/** Draws the map with MapLibre over the development server's streets, water and parks. */
export function createBrowserMapService(apiUrl: string): MapService {
  const basemapUrl = `${apiUrl}/dev/basemap`;

  function MapView({ ref, lines, polygons, markers, userPosition, ...props }: MapViewProps) {
    const theme = useTheme();
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<MapLibreMap | null>(null);
    const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
    const { top = 0, bottom = 0 } = props.padding ?? {};

    const reportPress = useEffectEvent(({ lat, lng }: Point) => props.onPress?.({ lat, lng }));
    const reportRegion = useEffectEvent((map: MapLibreMap) => {
      // A screen below the top of the navigation stack has no size.
      if (map.getContainer().clientWidth > 0) {
        props.onRegionChange?.(getVisibleBounds(map, top, bottom));
      }
    });
    const createMap = useEffectEvent(
      (container: HTMLElement) =>
        new MapLibreMap({
          container,
          ...toCameraOptions(props.initialCamera, container),
          style: buildStyle(theme, basemapUrl),
          attributionControl: false,
          dragRotate: false,
          touchPitch: false,
          fadeDuration: 0,
          trackResize: false,
          locale: { 'Map.Title': props.accessibilityLabel },
          ...(props.isInteractive === false && {
            dragPan: false,
            scrollZoom: false,
            doubleClickZoom: false,
            touchZoomRotate: false,
            keyboard: false,
          }),
        }),
    );

    useEffect(() => {
      if (!containerRef.current) {
        return;
      }
      const map = createMap(containerRef.current);
      mapRef.current = map;
      map.touchZoomRotate.disableRotation();
      publishRenderState(map);
      map.once('style.load', () => setLoadedMap(map));
      map.on('moveend', () => reportRegion(map));
      map.on('error', ({ error }) => console.warn(`MapLibre: ${error.message}`));
      map.on('click', ({ lngLat, originalEvent }) => {
        if (originalEvent.target === map.getCanvas()) {
          reportPress(lngLat);
        }
      });
      // MapLibre's own observer skips its first event, which a map that mounts while hidden needs.
      const resizeObserver = new ResizeObserver(
        () => map.getContainer().clientWidth > 0 && map.resize(),
      );
      resizeObserver.observe(containerRef.current);
      return () => {
        resizeObserver.disconnect();
        map.remove();
      };
    }, []);

    useEffect(() => {
      loadedMap?.setStyle(buildStyle(theme, basemapUrl, lines, polygons));
    }, [loadedMap, theme, lines, polygons]);

    useEffect(() => {
      const map = mapRef.current;
      const applyPadding = () => map?.setPadding({ top, bottom, left: 0, right: 0 });
      // setPadding would cancel a camera animation.
      if (map?.isMoving()) {
        void map.once('moveend', applyPadding);
      } else {
        applyPadding();
      }
    }, [top, bottom]);

    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        const map = mapRef.current;
        map?.easeTo({ ...toCameraOptions(camera, map.getContainer()), duration: 350 });
      },
    }));

    return (
      <View style={props.style}>
        <div
          ref={containerRef}
          data-testid="map"
          data-overlay-count={
            (lines?.length ?? 0) + (polygons?.length ?? 0) + (markers?.length ?? 0)
          }
          style={{ position: 'absolute', inset: 0, background: theme.map.land }}
        />
        {loadedMap &&
          markers?.map((marker) => <BrowserMarker key={marker.id} map={loadedMap} {...marker} />)}
        {loadedMap && userPosition && (
          <BrowserMarker
            map={loadedMap}
            id="user-position"
            point={userPosition}
            label="Your position"
            content={<UserPositionDot />}
          />
        )}
      </View>
    );
  }

  return { MapView };
}
