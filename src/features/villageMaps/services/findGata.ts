import { AppError } from '@/domain/AppError';
import { normalizeGataNumber } from '@/domain/gata';
import type { LatLng } from '@/domain/geometry/types';
import { offsetPosition } from '@/domain/maps/mercator';
import { type LocatedGata, toGridPoint } from '@/domain/maps/villageSheet';
import { updateOverlay } from '@/modules/map/overlays/overlayService';
import type { VillageMap } from '@/modules/map/overlays/villageMaps';
import type { BhuNakshaClient } from '@/modules/portals';
import type { Services } from '@/modules/services';

import { fetchGataAtPoint, fetchGataByNumber } from './bhuNakshaRequests';

export type GataQuery = { number: string } | { position: LatLng };

/** A sheet often draws the subdivisions of a gata (`12/2`, `12क`) as one plot, `12`. */
async function findByNumber(
  request: BhuNakshaClient,
  { villageSheet }: VillageMap,
  text: string,
): Promise<LocatedGata> {
  const number = normalizeGataNumber(text);
  const baseNumber = /^\d+/.exec(number)?.[0];
  if (!baseNumber) throw new AppError('gataNumberInvalid', `"${text}" has no leading digit.`);
  const findStored = (candidate: string) =>
    villageSheet.gatas.find(gata => gata.number === candidate);

  try {
    for (const candidate of new Set([number, baseNumber])) {
      const gata =
        findStored(candidate) ??
        (await fetchGataByNumber(request, villageSheet.gisCode, candidate));
      if (gata) return gata;
    }
  } catch (error) {
    // Without the portal, the stored base plot is the nearest answer.
    const baseGata = findStored(baseNumber);
    if (baseGata) return baseGata;
    throw error;
  }
  throw new AppError('gataNotOnSheet', `The sheet has no plot "${number}".`, { number });
}

async function findAtPosition(
  request: BhuNakshaClient,
  { villageSheet, offsetEastM, offsetNorthM }: VillageMap,
  position: LatLng,
): Promise<LocatedGata> {
  const sheetPosition = offsetPosition(position, { eastM: -offsetEastM, northM: -offsetNorthM });
  const point = toGridPoint(villageSheet.crs, sheetPosition);
  const gata = await fetchGataAtPoint(request, villageSheet.gisCode, point);
  if (!gata) throw new AppError('noGataAtPosition', `No plot contains ${point.x}, ${point.y}.`);
  return gata;
}

/** Stores the result with the map, so that the same number is found offline later. */
export async function findGata(
  services: Services,
  request: BhuNakshaClient,
  villageMap: VillageMap,
  query: GataQuery,
): Promise<LocatedGata> {
  const gata =
    'number' in query
      ? await findByNumber(request, villageMap, query.number)
      : await findAtPosition(request, villageMap, query.position);
  const { villageSheet } = villageMap;
  if (!villageSheet.gatas.some(({ number }) => number === gata.number)) {
    const gatas = [gata, ...villageSheet.gatas];
    await updateOverlay(services, villageMap.id, { villageSheet: { ...villageSheet, gatas } });
  }
  return gata;
}
