import type { LocatedGata } from '@/domain/maps/villageSheet';

import { drawSheetTile } from './base/drawSheetTile';
import { REPLICA_PLACES } from './base/places';
import { getSampleExtent, listSamplePlots, SHEET_CRS } from './base/sampleSheets';

type Fields = Record<string, string | undefined>;

const MAX_TILE_SIDE_PX = 2048;
const REQUIRED_WMS_FIELDS = {
  SERVICE: 'WMS',
  REQUEST: 'GetMap',
  VERSION: '1.3.0',
  FORMAT: 'image/png',
  TRANSPARENT: 'true',
  LAYERS: 'VILLAGE_MAP',
  STYLES: 'VILLAGE_MAP_TRANSPARENT',
  CRS: SHEET_CRS,
  state: '',
  overlay_codes: '',
};

function answerPlaces({ codes = '' }: Fields): Response {
  const places = REPLICA_PLACES[codes] ?? [];
  return Response.json(places.map(place => ({ ...place, extraParams: { hasData: true } })));
}

function answerExtent({ gisLevels = '' }: Fields): Response {
  const gisCode = gisLevels.replaceAll(',', '');
  const { minX, minY, maxX, maxY } = getSampleExtent(gisCode);
  return Response.json({ xmin: minX, ymin: minY, xmax: maxX, ymax: maxY, crs: SHEET_CRS, gisCode });
}

function createPlotResponse({ number, box }: LocatedGata): Response {
  const { minX: minx, minY: miny, maxX: maxx, maxY: maxy } = box;
  return Response.json({ id: `plot-${number}`, kide: number, minx, miny, maxx, maxy });
}

function answerPlotByNumber({ giscode = '', plotno }: Fields): Response {
  const plot = listSamplePlots(giscode).find(({ number }) => number === plotno);
  return plot ? createPlotResponse(plot) : Response.json({});
}

function answerPlotAtPoint(fields: Fields): Response {
  const [x, y] = [Number(fields.x), Number(fields.y)];
  const plot = listSamplePlots(fields.giscode ?? '').find(
    ({ box }) => x >= box.minX && x < box.maxX && y >= box.minY && y < box.maxY,
  );
  return plot ? createPlotResponse(plot) : new Response('');
}

/** Like the portal, this answers a bad request with status 200 and a blank picture. */
function answerTile(fields: Fields): Response {
  const [minX = 0, minY = 0, maxX = 0, maxY = 0] = (fields.BBOX ?? '').split(',').map(Number);
  const [width, height] = [Number(fields.WIDTH), Number(fields.HEIGHT)];
  const isValid =
    Math.max(width, height) <= MAX_TILE_SIDE_PX &&
    Object.entries(REQUIRED_WMS_FIELDS).every(([name, value]) => fields[name] === value);
  const plots = isValid ? listSamplePlots(fields.gis_code ?? '') : [];
  const png = drawSheetTile(plots, { box: { minX, minY, maxX, maxY }, width, height });
  return new Response(png, { headers: { 'Content-Type': 'image/png' } });
}

const HANDLERS: Record<string, (fields: Fields) => Response> = {
  'POST /bhunakshaserver/masterdata/levelvalue': answerPlaces,
  'POST /bhunakshaserver/MapInfo/getVVVVExtentGeoref': answerExtent,
  'POST /bhunakshaserver/MapInfo/getPlotByPlotNo': answerPlotByNumber,
  'POST /bhunakshaserver/MapInfo/getPlotAtXY': answerPlotAtPoint,
  'GET /bhunakshaserver/WMS/tile': answerTile,
};

export async function handleRequest(request: Request): Promise<Response | undefined> {
  const { pathname, search } = new URL(request.url);
  const handler = HANDLERS[`${request.method} ${pathname}`];
  if (!handler) return undefined;
  const encodedFields = request.method === 'GET' ? search : await request.text();
  return handler(Object.fromEntries(new URLSearchParams(encodedFields)));
}
