import { fromByteArray } from 'base64-js';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { LatLng } from '@/domain/geometry/types';
import { getBounds, getBoundsCenter, getBoundsSizeM } from '@/domain/maps/mercator';
import { planSheetTiles } from '@/domain/maps/villageSheet';
import { shiftOverlay } from '@/modules/map/overlays/overlayService';
import { getDrawnCorners, listVillageMaps } from '@/modules/map/overlays/villageMaps';
import type { BhuNakshaClient } from '@/modules/portals';
import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';
import {
  BLANK_VILLAGE,
  LARGE_VILLAGE,
  requestReplica,
  SMALL_VILLAGE,
  UNDIGITISED_VILLAGE,
} from '@test/fixtures/bhuNaksha';
import { createTestServices } from '@test/harness/createTestServices';

import { readGroundOverlays } from '../../../../document-worker/geo/readGroundOverlays';
import { downloadVillageMap } from '../services/downloadVillageMap';
import { findGata } from '../services/findGata';
import { sendVillageKmz } from '../services/sendVillageKmz';

/** The published corners of village 14100743120241. */
const SOUTH_WEST = { lat: 28.47836, lng: 77.423103 };
const SOUTH_EAST = { lat: 28.479245, lng: 77.456888 };
const NORTH_EAST = { lat: 28.494692, lng: 77.456371 };
const NORTH_WEST = { lat: 28.493805, lng: 77.422582 };

const replicaClient: BhuNakshaClient = request =>
  requestReplica({ ...request, path: `/bhunakshaserver${request.path}` });
const offlineClient: BhuNakshaClient = () => Promise.reject(new AppError('portalOffline', ''));

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices(createStandInArchivePorts);
});

async function getSavedMap() {
  return (await listVillageMaps(services))[0]!;
}

async function download(village = SMALL_VILLAGE, options = {}) {
  const defaults = {
    request: replicaClient,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  await downloadVillageMap(services, village, { ...defaults, ...options });
  return getSavedMap();
}

function replaceResponse(path: string, body: string): BhuNakshaClient {
  return async request => (request.path === path ? strToU8(body) : replicaClient(request));
}

async function exportKmz() {
  await sendVillageKmz(services, await getSavedMap(), 'Source');
  return services.ports.shareSheet.sentFiles.at(-1)!;
}

function getDistanceM(first: LatLng, second: LatLng) {
  const { width, height } = getBoundsSizeM(getBounds([first, second]));
  return Math.hypot(width, height);
}

describe('planSheetTiles', () => {
  test('draws an ordinary village at 0.5 m a pixel, in tiles of at most 2,048 pixels', () => {
    expect(planSheetTiles({ minX: 0, minY: 0, maxX: 1100, maxY: 800 })).toEqual([
      { box: { minX: 0, minY: 0, maxX: 550, maxY: 800 }, width: 1100, height: 1600 },
      { box: { minX: 550, minY: 0, maxX: 1100, maxY: 800 }, width: 1100, height: 1600 },
    ]);
  });

  test('limits a very large village to 32 megapixels', () => {
    const tiles = planSheetTiles({ minX: 0, minY: 0, maxX: 16_000, maxY: 8000 });
    expect(tiles.reduce((total, tile) => total + tile.width * tile.height, 0)).toBe(32_000_000);
  });
});

describe('downloadVillageMap', () => {
  test('reports progress before each tile', async () => {
    const onProgress = jest.fn();
    await download(SMALL_VILLAGE, { onProgress });
    expect(onProgress.mock.calls).toEqual([
      [{ completedCount: 0, tileCount: 2 }],
      [{ completedCount: 1, tileCount: 2 }],
    ]);
  });

  test('refuses an undigitised village', async () => {
    await expect(download(UNDIGITISED_VILLAGE)).rejects.toMatchObject({
      kind: 'villageNotDigitised',
    });
  });

  test('refuses a wholly blank sheet', async () => {
    await expect(download(BLANK_VILLAGE)).rejects.toMatchObject({ kind: 'villageSheetBlank' });
  });

  test('accepts a sheet whose first tile alone is blank', async () => {
    const request = jest
      .fn(replicaClient)
      .mockImplementationOnce(replicaClient)
      .mockImplementationOnce(({ path, query }) =>
        replicaClient({ path, query: { ...query, LAYERS: 'UNKNOWN' } }),
      );
    expect((await download(SMALL_VILLAGE, { request })).content.images).toHaveLength(2);
  });

  test('refuses an error page in place of a tile', async () => {
    const request = replaceResponse('/WMS/tile', '<html>Maintenance</html>');
    await expect(download(SMALL_VILLAGE, { request })).rejects.toMatchObject({
      kind: 'portalScriptFailed',
    });
  });

  test('refuses an extent whose CRS is not a UTM zone', async () => {
    const extent = JSON.stringify({ xmin: 0, ymin: 0, xmax: 900, ymax: 900, crs: null });
    const request = replaceResponse('/MapInfo/getVVVVExtentGeoref', extent);
    await expect(download(SMALL_VILLAGE, { request })).rejects.toMatchObject({
      kind: 'villageSheetUnplaced',
    });
  });

  test('leaves no map and no file after a cancellation', async () => {
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();
    await expect(
      download(SMALL_VILLAGE, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await listVillageMaps(services)).toEqual([]);
    expect(await services.ports.files.list('tmp')).toEqual([]);
  });

  test('replaces an earlier map of the village and keeps its offset', async () => {
    const { id } = await download();
    await shiftOverlay(services, id, { eastM: 12, northM: -3 });
    await download();
    expect(await listVillageMaps(services)).toMatchObject([{ offsetEastM: 12, offsetNorthM: -3 }]);
  });

  test('keeps the earlier map when a new download fails', async () => {
    const villageMap = await download();
    const request = replaceResponse('/WMS/tile', '');
    await expect(download(SMALL_VILLAGE, { request })).rejects.toThrow();
    expect(await listVillageMaps(services)).toEqual([villageMap]);
  });
});

describe('findGata', () => {
  const FIRST_GATA = {
    number: '1',
    box: { minX: 153_444, minY: 3_156_242, maxX: 153_490, maxY: 3_156_300 },
  };

  test('finds a subdivision typed in Devanagari by its base number', async () => {
    const gata = await findGata(services, replicaClient, await download(), { number: ' १/२ ' });
    expect(gata).toEqual(FIRST_GATA);
  });

  test('finds a gata offline once it has been found online', async () => {
    await findGata(services, replicaClient, await download(), { number: '1' });
    const gata = await findGata(services, offlineClient, await getSavedMap(), { number: '1' });
    expect(gata).toEqual(FIRST_GATA);
  });

  describe('once a base number is stored', () => {
    beforeEach(async () => {
      await findGata(services, replicaClient, await download(), { number: '1' });
    });

    test('still finds a subdivision that the sheet draws separately', async () => {
      // The replica has no subdivisions, so its plot 2 stands in for 1/2.
      const client: BhuNakshaClient = request =>
        replicaClient({ ...request, form: { ...request.form, plotno: '2' } });
      const gata = await findGata(services, client, await getSavedMap(), { number: '1/2' });
      expect(gata.box).not.toEqual(FIRST_GATA.box);
    });

    test('answers a subdivision offline with that base plot', async () => {
      const gata = await findGata(services, offlineClient, await getSavedMap(), { number: '1/2' });
      expect(gata).toEqual(FIRST_GATA);
    });
  });

  test('names a number that the sheet lacks', async () => {
    await expect(
      findGata(services, replicaClient, await download(), { number: '9999' }),
    ).rejects.toMatchObject({ kind: 'gataNotOnSheet', details: { number: '9999' } });
  });

  test('finds the gata drawn under a position of a shifted sheet', async () => {
    await shiftOverlay(services, (await download()).id, { eastM: 80, northM: -70 });
    const villageMap = await getSavedMap();
    const position = getBoundsCenter(getBounds(getDrawnCorners(villageMap, FIRST_GATA.box)));
    expect(await findGata(services, replicaClient, villageMap, { position })).toEqual(FIRST_GATA);
  });

  test('reads an empty response as no gata at the position', async () => {
    await expect(
      findGata(services, replicaClient, await download(), { position: SOUTH_WEST }),
    ).rejects.toMatchObject({ kind: 'noGataAtPosition' });
  });
});

describe('sendVillageKmz', () => {
  async function readExportedTiles() {
    return readGroundOverlays((await exportKmz()).bytes, async () => {});
  }

  test('places the four corners within 1 m of the published ones', async () => {
    await download(LARGE_VILLAGE);
    // Four columns and two rows; each tile's corners run clockwise from its top left.
    const tiles = await readExportedTiles();
    const distancesM = [
      getDistanceM(tiles[0]!.corners[0], NORTH_WEST),
      getDistanceM(tiles[3]!.corners[1], NORTH_EAST),
      getDistanceM(tiles[7]!.corners[2], SOUTH_EAST),
      getDistanceM(tiles[4]!.corners[3], SOUTH_WEST),
    ];
    expect(Math.max(...distancesM)).toBeLessThan(1);
  });

  test('holds each downloaded tile byte for byte', async () => {
    const { content } = await download();
    const tiles = await readExportedTiles();
    const storedTiles = content.images.map(({ path }) => services.ports.files.read(path));
    expect(tiles.map(tile => fromByteArray(tile.imageBytes!))).toEqual(
      (await Promise.all(storedTiles)).map(fromByteArray),
    );
  });

  test('applies the offset', async () => {
    const { id, content } = await download();
    await shiftOverlay(services, id, { eastM: 30, northM: 40 });
    const [tile] = await readExportedTiles();
    expect(getDistanceM(tile!.corners[0], content.images[0]!.corners[0])).toBeCloseTo(50, 1);
  });

  test('keeps markup in a village name as text', async () => {
    await download({ ...SMALL_VILLAGE, name: '<b>नया</b> & गाँव' });
    const kml = strFromU8(unzipSync((await exportKmz()).bytes)['doc.kml']!);
    expect(kml).toContain('<name>&lt;b&gt;नया&lt;/b&gt; &amp; गाँव</name>');
  });
});
