import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import type { MapOverlay } from '@/database/schema/maps';
import { AppError } from '@/domain/AppError';
import type { PlacedImage } from '@/domain/maps/types';
import { getBoxCorners, planSheetTiles, type VillageSheet } from '@/domain/maps/villageSheet';
import { consumeImage, decodeImage, getImageSize } from '@/imaging/bitmap';
import { createOverlay, deleteOverlay } from '@/modules/map/overlays/overlayService';
import { listVillageMaps } from '@/modules/map/overlays/villageMaps';
import type { BhuNakshaClient } from '@/modules/portals';
import { type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import type { CodedVillage } from '@/modules/villages';

import { fetchSheetExtent, fetchSheetTile } from './bhuNakshaRequests';

const BYTES_PER_PIXEL = 4;

export interface SheetProgress {
  completedCount: number;
  tileCount: number;
}

interface DownloadOptions {
  request: BhuNakshaClient;
  signal: AbortSignal;
  onProgress: (progress: SheetProgress) => void;
}

function decodeTile(bytes: Uint8Array): SkImage {
  try {
    return decodeImage(bytes);
  } catch (error) {
    throw new AppError('portalScriptFailed', `The WMS response is not an image: ${error}`);
  }
}

function hasSingleColor(image: SkImage): boolean {
  const pixels = image.readPixels(0, 0, {
    ...getImageSize(image),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!pixels) throw new AppError('portalScriptFailed', 'The WMS image has no readable pixels.');
  const colors = new Uint32Array(pixels.buffer, pixels.byteOffset, pixels.length / BYTES_PER_PIXEL);
  return colors.every(color => color === colors[0]);
}

/** A tile outside the village's boundary is rightly blank, so only a wholly blank sheet fails. */
async function downloadTiles(
  { ports }: Services,
  sheet: VillageSheet,
  directory: string,
  { request, signal, onProgress }: DownloadOptions,
): Promise<PlacedImage[]> {
  const tiles = planSheetTiles(sheet.box);
  const images: PlacedImage[] = [];
  let isBlank = true;
  for (const [index, tile] of tiles.entries()) {
    onProgress({ completedCount: index, tileCount: tiles.length });
    const bytes = await fetchSheetTile(request, sheet, tile, signal);
    if (signal.aborted) throw new AppError('cancelled', 'The download was cancelled.');
    isBlank = consumeImage(decodeTile(bytes), image => isBlank && hasSingleColor(image));
    const path = `${directory}/${index}.png`;
    await ports.files.write(path, bytes);
    images.push({ path, corners: getBoxCorners(sheet.crs, tile.box) });
  }
  if (isBlank) throw new AppError('villageSheetBlank', `Every tile of ${sheet.gisCode} is blank.`);
  return images;
}

/** An earlier map of the village is deleted only after the new one is stored. */
async function storeSheet(
  services: Services,
  villageSheet: VillageSheet,
  images: PlacedImage[],
): Promise<MapOverlay> {
  const villageMaps = await listVillageMaps(services);
  const previous = villageMaps.find(map => map.villageSheet.gisCode === villageSheet.gisCode);
  const {
    name = villageSheet.villageName,
    opacity = 1,
    offsetEastM = 0,
    offsetNorthM = 0,
  } = previous ?? {};
  const columns = { opacity, offsetEastM, offsetNorthM, villageSheet };
  const overlay = await createOverlay(services, name, { kind: 'images', images }, columns);
  if (previous) await deleteOverlay(services, previous.id);
  return overlay;
}

/** Stores the village's cadastral sheet as an overlay. A failure or cancellation stores nothing. */
export async function downloadVillageMap(
  services: Services,
  village: CodedVillage,
  options: DownloadOptions,
): Promise<MapOverlay> {
  const sheet: VillageSheet = {
    ...(await fetchSheetExtent(options.request, village, options.signal)),
    villageName: village.name,
    villageCode: village.villageCode,
    gisCode: village.districtCode + village.tehsilCode + village.villageCode,
    gatas: [],
  };
  const directory = `${TEMPORARY_DIRECTORY}/${services.ports.createUuid()}`;
  try {
    const images = await downloadTiles(services, sheet, directory, options);
    return await storeSheet(services, sheet, images);
  } finally {
    await services.ports.files.remove(directory);
  }
}
