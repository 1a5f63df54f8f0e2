import type { PlacedImage } from '@/domain/maps/types';

import { toCoordinates, writeDescription, writeKmlDocument } from './writeKml';

/** A quad lists its corners counter-clockwise from the image's bottom left. */
function writeGroundOverlay({ path, corners }: PlacedImage, imageIndex: number): string[] {
  const coordinates = [...corners].reverse().map(toCoordinates).join(' ');
  return [
    '<GroundOverlay>',
    `<name>${imageIndex + 1}</name>`,
    `<Icon><href>${path}</href></Icon>`,
    `<gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad>`,
    '</GroundOverlay>',
  ];
}

/** The document of a KMZ, with one ground overlay for each image. Paths are entry names. */
export function writeOverlayKml(name: string, description: string, images: PlacedImage[]): string {
  return writeKmlDocument(name, [
    writeDescription(description),
    ...images.flatMap(writeGroundOverlay),
  ]);
}
