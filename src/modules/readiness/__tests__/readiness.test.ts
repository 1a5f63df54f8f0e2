import { eq } from 'drizzle-orm';

import { items } from '@/database/schema/items';
import { tilePacks } from '@/database/schema/maps';
import { portalPdfs } from '@/database/schema/portals';
import type { WorkFile } from '@/database/schema/workFiles';
import type { GeoBounds } from '@/domain/maps/types';
import { createItem } from '@/modules/items/itemService';
import { createOverlay } from '@/modules/map/overlays/overlayService';
import { createRecordFields, type Services } from '@/modules/services';
import { rememberCodedVillage } from '@/modules/villages/codedVillages';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import { BLANK_VILLAGE, LARGE_VILLAGE } from '@test/fixtures/bhuNaksha';
import { createTestServices } from '@test/harness/createTestServices';

import { readReadiness } from '../readiness';

const WHOLE_VILLAGE = { west: 77.42, south: 28.47, east: 77.46, north: 28.5 };
const WESTERN_HALF = { ...WHOLE_VILLAGE, east: 77.44 };
const ELSEWHERE = { west: 80.9, south: 26.8, east: 81, north: 26.9 };

let services: Services;
let workFile: WorkFile;

beforeEach(async () => {
  services = await createTestServices();
  workFile = await createWorkFile(services, { title: 'वरासत', village: 'रामपुर' });
});

async function addPortalPdf(lookupKind: string, workFileId: string | null = workFile.id) {
  const item = await createItem(services, { kind: 'portalPdf', title: lookupKind, workFileId });
  await services.database.insert(portalPdfs).values({
    ...createRecordFields(services),
    itemId: item.id,
    sourcePortal: 'bhulekh',
    sourceUrl: '',
    query: '',
    lookupKind,
    fetchedAt: item.createdAt,
    isOriginal: false,
  });
  return item;
}

function addVillageMap(villageName = 'रामपुर') {
  const villageSheet = {
    villageName,
    villageCode: '120241',
    gisCode: '14100743120241',
    crs: 'EPSG:32644',
    box: { minX: 149_750, minY: 3_155_412, maxX: 153_064, maxY: 3_157_126 },
    gatas: [],
  };
  return createOverlay(services, villageName, { kind: 'images', images: [] }, { villageSheet });
}

async function addTilePack(bounds: GeoBounds, maxZoom: number) {
  await services.database.insert(tilePacks).values({
    id: 'pack',
    createdAt: new Date(0),
    name: 'Pack',
    attribution: '',
    path: 'tiles/pack.mbtiles',
    format: 'mbtiles',
    sizeBytes: 1,
    minZoom: 12,
    maxZoom,
    bounds,
  });
}

test('finds the Khatauni of the work file', async () => {
  const item = await addPortalPdf('khatauni');
  expect((await readReadiness(services, workFile)).khatauni?.itemId).toBe(item.id);
});

test('ignores other lookups and the Khatauni of another work file', async () => {
  await addPortalPdf('case');
  await addPortalPdf('khatauni', null);
  expect((await readReadiness(services, workFile)).khatauni).toBeUndefined();
});

test('ignores a Khatauni in the trash', async () => {
  const { id } = await addPortalPdf('khatauni');
  await services.database.update(items).set({ deletedAt: new Date() }).where(eq(items.id, id));
  expect((await readReadiness(services, workFile)).khatauni).toBeUndefined();
});

test('ignores the map of another village', async () => {
  await addVillageMap('सलेमपुर');
  expect((await readReadiness(services, workFile)).villageMap).toBeUndefined();
});

test('takes no map when two villages share the name', async () => {
  await addVillageMap();
  await rememberCodedVillage(services, LARGE_VILLAGE);
  await rememberCodedVillage(services, BLANK_VILLAGE);
  expect(await readReadiness(services, workFile)).toMatchObject({
    isVillageAmbiguous: true,
    villageMap: undefined,
  });
});

test.each([
  ['the whole village', WHOLE_VILLAGE, 19, 'saved'],
  ['half of the village', WESTERN_HALF, 19, 'partial'],
  ['another area', ELSEWHERE, 19, 'missing'],
  ['the village too coarsely', WHOLE_VILLAGE, 14, 'missing'],
])('rates a pack that covers %s', async (_description, bounds, maxZoom, expectedStatus) => {
  await addVillageMap();
  await addTilePack(bounds, maxZoom);
  expect((await readReadiness(services, workFile)).imagery?.status).toBe(expectedStatus);
});
