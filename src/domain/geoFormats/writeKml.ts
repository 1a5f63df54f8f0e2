import { escapeXml } from '@/domain/escapeXml';
import type { LatLng } from '@/domain/geometry/types';

/** Eight decimals of a degree are about a millimetre. */
const COORDINATE_DECIMALS = 8;

export function toCoordinates({ lat, lng }: LatLng): number[] {
  return [lng, lat].map(degrees => Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

/** Viewers render a description as HTML, so its text is escaped for both layers. */
export function writeDescription(text: string): string {
  return `<description>${escapeXml(escapeXml(text))}</description>`;
}

export function writeKmlDocument(name: string, lines: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">',
    '<Document>',
    `<name>${escapeXml(name)}</name>`,
    ...lines,
    '</Document>',
    '</kml>',
    '',
  ].join('\n');
}
