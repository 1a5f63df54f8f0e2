import { strToU8, zipSync } from 'fflate';

import { AppError } from '@/domain/AppError';
import { readOutline } from '@/modules/map/outlines/outlineFiles';
import {
  createGroundOverlay,
  createKml,
  createPlacemark,
  SQUARE,
  SQUARE_RING,
} from '@test/fixtures/geoFiles';
import { createTestPlatform } from '@test/harness/createTestServices';

import { extractGroundOverlays, indexOutlines } from '../operations';

const INPUT = { path: 'input' };

async function createJob(bytes: Uint8Array) {
  const ports = createTestPlatform();
  const { files } = ports;
  await files.write(INPUT.path, bytes);
  const context = {
    locateFile: async path => ({ sizeBytes: await files.getSize(path) }),
    readFile: files.read,
    writeOutput: (path, output) => files.write(path, output).then(() => ({ path })),
    reportProgress: jest.fn(),
  };
  return { ports, context };
}

function createPaddedGeoJson(byteCount: number): Uint8Array {
  return strToU8(JSON.stringify({ type: 'Polygon', coordinates: [SQUARE_RING] }).padEnd(byteCount));
}

it('gives the app the exact points of any listed outline', async () => {
  const triangle = createPlacemark('1', '81,27 81.001,27 81,27.001');
  const { ports, context } = await createJob(strToU8(createKml(triangle + createPlacemark('2'))));
  const index = await indexOutlines(INPUT, context);
  expect(await readOutline(ports, index, index.outlines[1]!)).toEqual({
    name: '2',
    kind: 'polygon',
    points: SQUARE,
  });
});

it('reads a file of exactly 25 MB', async () => {
  const { context } = await createJob(createPaddedGeoJson(25_000_000));
  expect((await indexOutlines(INPUT, context)).outlines).toHaveLength(1);
});

it('refuses a file of one byte more, and names the limit', async () => {
  const { context } = await createJob(createPaddedGeoJson(25_000_001));
  await expect(indexOutlines(INPUT, context)).rejects.toMatchObject({
    kind: 'geoFileTooLarge',
    details: { limitMb: 25 },
  });
});

it('stops in the middle of a large file when the job is cancelled', async () => {
  const { context } = await createJob(strToU8(createKml(createPlacemark('1').repeat(2_000))));
  context.reportProgress.mockImplementation(async fraction => {
    if (fraction > 0) throw new AppError('cancelled', '');
  });
  await expect(indexOutlines(INPUT, context)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(context.reportProgress.mock.lastCall[0]).toBeLessThan(0.5);
});

it('refuses more ground overlays than the map can draw', async () => {
  const kml = strToU8(createKml(createGroundOverlay('1.png').repeat(3)));
  const { context } = await createJob(zipSync({ 'doc.kml': kml }));
  await expect(
    extractGroundOverlays({ ...INPUT, maxOverlayCount: 2 }, context),
  ).rejects.toMatchObject({ kind: 'overlayTooManyImages', details: { limit: 2 } });
});
