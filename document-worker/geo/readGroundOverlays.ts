import { AppError } from '@/domain/AppError';
import { normalizeImagePath } from '@/domain/geoFormats/normalizeImagePath';
import { getBoundsSizeM, offsetPosition, RADIANS_PER_DEGREE } from '@/domain/maps/mercator';
import type { ImageCorners } from '@/domain/maps/types';
import type { GroundOverlayOutput } from '@contracts/documentWorker/geoOperations';

import { parseDegrees, parseKmlCoordinates, parsePosition } from './coordinates';
import { createDamagedFileError, createNetworkLinkError } from './errors';
import { openGeoFile, streamKmlFile } from './openGeoFile';
import { findText, listChildren, type ProgressReporter, type XmlElement } from './streamXml';

export interface GroundOverlay extends Omit<GroundOverlayOutput, 'imagePath'> {
  imageBytes: Uint8Array | null;
}

/** A quad lists its corners counter-clockwise from the image's bottom left. */
function readQuad(quad: XmlElement): ImageCorners {
  const [bottomLeft, bottomRight, topRight, topLeft] = parseKmlCoordinates(
    findText(quad, 'coordinates'),
  );
  if (!bottomLeft || !bottomRight || !topRight || !topLeft) {
    throw createDamagedFileError('LatLonQuad has fewer than 4 corners');
  }
  return [topLeft, topRight, bottomRight, bottomLeft];
}

/** The rotation is applied in metres: in degrees of latitude and longitude it would skew the box. */
function readBox(box: XmlElement): ImageCorners {
  const { lng: west, lat: south } = parsePosition(findText(box, 'west'), findText(box, 'south'));
  const { lng: east, lat: north } = parsePosition(findText(box, 'east'), findText(box, 'north'));
  const rotationRad = (parseDegrees(findText(box, 'rotation')) || 0) * RADIANS_PER_DEGREE;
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

function readCorners(overlay: XmlElement): ImageCorners {
  const [quad] = listChildren(overlay, 'LatLonQuad');
  if (quad) return readQuad(quad);
  const [box] = listChildren(overlay, 'LatLonBox');
  if (box) return readBox(box);
  throw createDamagedFileError('GroundOverlay has no LatLonBox or LatLonQuad');
}

function createNoOverlayError(): AppError {
  return new AppError('geoNoOverlay', 'The file has no GroundOverlay.');
}

/** Returns at least one ground overlay of a KML or KMZ file, or throws an `AppError`. */
export async function readGroundOverlays(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<GroundOverlay[]> {
  const file = await openGeoFile(bytes);
  if (file.format !== 'kml') throw createNoOverlayError();
  const images = new Map(
    [...file.entries].map(([path, content]) => [normalizeImagePath(path), content]),
  );
  const overlays: GroundOverlay[] = [];
  const networkLinks: XmlElement[] = [];

  function addOverlay(element: XmlElement, directory: string): void {
    const href = findText(element, 'Icon', 'href');
    overlays.push({
      name: findText(element, 'name'),
      href,
      imageBytes: images.get(normalizeImagePath(directory + href)) ?? null,
      corners: readCorners(element),
    });
  }

  await streamKmlFile(
    file,
    directory => ({
      GroundOverlay: element => addOverlay(element, directory),
      NetworkLink: element => networkLinks.push(element),
      // Discarded, because a village's placemarks would fill the memory.
      Placemark: () => undefined,
    }),
    reportProgress,
  );
  if (overlays.length > 0) return overlays;
  throw networkLinks.length > 0 ? createNetworkLinkError() : createNoOverlayError();
}
