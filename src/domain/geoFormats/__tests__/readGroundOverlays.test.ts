import { strToU8, zipSync } from 'fflate';

import { createGroundOverlay, createKml, createPlacemark, SQUARE } from '@test/fixtures/geoFiles';

import { readGroundOverlays } from '../readGroundOverlays';

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

const readOverlay = (body: string) => readGroundOverlays(strToU8(createKml(body)))[0];

function expectCorners(body: string, expected: typeof SQUARE) {
  expect(readOverlay(body)?.corners).toEqual(
    expected.map(({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) })),
  );
}

it('reads a box clockwise from the top left', () => {
  expectCorners(createGroundOverlay('map.png'), [
    NORTH_WEST!,
    NORTH_EAST!,
    SOUTH_EAST!,
    SOUTH_WEST!,
  ]);
});

it('rotates a box counter-clockwise on the ground', () => {
  const expected = [SOUTH_WEST!, NORTH_WEST!, NORTH_EAST!, SOUTH_EAST!];
  expectCorners(createGroundOverlay('map.png', 90), expected);
});

it('reads a quad, which starts at the bottom left', () => {
  const coordinates = SQUARE.map(({ lat, lng }) => `${lng},${lat}`).join(' ');
  const quad = `<gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad>`;
  expectCorners(`<GroundOverlay>${quad}</GroundOverlay>`, [...SQUARE].reverse());
});

it('finds the image in a KMZ despite Windows path spelling', () => {
  const image = Uint8Array.of(1, 2, 3);
  const kmz = zipSync({
    'doc.kml': strToU8(createKml(createGroundOverlay('Files\\Village%20Map.PNG'))),
    'files/village map.png': image,
  });
  expect(readGroundOverlays(kmz)[0]?.imageBytes).toEqual(image);
});

it('gives no image for one outside the file', () => {
  expect(readOverlay(createGroundOverlay('map.png'))?.imageBytes).toBeNull();
});

it('reports a file with no overlay', () => {
  expect(() => readOverlay(createPlacemark('214'))).toThrow(
    expect.objectContaining({ kind: 'geoNoOverlay' }),
  );
});
