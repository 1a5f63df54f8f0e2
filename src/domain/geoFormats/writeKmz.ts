import { strToU8, zipSync } from 'fflate';

import type { ImageCorners } from '@/domain/maps/types';

import { toCoordinates, writeDescription, writeKmlDocument } from './writeKml';

export const KMZ_MIME_TYPE = 'application/vnd.google-earth.kmz';

interface KmzContent {
  name: string;
  description: string;
  images: { pngBytes: Uint8Array; corners: ImageCorners }[];
}

function getEntryName(imageIndex: number): string {
  return `files/${imageIndex + 1}.png`;
}

/** A quad lists its corners counter-clockwise from the image's bottom left. */
function writeGroundOverlay(corners: ImageCorners, imageIndex: number): string[] {
  const coordinates = [...corners].reverse().map(toCoordinates).join(' ');
  return [
    '<GroundOverlay>',
    `<name>${imageIndex + 1}</name>`,
    `<Icon><href>${getEntryName(imageIndex)}</href></Icon>`,
    `<gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad>`,
    '</GroundOverlay>',
  ];
}

/** One ground overlay for each image. The entries are stored, since PNG is already compressed. */
export function writeKmz({ name, description, images }: KmzContent): Uint8Array {
  const kml = writeKmlDocument(name, [
    writeDescription(description),
    ...images.flatMap(({ corners }, index) => writeGroundOverlay(corners, index)),
  ]);
  const imageEntries = images.map(({ pngBytes }, index) => [getEntryName(index), pngBytes]);
  return zipSync({ 'doc.kml': strToU8(kml), ...Object.fromEntries(imageEntries) }, { level: 0 });
}
