import { strToU8 } from 'fflate';

import { createFileName } from '@/domain/fileNames';
import { writeOverlayKml } from '@/domain/geoFormats/writeOverlayKml';
import type { PlacedImage } from '@/domain/maps/types';
import { applyOverlayOffset, type VillageMap } from '@/modules/map/overlays/villageMaps';
import { createTemporaryPath, type Services, TEMPORARY_DIRECTORY } from '@/modules/services';

const KMZ_MIME_TYPE = 'application/vnd.google-earth.kmz';

/** The images are copied and zipped natively, so their bytes never reach the JavaScript thread. */
async function writeKmz({ ports }: Services, villageMap: VillageMap, description: string) {
  const { files, zipArchiver } = ports;
  const directory = `${TEMPORARY_DIRECTORY}/${ports.createUuid()}`;
  const kmzPath = createTemporaryPath({ ports }, 'kmz');
  try {
    const entries: PlacedImage[] = [];
    for (const { path, corners } of villageMap.content.images) {
      const entryName = `files/${entries.length + 1}.png`;
      await files.copy(path, `${directory}/${entryName}`);
      entries.push({ path: entryName, corners: applyOverlayOffset(villageMap, corners) });
    }
    const kml = writeOverlayKml(villageMap.name, description, entries);
    await files.write(`${directory}/doc.kml`, strToU8(kml));
    await zipArchiver.zipDirectory(directory, kmzPath, new AbortController().signal);
    return kmzPath;
  } finally {
    await files.remove(directory);
  }
}

/** Opens the share sheet with the map as it is drawn, the user's offset included. */
export async function sendVillageKmz(
  services: Services,
  villageMap: VillageMap,
  description: string,
): Promise<void> {
  const path = await writeKmz(services, villageMap, description);
  await services.ports.shareSheet.sendFiles([
    { path, name: createFileName(villageMap.name, 'kmz'), mimeType: KMZ_MIME_TYPE },
  ]);
}
