import type { ReactNode, Ref } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import type { GeoBounds, MapCamera, PlacedImage } from '@/domain/maps/types';

export interface MapShape {
  kind: 'polygon' | 'line' | 'points';
  points: LatLng[];
  color: string;
  /** Polygons only. Defaults to 0.2. */
  fillOpacity?: number;
  /** Defaults to 3. */
  lineWidth?: number;
  isDashed?: boolean;
}

/** The parts of the canvas that the screen covers with its own controls, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapCanvasHandle {
  /** Puts `position` under the crosshair, zooming in to plot level if the map is farther out. */
  centerOn(position: LatLng): void;
  fitPoints(points: LatLng[]): void;
  /** The position under the crosshair: the middle of the uncovered area. */
  getCenter(): LatLng;
  getMetersPerPoint(): number;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** From bottom to top. Keep the array's identity stable between renders. */
  shapes?: MapShape[];
  userPosition?: (LatLng & { accuracyM: number }) | null;
  /** The first view shows these points. With none, the map opens where it was last left. */
  initialPoints?: LatLng[];
  insets?: MapInsets;
  hasCrosshair?: boolean;
  /** Drawn in place of the chosen cadastral overlay, while a picture is being aligned. */
  draftOverlay?: PlacedImage | null;
  onPress?: (position: LatLng) => void;
  /**
   * Called once at first, then when a movement ends or the canvas is resized. `camera.center` is
   * the position under the crosshair, and `bounds` is the uncovered area.
   */
  onCameraSettle?: (camera: MapCamera, bounds: GeoBounds) => void;
  /** `MapMarker` and `MapLabel` elements. */
  children?: ReactNode;
}
