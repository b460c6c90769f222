import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Bounds, Point } from '@/lib/geometry';

export interface MapCamera {
  center: Point;
  /** The distance between the left and right edges of the view. */
  widthMeters: number;
}

export interface MapLine {
  id: string;
  points: readonly Point[];
  color: string;
  width: number;
  isDotted?: boolean;
  /** Draws the line above the others, with a casing. */
  isSelected?: boolean;
}

export interface MapPolygon {
  id: string;
  /** The outline, of at least 3 points. */
  points: readonly Point[];
  /** A translucent color. */
  color: string;
}

export interface MapMarker {
  id: string;
  point: Point;
  /**
   * Read by screen readers. Phones draw `content` as a bitmap and redraw it when `label` or the
   * theme changes, so `label` must state everything that `content` shows.
   */
  label: string;
  content: ReactElement;
  /** The part of `content` that lies on `point`. Defaults to `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  lines?: readonly MapLine[];
  polygons?: readonly MapPolygon[];
  markers?: readonly MapMarker[];
  userPosition?: Point | null;
  /** The heights that other views cover. The camera centers on the area between them. */
  padding?: { top: number; bottom: number };
  /** False turns off panning and zooming; `onPress` still fires. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (point: Point) => void;
  /** Reports the area between the paddings whenever the camera comes to rest. */
  onRegionChange?: (bounds: Bounds) => void;
  style?: StyleProp<ViewStyle>;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
}

/** The width that a selected line's casing adds to the line. */
export const CASING_WIDTH = 4;
