import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import type { PlanarPoint } from '@/domain/geometry/types';
import type { LocatedGata, SheetExtent, SheetTile, VillageSheet } from '@/domain/maps/villageSheet';
import type { BhuNakshaClient } from '@/modules/portals';
import type { CodedVillage } from '@/modules/villages';

const UTM_CRS = /^EPSG:326\d\d$/;

const extentSchema = z.object({
  xmin: z.number(),
  ymin: z.number(),
  xmax: z.number(),
  ymax: z.number(),
  crs: z.string().nullish(),
});

const plotSchema = z
  .object({
    kide: z.union([z.string(), z.number()]),
    minx: z.number(),
    miny: z.number(),
    maxx: z.number(),
    maxy: z.number(),
  })
  .transform(({ kide, minx, miny, maxx, maxy }): LocatedGata => ({
    number: String(kide),
    box: { minX: minx, minY: miny, maxX: maxx, maxY: maxy },
  }));

const optionalPlotSchema = plotSchema.or(z.strictObject({}).transform(() => null));

/** An empty body is read as `{}`. */
function parseBody<Value>(schema: z.ZodType<Value>, body: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(body).trim() || '{}'));
  } catch (error) {
    throw new AppError('portalScriptFailed', `BhuNaksha returned an invalid body: ${error}`);
  }
}

export async function fetchSheetExtent(
  request: BhuNakshaClient,
  { districtCode, tehsilCode, villageCode }: CodedVillage,
  signal: AbortSignal,
): Promise<SheetExtent> {
  const form = { gisLevels: [districtCode, tehsilCode, villageCode].join(',') };
  const body = await request({ path: '/MapInfo/getVVVVExtentGeoref', form }, signal);
  const { xmin, ymin, xmax, ymax, crs } = parseBody(extentSchema, body);
  if (xmax <= xmin || ymax <= ymin) {
    throw new AppError('villageNotDigitised', `Village ${villageCode} has an empty extent.`);
  }
  if (!crs || !UTM_CRS.test(crs)) {
    throw new AppError('villageSheetUnplaced', `Village ${villageCode} has the CRS "${crs}".`);
  }
  return { crs, box: { minX: xmin, minY: ymin, maxX: xmax, maxY: ymax } };
}

export function fetchSheetTile(
  request: BhuNakshaClient,
  { gisCode, crs }: VillageSheet,
  { box, width, height }: SheetTile,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const query = {
    SERVICE: 'WMS',
    REQUEST: 'GetMap',
    VERSION: '1.3.0',
    FORMAT: 'image/png',
    TRANSPARENT: 'true',
    LAYERS: 'VILLAGE_MAP',
    STYLES: 'VILLAGE_MAP_TRANSPARENT',
    CRS: crs,
    BBOX: [box.minX, box.minY, box.maxX, box.maxY].join(','),
    WIDTH: String(width),
    HEIGHT: String(height),
    gis_code: gisCode,
    state: '',
    overlay_codes: '',
  };
  return request({ path: '/WMS/tile', query }, signal);
}

export async function fetchGataByNumber(
  request: BhuNakshaClient,
  gisCode: string,
  gataNumber: string,
): Promise<LocatedGata | null> {
  const form = { giscode: gisCode, plotno: gataNumber };
  return parseBody(optionalPlotSchema, await request({ path: '/MapInfo/getPlotByPlotNo', form }));
}

export async function fetchGataAtPoint(
  request: BhuNakshaClient,
  gisCode: string,
  { x, y }: PlanarPoint,
): Promise<LocatedGata | null> {
  const form = { giscode: gisCode, x: x.toFixed(2), y: y.toFixed(2) };
  return parseBody(optionalPlotSchema, await request({ path: '/MapInfo/getPlotAtXY', form }));
}
