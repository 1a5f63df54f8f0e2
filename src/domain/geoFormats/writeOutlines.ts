import type { Feature } from 'geojson';

import { escapeXml } from '@/domain/escapeXml';

import type { Outline, OutlineExportFormat } from './types';
import { toCoordinates, writeDescription, writeKmlDocument } from './writeKml';

/** KML colours are alpha, blue, green, red: the map's yellow outline and a faint fill. */
const KML_STYLE =
  '<Style id="outline"><LineStyle><color>ff32b6f2</color><width>3</width></LineStyle>' +
  '<PolyStyle><color>3332b6f2</color></PolyStyle></Style>';

export const OUTLINE_MIME_TYPES: Record<OutlineExportFormat, string> = {
  kml: 'application/vnd.google-earth.kml+xml',
  geojson: 'application/geo+json',
};

function isClockwise(points: Outline['points']): boolean {
  const signedArea = points.reduce((total, point, index) => {
    const previous = points.at(index - 1) ?? point;
    return total + (point.lng - previous.lng) * (point.lat + previous.lat);
  }, 0);
  return signedArea > 0;
}

/** Both formats ask for closed, counter-clockwise rings. The first corner stays first. */
function listCoordinates({ kind, points }: Outline): number[][] {
  const ring = [...points, ...points.slice(0, 1)];
  if (isClockwise(points)) ring.reverse();
  return (kind === 'polygon' ? ring : points).map(toCoordinates);
}

function writePlacemark(outline: Outline): string[] {
  const coordinates = `<coordinates>${listCoordinates(outline).join(' ')}</coordinates>`;
  return [
    '<Placemark>',
    `<name>${escapeXml(outline.name)}</name>`,
    ...(outline.description ? [writeDescription(outline.description)] : []),
    '<styleUrl>#outline</styleUrl>',
    outline.kind === 'polygon'
      ? `<Polygon><outerBoundaryIs><LinearRing>${coordinates}</LinearRing></outerBoundaryIs></Polygon>`
      : `<LineString>${coordinates}</LineString>`,
    '</Placemark>',
  ];
}

function writeKml(name: string, outlines: Outline[]): string {
  return writeKmlDocument(name, [KML_STYLE, ...outlines.flatMap(writePlacemark)]);
}

function writeGeoJson(name: string, outlines: Outline[]): string {
  const features = outlines.map((outline): Feature => ({
    type: 'Feature',
    properties: { name: outline.name, description: outline.description },
    geometry:
      outline.kind === 'polygon'
        ? { type: 'Polygon', coordinates: [listCoordinates(outline)] }
        : { type: 'LineString', coordinates: listCoordinates(outline) },
  }));
  return `${JSON.stringify({ type: 'FeatureCollection', name, features })}\n`;
}

export function writeOutlines(
  format: OutlineExportFormat,
  name: string,
  outlines: Outline[],
): string {
  return format === 'kml' ? writeKml(name, outlines) : writeGeoJson(name, outlines);
}
