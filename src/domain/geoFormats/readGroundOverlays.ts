import type { Element } from '@xmldom/xmldom';

import { AppError } from '@/domain/AppError';
import { getBoundsSizeM, offsetPosition, RADIANS_PER_DEGREE } from '@/domain/maps/mercator';
import type { ImageCorners } from '@/domain/maps/types';

import { parseDegrees, parseKmlCoordinates, toPosition } from './coordinates';
import { createDamagedFileError, createNetworkLinkError } from './errors';
import { hasKmlElement, openGeoFile } from './openGeoFile';
import type { GroundOverlay } from './types';

function findElement(parent: Element | undefined, localName: string): Element | undefined {
  return parent?.getElementsByTagNameNS('*', localName).item(0) ?? undefined;
}

function findText(parent: Element | undefined, localName: string): string {
  return findElement(parent, localName)?.textContent?.trim() ?? '';
}

/** A quad lists its corners counter-clockwise from the image's bottom left. */
function readQuad(quad: Element): ImageCorners {
  const [bottomLeft, bottomRight, topRight, topLeft] = parseKmlCoordinates(
    findText(quad, 'coordinates'),
  ).map(toPosition);
  if (!bottomLeft || !bottomRight || !topRight || !topLeft) {
    throw createDamagedFileError('LatLonQuad has fewer than 4 corners');
  }
  return [topLeft, topRight, bottomRight, bottomLeft];
}

/** The rotation is applied in metres: in degrees of latitude and longitude it would skew the box. */
function readBox(box: Element): ImageCorners {
  const readDegrees = (localName: string) => parseDegrees(findText(box, localName));
  const { lng: west, lat: south } = toPosition([readDegrees('west'), readDegrees('south')]);
  const { lng: east, lat: north } = toPosition([readDegrees('east'), readDegrees('north')]);
  const rotationRad = (readDegrees('rotation') || 0) * RADIANS_PER_DEGREE;
  const center = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const { width, height } = getBoundsSizeM({ west, south, east, north });
  const getCorner = (eastM: number, northM: number) =>
    offsetPosition(center, {
      eastM: eastM * Math.cos(rotationRad) - northM * Math.sin(rotationRad),
      northM: eastM * Math.sin(rotationRad) + northM * Math.cos(rotationRad),
    });
  return [
    getCorner(-width / 2, height / 2),
    getCorner(width / 2, height / 2),
    getCorner(width / 2, -height / 2),
    getCorner(-width / 2, -height / 2),
  ];
}

function readCorners(overlay: Element): ImageCorners {
  const quad = findElement(overlay, 'LatLonQuad');
  if (quad) return readQuad(quad);
  const box = findElement(overlay, 'LatLonBox');
  if (box) return readBox(box);
  throw createDamagedFileError('GroundOverlay has no LatLonBox or LatLonQuad');
}

/** Windows tools write paths with backslashes, escaped spaces and any letter case. */
export function normalizeImagePath(path: string): string {
  return path
    .replaceAll('\\', '/')
    .replaceAll('%20', ' ')
    .replace(/(^|\/)\.\//g, '$1')
    .toLowerCase();
}

/** Returns at least one ground overlay of a KML or KMZ file, or throws an `AppError`. */
export function readGroundOverlays(bytes: Uint8Array): GroundOverlay[] {
  const file = openGeoFile(bytes);
  if (file.format !== 'kml' || !hasKmlElement(file, 'GroundOverlay')) {
    if (hasKmlElement(file, 'NetworkLink')) throw createNetworkLinkError();
    throw new AppError('geoNoOverlay', 'The file has no GroundOverlay.');
  }

  const images = new Map(
    [...file.entries].map(([path, content]) => [normalizeImagePath(path), content]),
  );
  return file.documents.flatMap(({ document, directory }) =>
    Array.from(document.getElementsByTagNameNS('*', 'GroundOverlay'), overlay => {
      const href = findText(findElement(overlay, 'Icon'), 'href');
      return {
        name: findText(overlay, 'name'),
        href,
        imageBytes: images.get(normalizeImagePath(directory + href)) ?? null,
        corners: readCorners(overlay),
      };
    }),
  );
}
