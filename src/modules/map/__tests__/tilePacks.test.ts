import { gzipSync } from 'fflate';

import { getBounds } from '@/domain/maps/mercator';
import { createFakeTileSource, createTileBytes } from '@test/fakes/map/createFakeTileSource';
import { createPmtiles, SQUARE } from '@test/fixtures/geoFiles';
import { createTestPlatform } from '@test/harness/createTestServices';

import { downloadTiles, planDownload } from '../tiles/downloadTiles';
import { openTilePack, prepareTilePack } from '../tiles/tilePackFiles';

const PATH = 'tmp/pack';
const LUCKNOW_TILE = { zoom: 12, column: 2969, row: 1730 };
const TILE_BYTES = createTileBytes('Lucknow');

function createPorts() {
  const platform = createTestPlatform();
  return { ...platform, tileSource: createFakeTileSource(platform.files) };
}

type Ports = ReturnType<typeof createPorts>;

/** Holds `LUCKNOW_TILE`, whose row counted from the south is 2365, and claims levels 0 to 22. */
async function writeMbtiles(ports: Ports, tileBytes: Uint8Array | null = TILE_BYTES) {
  const database = await ports.tileSource.openDatabase(PATH);
  await database.execute('CREATE TABLE metadata (name, value)');
  await database.execute('CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)');
  await database.execute("INSERT INTO metadata VALUES ('name', 'Khiriya'), ('maxzoom', '22')");
  if (tileBytes)
    await database.execute('INSERT INTO tiles VALUES (12, 2969, 2365, ?)', [tileBytes]);
  await database.close();
}

async function readTile(ports: Ports, format: 'mbtiles' | 'pmtiles', tile = LUCKNOW_TILE) {
  const reader = await openTilePack(ports, { path: PATH, format });
  const bytes = await reader.readTile(tile);
  await reader.close();
  return bytes;
}

async function truncatePack({ files }: Ports, byteCount: number) {
  await files.write(PATH, (await files.read(PATH)).slice(0, -byteCount));
}

describe('MBTiles', () => {
  it('takes its levels and extent from the tiles', async () => {
    const ports = createPorts();
    await writeMbtiles(ports);

    expect(await prepareTilePack(ports, PATH)).toMatchObject({
      name: 'Khiriya',
      minZoom: 12,
      maxZoom: 12,
      bounds: { west: 80.947265625, east: 81.03515625 },
    });
  });

  it('corrects an overstated last level, so that the map enlarges it instead of going blank', async () => {
    const ports = createPorts();
    await writeMbtiles(ports);
    await prepareTilePack(ports, PATH);

    const database = await ports.tileSource.openDatabase(PATH);
    const rows = await database.execute("SELECT value FROM metadata WHERE name = 'maxzoom'");
    await database.close();
    expect(rows).toEqual([['12']]);
  });

  it('reads a tile by its XYZ row', async () => {
    const ports = createPorts();
    await writeMbtiles(ports);

    expect(await readTile(ports, 'mbtiles')).toEqual(TILE_BYTES);
  });

  it.each([
    ['tilePackNotRaster', gzipSync(Uint8Array.of(0x1a, 0))],
    ['tilePackEmpty', null],
  ])('fails with %s', async (kind, tileBytes) => {
    const ports = createPorts();
    await writeMbtiles(ports, tileBytes);

    await expect(prepareTilePack(ports, PATH)).rejects.toMatchObject({ kind });
  });

  it('refuses a truncated file', async () => {
    const ports = createPorts();
    await writeMbtiles(ports);
    await truncatePack(ports, 4096);

    await expect(prepareTilePack(ports, PATH)).rejects.toMatchObject({ kind: 'tilePackDamaged' });
  });
});

describe('PMTiles', () => {
  async function createPortsWithPack(options = {}) {
    const ports = createPorts();
    await ports.files.write(PATH, createPmtiles(LUCKNOW_TILE, TILE_BYTES, options));
    return ports;
  }

  it('is described by its header and metadata', async () => {
    const ports = await createPortsWithPack({ metadata: { name: 'खिरिया' } });

    expect(await prepareTilePack(ports, PATH)).toEqual({
      format: 'pmtiles',
      name: 'खिरिया',
      attribution: '',
      minZoom: 12,
      maxZoom: 12,
      bounds: { west: 80, south: 26, east: 82, north: 28 },
    });
  });

  it('reads a tile', async () => {
    expect(await readTile(await createPortsWithPack(), 'pmtiles')).toEqual(TILE_BYTES);
  });

  it('refuses vector tiles', async () => {
    const ports = await createPortsWithPack({ tileType: 1 });

    await expect(prepareTilePack(ports, PATH)).rejects.toMatchObject({ kind: 'tilePackNotRaster' });
  });

  it('refuses a truncated file', async () => {
    const ports = await createPortsWithPack();
    await truncatePack(ports, 1);

    await expect(prepareTilePack(ports, PATH)).rejects.toMatchObject({ kind: 'tilePackDamaged' });
  });

  it('refuses a pack whose first level is above its last', async () => {
    const ports = await createPortsWithPack();
    const minZoomOffset = 100;
    const bytes = await ports.files.read(PATH);
    bytes[minZoomOffset] = LUCKNOW_TILE.zoom + 1;
    await ports.files.write(PATH, bytes);

    await expect(prepareTilePack(ports, PATH)).rejects.toMatchObject({ kind: 'tilePackDamaged' });
  });
});

describe('download', () => {
  // One position has one tile at each of the eight levels from 12 to 19.
  const server = { urlTemplate: '{z}/{x}/{y}', attribution: '', maxZoom: 22 };
  const plan = planDownload(server, getBounds(SQUARE.slice(0, 1)));

  function download(ports: Ports, onProgress = (_count: number) => {}) {
    return downloadTiles(ports, plan, PATH, { signal: new AbortController().signal, onProgress });
  }

  afterEach(() => jest.useRealTimers());

  it('estimates 20 KB a tile', () => {
    expect(plan).toMatchObject({ tileCount: 8, estimatedBytes: 160_000 });
  });

  it("stops at the server's last level", () => {
    expect(planDownload({ ...server, maxZoom: 14 }, plan.bounds).tileCount).toBe(3);
  });

  it('stores each tile where the map will look for it', async () => {
    const ports = createPorts();
    await download(ports);

    expect(await readTile(ports, 'mbtiles')).toEqual(createTileBytes('12/2969/1730'));
  });

  it('reports progress up to the tile count', async () => {
    const onProgress = jest.fn();
    await download(createPorts(), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('ends at the last level that the server has', async () => {
    const ports = createPorts();
    ports.tileSource.respond = async url => ({
      status: /^1[89]/.test(url) ? 404 : 200,
      bytes: TILE_BYTES,
    });
    await download(ports);

    expect((await prepareTilePack(ports, PATH)).maxZoom).toBe(17);
  });

  it('fetches only the missing tiles after a failure', async () => {
    const ports = createPorts();
    const { tileSource } = ports;
    const { respond } = tileSource;
    tileSource.respond = (url, signal) =>
      url.startsWith('19') ? Promise.reject(new Error('reset')) : respond(url, signal);
    await download(ports).catch(() => {});
    Object.assign(tileSource, { respond, requestedUrls: [] });
    await download(ports);

    expect(tileSource.requestedUrls.map(url => url.split('/')[0])).toEqual(['19']);
  });

  it.each([
    ['tileServerRefused', 403, TILE_BYTES],
    ['tileServerNoImagery', 404, TILE_BYTES],
    ['tileServerNotImage', 200, Buffer.from('<html>Sign in to Wi-Fi</html>')],
  ])('fails with %s on status %i', async (kind, status, bytes) => {
    const ports = createPorts();
    ports.tileSource.respond = async () => ({ status, bytes });

    await expect(download(ports)).rejects.toMatchObject({ kind });
  });

  it('times out on a server that never answers', async () => {
    jest.useFakeTimers();
    const ports = createPorts();
    ports.tileSource.respond = (_url, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const result = download(ports).catch(error => error.kind);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe('tileServerUnreachable');
  });

  it('requests nothing when the estimate exceeds the free space', async () => {
    const ports = createPorts();
    ports.disk.isFull = true;

    await expect(download(ports)).rejects.toMatchObject({ kind: 'storageFull' });
    expect(ports.tileSource.requestedUrls).toEqual([]);
  });
});
