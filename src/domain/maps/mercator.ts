import type { LatLng } from '@/domain/geometry/types';

import type { GeoBounds, GroundOffset, ImageCorners, MapCamera, PlanePoint, Size } from './types';

export const MAX_LATITUDE = 85.0511287;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const WORLD_SIZE_AT_ZOOM_0 = 512;
const WGS84_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/** Web Mercator coordinates from 0 to 1, with the origin at the north-west corner. */
export function toWorldPoint({ lat, lng }: LatLng): PlanePoint {
  const latRad = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function fromWorldPoint({ x, y }: PlanePoint): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** The ground length of one degree of longitude and of latitude on the WGS84 ellipsoid. */
export function getDegreeLengths(lat: number): GroundOffset {
  const latRad = lat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const primeVerticalM = (WGS84_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(curvatureTerm);
  return {
    eastM: primeVerticalM * Math.cos(latRad),
    northM: (primeVerticalM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm,
  };
}

export function offsetPosition(position: LatLng, { eastM, northM }: GroundOffset): LatLng {
  const degree = getDegreeLengths(position.lat);
  return { lat: position.lat + northM / degree.northM, lng: position.lng + eastM / degree.eastM };
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return (getDegreeLengths(center.lat).eastM * 360) / getWorldSize(zoom);
}

/** The position drawn `offset` screen points away from the camera's centre. */
export function getPositionAt({ center, zoom }: MapCamera, offset: PlanePoint): LatLng {
  const { x, y } = toWorldPoint(center);
  const worldSize = getWorldSize(zoom);
  return fromWorldPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

/** The distance on the screen, in points, from the camera's centre to `position`. */
export function getScreenDistance({ center, zoom }: MapCamera, position: LatLng): number {
  const start = toWorldPoint(center);
  const end = toWorldPoint(position);
  return Math.hypot(end.x - start.x, end.y - start.y) * getWorldSize(zoom);
}

export function getViewBounds(camera: MapCamera, { width, height }: Size): GeoBounds {
  const northWest = getPositionAt(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getPositionAt(camera, { x: width / 2, y: height / 2 });
  return { west: northWest.lng, north: northWest.lat, east: southEast.lng, south: southEast.lat };
}

export function getBounds(points: LatLng[]): GeoBounds {
  return points.reduce(
    (bounds, { lat, lng }) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** Clockwise from the north-west. */
export function getBoundsCorners({ west, south, east, north }: GeoBounds): ImageCorners {
  return [
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
    { lat: south, lng: west },
  ];
}

/** The position drawn in the middle of `bounds`. */
export function getBoundsCenter({ west, south, east, north }: GeoBounds): LatLng {
  const start = toWorldPoint({ lat: north, lng: west });
  const end = toWorldPoint({ lat: south, lng: east });
  return fromWorldPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
}

export function getBoundsSizeM({ west, south, east, north }: GeoBounds): Size {
  const degree = getDegreeLengths((north + south) / 2);
  return { width: (east - west) * degree.eastM, height: (north - south) * degree.northM };
}

export function containsPosition(bounds: GeoBounds, { lat, lng }: LatLng): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function intersectBounds(first: GeoBounds, second: GeoBounds): GeoBounds | null {
  const bounds = {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
  return bounds.west < bounds.east && bounds.south < bounds.north ? bounds : null;
}

/** The closest camera, up to `maxZoom`, that shows all of `bounds` within `size`. */
export function fitCamera(bounds: GeoBounds, size: Size, maxZoom: number): MapCamera {
  const start = toWorldPoint({ lat: bounds.north, lng: bounds.west });
  const end = toWorldPoint({ lat: bounds.south, lng: bounds.east });
  const worldSize = Math.min(size.width / (end.x - start.x), size.height / (end.y - start.y));
  return {
    center: getBoundsCenter(bounds),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0))),
  };
}

/** GeoJSON's and MapLibre's coordinate order. */
type LngLat = [lng: number, lat: number];

export function toLngLat({ lat, lng }: LatLng): LngLat {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}

export function toCornerLngLats(corners: ImageCorners): [LngLat, LngLat, LngLat, LngLat] {
  return [toLngLat(corners[0]), toLngLat(corners[1]), toLngLat(corners[2]), toLngLat(corners[3])];
}
