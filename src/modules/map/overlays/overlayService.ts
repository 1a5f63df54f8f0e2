import type { UseQueryResult } from '@tanstack/react-query';
import { desc, eq, isNull, sql } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import { type MapOverlay, mapOverlays } from '@/database/schema/maps';
import { getExtension } from '@/domain/fileNames';
import type { LatLng } from '@/domain/geometry/types';
import { getVisibleCorners } from '@/domain/maps/tileGrid';
import type { GroundOffset, OverlayContent } from '@/domain/maps/types';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export const DEFAULT_OVERLAY_OPACITY = 0.6;

function getOverlayDirectory(overlayId: string): string {
  return `attachments/overlays/${overlayId}`;
}

/** Copies the files that `source` names into the overlay's own directory. */
export async function createOverlay(
  services: Services,
  name: string,
  source: OverlayContent,
  columns: Partial<
    Pick<MapOverlay, 'opacity' | 'offsetEastM' | 'offsetNorthM' | 'villageSheet'>
  > = {},
): Promise<MapOverlay> {
  const { files } = services.ports;
  const fields = createRecordFields(services);
  const directory = getOverlayDirectory(fields.id);

  async function storeFile<File extends { path: string }>(file: File, index = 0): Promise<File> {
    const path = `${directory}/${index}.${getExtension(file.path) || 'bin'}`;
    await files.copy(file.path, path);
    await files.flush(path);
    return { ...file, path };
  }

  try {
    const content =
      source.kind === 'images'
        ? { ...source, images: await Promise.all(source.images.map(storeFile)) }
        : await storeFile(source);
    const entries = await files.list(directory);
    const sizeBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
    return await services.database
      .insert(mapOverlays)
      .values({ ...fields, name, content, sizeBytes, opacity: DEFAULT_OVERLAY_OPACITY, ...columns })
      .returning()
      .get();
  } catch (error) {
    await files.remove(directory);
    throw error;
  }
}

export async function updateOverlay(
  { database, ports }: Services,
  overlayId: string,
  changes: SQLiteUpdateSetSource<typeof mapOverlays>,
): Promise<void> {
  await database
    .update(mapOverlays)
    .set({ ...changes, updatedAt: ports.clock.now() })
    .where(eq(mapOverlays.id, overlayId));
}

/** Adds to the stored offset, so that quick taps are never lost. */
export function shiftOverlay(
  services: Services,
  overlayId: string,
  { eastM, northM }: GroundOffset,
): Promise<void> {
  return updateOverlay(services, overlayId, {
    offsetEastM: sql`${mapOverlays.offsetEastM} + ${eastM}`,
    offsetNorthM: sql`${mapOverlays.offsetNorthM} + ${northM}`,
  });
}

export async function deleteOverlay(services: Services, overlayId: string): Promise<void> {
  await updateOverlay(services, overlayId, { deletedAt: services.ports.clock.now() });
  await services.ports.files.remove(getOverlayDirectory(overlayId));
}

export function listOverlays({ database }: Services): Promise<MapOverlay[]> {
  return database
    .select()
    .from(mapOverlays)
    .where(isNull(mapOverlays.deletedAt))
    .orderBy(desc(mapOverlays.createdAt));
}

export function useOverlays(): UseQueryResult<MapOverlay[]> {
  return useDatabaseQuery({ key: ['mapOverlays'], tables: [mapOverlays], read: listOverlays });
}

/** The points that a map fits in order to show the overlay. */
export function getOverlayCorners({ content }: MapOverlay): LatLng[] {
  return content.kind === 'images'
    ? content.images.flatMap(image => image.corners)
    : getVisibleCorners(content);
}
