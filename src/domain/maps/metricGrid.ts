import type { LatLng } from '@/domain/geometry/types';

import { getDegreeLengths, getMetersPerPoint, getViewBounds, MAX_LATITUDE } from './mercator';
import type { MapCamera, Size } from './types';

const MIN_CELL_POINTS = 40;
const MAJOR_LINE_INTERVAL = 5;

export interface GridLine {
  points: [LatLng, LatLng];
  isMajor: boolean;
}

/** The smallest of 1, 2, 5, 10, 20… metres that is wide enough to read on the screen. */
export function getGridSpacingM(camera: MapCamera): number {
  const minSpacingM = Math.max(1, getMetersPerPoint(camera) * MIN_CELL_POINTS);
  const magnitude = 10 ** Math.floor(Math.log10(minSpacingM));
  return magnitude * ([1, 2, 5].find(step => step * magnitude >= minSpacingM) ?? 10);
}

function listTicks(origin: number, step: number, start: number, end: number) {
  const firstIndex = Math.ceil((start - origin) / step);
  const lastIndex = Math.floor((end - origin) / step);
  return Array.from({ length: Math.max(0, lastIndex - firstIndex + 1) }, (_, offset) => ({
    degrees: origin + (firstIndex + offset) * step,
    isMajor: (firstIndex + offset) % MAJOR_LINE_INTERVAL === 0,
  }));
}

/** Lines `getGridSpacingM` apart on the ground, covering `size` around the camera. */
export function createGridLines(camera: MapCamera, size: Size): GridLine[] {
  // A rounded origin keeps the lines fixed to the ground while the user pans across a village.
  const originLat = Math.round(camera.center.lat * 10) / 10;
  const originLng = Math.round(camera.center.lng * 10) / 10;
  const degree = getDegreeLengths(originLat);
  const spacingM = getGridSpacingM(camera);
  const view = getViewBounds(camera, size);
  const south = Math.max(view.south, -MAX_LATITUDE);
  const north = Math.min(view.north, MAX_LATITUDE);

  const meridians = listTicks(originLng, spacingM / degree.eastM, view.west, view.east).map(
    ({ degrees: lng, isMajor }): GridLine => ({
      points: [
        { lat: south, lng },
        { lat: north, lng },
      ],
      isMajor,
    }),
  );
  const parallels = listTicks(originLat, spacingM / degree.northM, south, north).map(
    ({ degrees: lat, isMajor }): GridLine => ({
      points: [
        { lat, lng: view.west },
        { lat, lng: view.east },
      ],
      isMajor,
    }),
  );
  return [...meridians, ...parallels];
}
