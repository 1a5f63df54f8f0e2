import { strToU8, zipSync } from 'fflate';

import { createGroundOverlay, createKml, createPlacemark, SQUARE } from '@test/fixtures/geoFiles';

import { readGroundOverlays } from '../readGroundOverlays';

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;

const readFirstOverlay = async (bytes: Uint8Array) =>
  (await readGroundOverlays(bytes, async () => {}))[0];
const readOverlay = (body: string) => readFirstOverlay(strToU8(createKml(body)));

async function expectCorners(body: string, expected: typeof SQUARE) {
  expect((await readOverlay(body))?.corners).toEqual(
    expected.map(({ lat, lng }) => ({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) })),
  );
}

it('reads a box clockwise from the top left', async () => {
  await expectCorners(createGroundOverlay('map.png'), [
    NORTH_WEST!,
    NORTH_EAST!,
    SOUTH_EAST!,
    SOUTH_WEST!,
  ]);
});

it('rotates a box counter-clockwise on the ground', async () => {
  const expected = [SOUTH_WEST!, NORTH_WEST!, NORTH_EAST!, SOUTH_EAST!];
  await expectCorners(createGroundOverlay('map.png', 90), expected);
});

it('reads a quad, which starts at the bottom left', async () => {
  const coordinates = SQUARE.map(({ lat, lng }) => `${lng},${lat}`).join(' ');
  const quad = `<gx:LatLonQuad><coordinates>${coordinates}</coordinates></gx:LatLonQuad>`;
  await expectCorners(`<GroundOverlay>${quad}</GroundOverlay>`, [...SQUARE].reverse());
});

it('finds the image in a KMZ despite Windows path spelling', async () => {
  const image = Uint8Array.of(1, 2, 3);
  const kmz = zipSync({
    'doc.kml': strToU8(createKml(createGroundOverlay('Files\\Village%20Map.PNG'))),
    'files/village map.png': image,
  });
  expect((await readFirstOverlay(kmz))?.imageBytes).toEqual(image);
});

it('gives no image for one outside the file', async () => {
  expect((await readOverlay(createGroundOverlay('map.png')))?.imageBytes).toBeNull();
});

it('reports a file with no overlay', async () => {
  await expect(readOverlay(createPlacemark('214'))).rejects.toMatchObject({ kind: 'geoNoOverlay' });
});
