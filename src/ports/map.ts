import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, ReactNode, Ref } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import type { GeoBounds, ImageCorners, MapCamera } from '@/domain/maps/types';

/** Raster tiles that the map can load. Past `maxZoom` the last level is enlarged. */
export interface RasterTiles {
  /** An XYZ template, or the URL of an MBTiles or PMTiles file. */
  url: string;
  minZoom: number;
  maxZoom: number;
  bounds?: GeoBounds;
}

export type MapSource =
  | ({ type: 'raster' } & RasterTiles)
  | { type: 'image'; url: string; corners: ImageCorners }
  | { type: 'geojson'; data: FeatureCollection };

export type MapLayer = Extract<LayerSpecification, { type: 'raster' | 'fill' | 'line' | 'circle' }>;

export interface MapStyle {
  backgroundColor: string;
  /** A raster source cannot change under the same id. Image corners and GeoJSON data can. */
  sources: Record<string, MapSource>;
  /** From bottom to top. */
  layers: MapLayer[];
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: MapStyle;
  initialCamera: MapCamera;
  maxZoom: number;
  onPress?: (position: LatLng) => void;
  /** Called on every frame of a movement, then once with `isSettled`. */
  onCameraChange: (camera: MapCamera, isSettled: boolean) => void;
  /** `MapMarker` elements. */
  children?: ReactNode;
}

/** A view centred on `position`. A marker with no handler lets taps through to the map. */
export interface MapMarkerProps {
  /** Unique within the map. */
  id: string;
  position: LatLng;
  accessibilityLabel?: string;
  onPress?: () => void;
  onDrag?: (position: LatLng) => void;
  /** Makes the marker draggable. On a phone, a drag starts with a long press. */
  onDragEnd?: (position: LatLng) => void;
  children: ReactElement;
}

export type MapPorts = object;
