import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Point } from '@/lib/geometry';
import { CASING_WIDTH, type MapPolygon, type MapLine } from '@/services/map';
import type { Theme } from '@/theme/themes';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function toPosition({ lng, lat }: Point): number[] {
  return [lng, lat];
}

function matchLayer(layer: string): ExpressionSpecification {
  return ['==', ['get', 'layer'], layer];
}

function buildLineCollection(lines: readonly MapLine[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ points, color, width, isDotted = false, isSelected = false }) => ({
      type: 'Feature',
      properties: { color, width, isDotted, isSelected },
      geometry: { type: 'LineString', coordinates: points.map(toPosition) },
    })),
  };
}

function buildPolygonCollection(polygons: readonly MapPolygon[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: polygons.map(({ points, color }) => ({
      type: 'Feature',
      properties: { color },
      geometry: {
        type: 'Polygon',
        coordinates: [[...points, ...points.slice(0, 1)].map(toPosition)],
      },
    })),
  };
}

function buildLayers({ colors, fonts, map }: Theme): LayerSpecification[] {
  const { land, road, water, park, label } = map;
  const buildFill = (layer: string, color: string): LayerSpecification => ({
    id: layer,
    type: 'fill',
    source: 'basemap',
    filter: matchLayer(layer),
    paint: { 'fill-color': color },
  });
  const buildCurb = (
    id: string,
    filter: ExpressionSpecification,
    paint = {},
  ): LayerSpecification => ({
    id,
    type: 'line',
    source: 'lines',
    filter,
    layout: ROUND_LINE,
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'], ...paint },
  });

  return [
    { id: 'land', type: 'background', paint: { 'background-color': land } },
    buildFill('water', water),
    buildFill('park', park),
    {
      id: 'road',
      type: 'line',
      source: 'basemap',
      filter: matchLayer('road'),
      layout: ROUND_LINE,
      paint: {
        'line-color': road,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, 1, 14, 4, 15, 12, 18, 40],
      },
    },
    { id: 'polygons', type: 'fill', source: 'polygons', paint: { 'fill-color': ['get', 'color'] } },
    buildCurb('casing', ['get', 'isSelected'], {
      'line-color': colors.onPrimary,
      'line-width': ['+', ['get', 'width'], CASING_WIDTH],
    }),
    buildCurb('solid', ['!', ['get', 'isDotted']]),
    buildCurb('dotted', ['get', 'isDotted'], { 'line-dasharray': [0.01, 2] }),
    {
      id: 'labels',
      type: 'symbol',
      source: 'basemap',
      filter: matchLayer('road'),
      minzoom: 13.5,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        // Without a `glyphs` URL, MapLibre draws labels in this CSS font family.
        'text-font': [fonts.medium],
        'text-size': 10.5,
        'text-padding': 14,
      },
      paint: { 'text-color': label, 'text-halo-color': road, 'text-halo-width': 1 },
    },
  ];
}

export function buildStyle(
  theme: Theme,
  basemapUrl: string,
  lines: readonly MapLine[] = [],
  polygons: readonly MapPolygon[] = [],
): StyleSpecification {
  return {
    version: 8,
    sources: {
      basemap: { type: 'geojson', data: basemapUrl },
      lines: { type: 'geojson', data: buildLineCollection(lines) },
      polygons: { type: 'geojson', data: buildPolygonCollection(polygons) },
    },
    layers: buildLayers(theme),
  };
}
