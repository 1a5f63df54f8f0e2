import { createFileName } from '@/domain/fileNames';
import { KMZ_MIME_TYPE, writeKmz } from '@/domain/geoFormats/writeKmz';
import { applyOverlayOffset, type VillageMap } from '@/modules/map/overlays/villageMaps';
import { createTemporaryPath, type Services } from '@/modules/services';

/** Opens the share sheet with the map as it is drawn, the user's offset included. */
export async function sendVillageKmz(
  { ports }: Services,
  villageMap: VillageMap,
  description: string,
): Promise<void> {
  const images = await Promise.all(
    villageMap.content.images.map(async ({ path, corners }) => ({
      pngBytes: await ports.files.read(path),
      corners: applyOverlayOffset(villageMap, corners),
    })),
  );
  const path = createTemporaryPath({ ports }, 'kmz');
  await ports.files.write(path, writeKmz({ name: villageMap.name, description, images }));
  await ports.shareSheet.sendFiles([
    { path, name: createFileName(villageMap.name, 'kmz'), mimeType: KMZ_MIME_TYPE },
  ]);
}
