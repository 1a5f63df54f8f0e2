import proj4 from 'proj4';

import type { LatLng, PlanarPoint } from './types';

export interface LocalProjection {
  project(position: LatLng): PlanarPoint;
  unproject(point: PlanarPoint): LatLng;
}

/**
 * Lambert azimuthal equal-area on WGS84, centred on `origin`. Areas are exact, and lengths within
 * 10 km of `origin` are right to one part in a million.
 */
export function createLocalProjection(origin: LatLng): LocalProjection {
  const converter = proj4(`+proj=laea +lat_0=${origin.lat} +lon_0=${origin.lng} +datum=WGS84`);

  function project({ lat, lng }: LatLng): PlanarPoint {
    const { x, y } = converter.forward({ x: lng, y: lat });
    return { x, y };
  }

  function invert({ x, y }: PlanarPoint): LatLng {
    const position = converter.inverse({ x, y });
    return { lat: position.y, lng: position.x };
  }

  // proj4 inverts with a truncated series that is about 1 mm off; one correction step removes that.
  function unproject(point: PlanarPoint): LatLng {
    const roundTrip = project(invert(point));
    return invert({ x: 2 * point.x - roundTrip.x, y: 2 * point.y - roundTrip.y });
  }

  return { project, unproject };
}

/** Projects `positions` into a plane centred on the first of them. */
export function projectPositions(positions: readonly LatLng[]): PlanarPoint[] {
  const [origin] = positions;
  return origin ? positions.map(createLocalProjection(origin).project) : [];
}
