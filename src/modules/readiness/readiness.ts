import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, isNull } from 'drizzle-orm';

import { items } from '@/database/schema/items';
import { mapOverlays, type TilePack, tilePacks } from '@/database/schema/maps';
import { portalPdfs } from '@/database/schema/portals';
import { villages } from '@/database/schema/user';
import type { WorkFile } from '@/database/schema/workFiles';
import { getBounds, getBoundsSizeM, intersectBounds } from '@/domain/maps/mercator';
import type { GeoBounds } from '@/domain/maps/types';
import {
  getDrawnCorners,
  listVillageMaps,
  type VillageMap,
} from '@/modules/map/overlays/villageMaps';
import { MIN_FIELD_DETAIL_ZOOM } from '@/modules/map/style/rasterSources';
import { type Services, useDatabaseQuery } from '@/modules/services';
import { listCodedVillages } from '@/modules/villages/codedVillages';

/** A sheet's corners lie outside the village, so imagery may fall this far short of its edges. */
const MIN_COVERED_FRACTION = 0.95;

export interface ImageryCoverage {
  status: 'saved' | 'partial' | 'missing';
  villageBounds: GeoBounds;
}

/** What a work file has on the phone for a visit with no network. */
export interface Readiness {
  khatauni: { itemId: string; fetchedAt: Date } | undefined;
  villageMap: VillageMap | undefined;
  /** Several villages have the work file's village name, so no map can be taken as its own. */
  isVillageAmbiguous: boolean;
  /** Undefined without `villageMap`, which gives the area to cover. */
  imagery: ImageryCoverage | undefined;
}

function findLatestKhatauni({ database }: Services, workFileId: string) {
  return database
    .select({ itemId: portalPdfs.itemId, fetchedAt: portalPdfs.fetchedAt })
    .from(portalPdfs)
    .innerJoin(items, eq(items.id, portalPdfs.itemId))
    .where(
      and(
        eq(items.workFileId, workFileId),
        isNull(items.deletedAt),
        eq(portalPdfs.lookupKind, 'khatauni'),
      ),
    )
    .orderBy(desc(portalPdfs.fetchedAt))
    .get();
}

function getAreaM2(bounds: GeoBounds | null): number {
  if (!bounds) return 0;
  const { width, height } = getBoundsSizeM(bounds);
  return width * height;
}

function getImageryCoverage(villageMap: VillageMap, packs: TilePack[]): ImageryCoverage {
  const villageBounds = getBounds(getDrawnCorners(villageMap));
  const coveredAreasM2 = packs
    .filter(pack => pack.maxZoom >= MIN_FIELD_DETAIL_ZOOM)
    .map(pack => getAreaM2(intersectBounds(pack.bounds, villageBounds)));
  const coveredFraction = Math.max(0, ...coveredAreasM2) / getAreaM2(villageBounds);
  if (coveredFraction >= MIN_COVERED_FRACTION) return { status: 'saved', villageBounds };
  return { status: coveredFraction > 0 ? 'partial' : 'missing', villageBounds };
}

export async function readReadiness(services: Services, workFile: WorkFile): Promise<Readiness> {
  const codedVillages = await listCodedVillages(services);
  const isVillageAmbiguous =
    codedVillages.filter(({ name }) => name === workFile.village).length > 1;
  const villageMaps = isVillageAmbiguous ? [] : await listVillageMaps(services);
  const villageMap = villageMaps.find(map => map.villageSheet.villageName === workFile.village);
  const packs = await services.database.select().from(tilePacks);
  return {
    khatauni: await findLatestKhatauni(services, workFile.id),
    villageMap,
    isVillageAmbiguous,
    imagery: villageMap && getImageryCoverage(villageMap, packs),
  };
}

export function useReadiness(workFile: WorkFile): UseQueryResult<Readiness> {
  return useDatabaseQuery({
    key: ['readiness', workFile.id, workFile.village],
    tables: [items, portalPdfs, mapOverlays, tilePacks, villages],
    read: services => readReadiness(services, workFile),
  });
}
