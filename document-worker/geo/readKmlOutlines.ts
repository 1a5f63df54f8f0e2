import { AppError } from '@/domain/AppError';
import type { LatLng } from '@/domain/geometry/types';

import { parseKmlCoordinates, parsePosition } from './coordinates';
import { createNetworkLinkError } from './errors';
import { type KmlFile, streamKmlFile } from './openGeoFile';
import {
  convertPath,
  convertPolygon,
  findOutlineName,
  type OutlineCandidate,
} from './outlineCandidates';
import { findText, listChildren, type ProgressReporter, type XmlElement } from './streamXml';

function readCoordinates(element: XmlElement): LatLng[] {
  return parseKmlCoordinates(findText(element, 'coordinates'));
}

function readRings(polygon: XmlElement): LatLng[][] {
  const [outerRing = [], ...otherRings] = listChildren(
    polygon,
    'outerBoundaryIs',
    'LinearRing',
  ).map(readCoordinates);
  const holes = listChildren(polygon, 'innerBoundaryIs', 'LinearRing').map(readCoordinates);
  return [outerRing, ...otherRings, ...holes];
}

function readTrack(track: XmlElement): LatLng[] {
  return listChildren(track, 'coord').map(({ text }) => {
    const [lngText, latText] = text.trim().split(/\s+/);
    return parsePosition(lngText, latText);
  });
}

function listGeometryOutlines(element: XmlElement, name: string): OutlineCandidate[] {
  switch (element.localName) {
    case 'Placemark':
    case 'MultiGeometry':
    case 'MultiTrack':
      return element.children.flatMap(child => listGeometryOutlines(child, name));
    case 'Polygon':
      return convertPolygon(name, readRings(element));
    case 'LineString':
    case 'LinearRing':
      return convertPath(name, 'line', readCoordinates(element));
    case 'Track':
      return convertPath(name, 'line', readTrack(element));
    default:
      return [];
  }
}

function findPlacemarkName(placemark: XmlElement): string {
  const name = findText(placemark, 'name');
  if (name) return name;
  const fields = [
    ...listChildren(placemark, 'ExtendedData', 'Data'),
    ...listChildren(placemark, 'ExtendedData', 'SchemaData', 'SimpleData'),
  ];
  return findOutlineName(
    fields.map(field => [field.attributes.name ?? '', findText(field, 'value') || field.text]),
  );
}

/** Throws if the file has no outline but has content that the user may have taken for one. */
export async function readKmlOutlines(
  file: KmlFile,
  reportProgress: ProgressReporter,
): Promise<OutlineCandidate[]> {
  const outlineGroups: OutlineCandidate[][] = [];
  const otherNames = new Set<string>();
  const recordName = ({ localName }: XmlElement) => otherNames.add(localName);
  const addPlacemark = (placemark: XmlElement) =>
    outlineGroups.push(listGeometryOutlines(placemark, findPlacemarkName(placemark)));
  await streamKmlFile(
    file,
    () => ({ Placemark: addPlacemark, NetworkLink: recordName, GroundOverlay: recordName }),
    reportProgress,
  );

  const outlines = outlineGroups.flat();
  if (outlines.length > 0) return outlines;
  if (otherNames.has('NetworkLink')) throw createNetworkLinkError();
  if (otherNames.has('GroundOverlay')) {
    throw new AppError('geoOnlyOverlay', 'The file has a GroundOverlay and no polygon or line.');
  }
  return [];
}
