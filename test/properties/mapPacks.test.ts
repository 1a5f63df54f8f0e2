import fc from 'fast-check';

import { AppError } from '@/domain/AppError';
import { prepareTilePack } from '@/modules/map/tiles/tilePackFiles';

import { createFakeTileSource, createTileBytes } from '../fakes/map/createFakeTileSource';
import { createPmtiles } from '../fixtures/geoFiles';
import { createTestPlatform } from '../harness/createTestServices';
import { FEWER_RUNS } from './arbitraries';

describe('a damaged map pack is refused with a reason, or has a drawable extent', () => {
  function createPorts() {
    const platform = createTestPlatform();
    return { ...platform, tileSource: createFakeTileSource(platform.files) };
  }

  async function isRefusedOrDrawable(ports) {
    return prepareTilePack(ports, 'tmp/pack').then(
      ({ minZoom, maxZoom, bounds: { west, south, east, north } }) =>
        [
          [0, minZoom, maxZoom, 30],
          [-180, west, east, 180],
          [-90, south, north, 90],
        ].every(values => values.slice(1).every((number, index) => values[index] <= number)),
      error => error instanceof AppError,
    );
  }

  it('as MBTiles with any tile address', async () => {
    const ports = createPorts();
    const cell = fc.oneof(
      fc.integer({ min: -2, max: 40 }),
      fc.integer(),
      fc.constantFrom(null, 'x', 1.5),
    );
    await fc.assert(
      fc.asyncProperty(cell, cell, cell, async (...address) => {
        await ports.files.remove('tmp');
        const database = await ports.tileSource.openDatabase('tmp/pack');
        await database.execute('CREATE TABLE metadata (name, value)');
        await database.execute('CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)');
        await database.execute('INSERT INTO tiles VALUES (?, ?, ?, ?)', [
          ...address,
          createTileBytes('a'),
        ]);
        await database.close();
        expect(await isRefusedOrDrawable(ports)).toBe(true);
      }),
      FEWER_RUNS,
    );
  });

  it('as PMTiles with any byte of its header changed', async () => {
    const ports = createPorts();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 8, max: 126 }), fc.nat(255), async (offset, byte) => {
        const bytes = createPmtiles({ zoom: 12, column: 2969, row: 1730 }, createTileBytes('a'));
        bytes[offset] = byte;
        await ports.files.write('tmp/pack', bytes);
        expect(await isRefusedOrDrawable(ports)).toBe(true);
      }),
    );
  });
});
