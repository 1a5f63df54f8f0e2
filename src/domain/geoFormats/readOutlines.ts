import { gpx } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';

import { AppError } from '@/domain/AppError';

import { convertKmlToGeoJson } from './convertKmlToGeoJson';
import { parseDegrees } from './coordinates';
import { createCoordinateError, createNetworkLinkError } from './errors';
import { listGeoJsonOutlines } from './listGeoJsonOutlines';
import { type GeoFile, hasKmlElement, openGeoFile } from './openGeoFile';
import type { OutlineCandidate } from './types';

function listGpxOutlines(document: Document): OutlineCandidate[] {
  // togeojson skips a point that it cannot parse, which would silently change the plot's area.
  const pointElements = ['trkpt', 'rtept', 'wpt'].flatMap(tagName =>
    Array.from(document.getElementsByTagName(tagName)),
  );
  for (const element of pointElements) {
    const texts = [element.getAttribute('lon'), element.getAttribute('lat')];
    if (texts.map(parseDegrees).some(Number.isNaN)) throw createCoordinateError(texts.join(' '));
  }

  const collection = gpx(document);
  // A handheld receiver stores each marked corner as a waypoint.
  const waypoints = collection.features.flatMap(({ geometry }) =>
    geometry.type === 'Point' ? [geometry.coordinates] : [],
  );
  return [
    ...listGeoJsonOutlines(collection),
    ...listGeoJsonOutlines({ type: 'Polygon', coordinates: [waypoints] }),
  ];
}

function listOutlines(file: GeoFile): OutlineCandidate[] {
  switch (file.format) {
    case 'geojson':
      return listGeoJsonOutlines(file.content);
    case 'gpx':
      return listGpxOutlines(file.document);
    case 'kml':
      return file.documents.flatMap(({ document }) =>
        listGeoJsonOutlines(convertKmlToGeoJson(document)),
      );
  }
}

/** Returns at least one outline of a KML, KMZ, GPX or GeoJSON file, or throws an `AppError`. */
export function readOutlines(bytes: Uint8Array): OutlineCandidate[] {
  const file = openGeoFile(bytes);
  const outlines = listOutlines(file);
  if (outlines.length > 0) return outlines;
  if (hasKmlElement(file, 'NetworkLink')) throw createNetworkLinkError();
  if (hasKmlElement(file, 'GroundOverlay')) {
    throw new AppError('geoOnlyOverlay', 'The file has a GroundOverlay and no polygon or line.');
  }
  throw new AppError('geoNoOutline', 'The file has no polygon or line.');
}
