import type { UseQueryResult } from '@tanstack/react-query';

import { type MapOverlay, mapOverlays } from '@/database/schema/maps';
import { offsetPosition } from '@/domain/maps/mercator';
import type { ImageCorners } from '@/domain/maps/types';
import { getBoxCorners, type GridBox, type VillageSheet } from '@/domain/maps/villageSheet';
import { type Services, useDatabaseQuery } from '@/modules/services';

import { listOverlays } from './overlayService';

/** An overlay that was downloaded from BhuNaksha. */
export type VillageMap = MapOverlay & { villageSheet: VillageSheet; content: { kind: 'images' } };

export function isVillageMap(overlay: MapOverlay): overlay is VillageMap {
  return overlay.villageSheet !== null;
}

export async function listVillageMaps(services: Services): Promise<VillageMap[]> {
  return (await listOverlays(services)).filter(isVillageMap);
}

export function useVillageMaps(): UseQueryResult<VillageMap[]> {
  return useDatabaseQuery({ key: ['villageMaps'], tables: [mapOverlays], read: listVillageMaps });
}

export function applyOverlayOffset(overlay: MapOverlay, corners: ImageCorners): ImageCorners {
  const offset = { eastM: overlay.offsetEastM, northM: overlay.offsetNorthM };
  return corners.map(corner => offsetPosition(corner, offset)) as ImageCorners;
}

/** Where `box`, by default the whole sheet, is drawn once the user's offset is applied. */
export function getDrawnCorners(
  villageMap: VillageMap,
  box: GridBox = villageMap.villageSheet.box,
): ImageCorners {
  return applyOverlayOffset(villageMap, getBoxCorners(villageMap.villageSheet.crs, box));
}
