import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { LatLng } from '@/domain/geometry/types';
import type { TileServer } from '@/domain/maps/tileServer';
import type { ImageCorners, MapCamera, TilePackFormat } from '@/domain/maps/types';

import type { SqlValue } from './sql';

/** Past their last level, tiles of either kind are enlarged. */
export type MapSourceData =
  | { type: 'tileServer'; urlTemplate: string; maxZoom: number }
  | { type: 'tilePack'; path: string; format: TilePackFormat }
  | { type: 'image'; url: string; corners: ImageCorners }
  | { type: 'geojson'; features: FeatureCollection };

export type MapLayer = Extract<LayerSpecification, { type: 'raster' | 'fill' | 'line' | 'circle' }>;

/** Under one `id`, only image corners, GeoJSON features and paint properties may change. */
export interface MapSource {
  id: string;
  data: MapSourceData;
  /** From bottom to top. */
  layers: MapLayer[];
  /** The layer of the base style that `layers` are inserted below. */
  beforeId: string;
}

export interface MapStyle {
  /** Never changes while the map is mounted. */
  base: StyleSpecification;
  sources: MapSource[];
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

/** A view centred on `position`. A marker with no handler passes taps on to the map. */
export interface MapMarkerProps {
  /** Unique within the map. */
  id: string;
  position: LatLng;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** On iOS, `position` stays at the start of the drag. */
  onDrag?: (position: LatLng) => void;
  /** Makes the marker draggable. On iOS, a drag starts with a long press. */
  onDragEnd?: (position: LatLng) => void;
  children: ReactElement;
}

export type TileDatabaseValue = SqlValue | Uint8Array;

export interface TileDatabase {
  /** Runs one statement and returns its rows as arrays in column order. */
  execute(statement: string, parameters?: TileDatabaseValue[]): Promise<TileDatabaseValue[][]>;
  close(): Promise<void>;
}

export interface TileSource {
  /** The imagery that the publisher configured, or null. The user's own address overrides it. */
  defaultServer: TileServer | null;
  /** Resolves for any HTTP status, and rejects when there is no response. */
  fetchTile(url: string, signal: AbortSignal): Promise<{ status: number; bytes: Uint8Array }>;
  /** Opens an MBTiles file under the data root, creating the file if it is missing. */
  openDatabase(path: string): Promise<TileDatabase>;
  /** Forgets the server tiles that the map cached as they were viewed. */
  clearCache(): Promise<void>;
}

export interface MapPorts {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  tileSource: TileSource;
}
