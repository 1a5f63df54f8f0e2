import type { Outline } from '@/domain/geoFormats/types';
import type { Services } from '@/modules/services';
import type { JobOptions } from '@/ports/documents';
import {
  OUTLINE_POINT_BYTES,
  type OutlineIndex,
  type OutlineSummary,
} from '@contracts/documentWorker/geoOperations';

/** Lists the outlines of the picked copy at `path`, and removes that copy. */
export async function indexOutlineFile(
  { files, documentWorker }: Services['ports'],
  path: string,
  options: JobOptions,
): Promise<OutlineIndex> {
  try {
    return await documentWorker.run('read-outlines', { path }, options);
  } finally {
    await files.remove(path);
  }
}

export async function readOutline(
  { files }: Services['ports'],
  { pointsPath }: OutlineIndex,
  { name, kind, firstPointIndex, pointCount }: OutlineSummary,
): Promise<Outline> {
  const bytes = await files.readRange(
    pointsPath,
    firstPointIndex * OUTLINE_POINT_BYTES,
    pointCount * OUTLINE_POINT_BYTES,
  );
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const points = Array.from({ length: pointCount }, (_, index) => ({
    lat: view.getFloat64(index * OUTLINE_POINT_BYTES, true),
    lng: view.getFloat64(index * OUTLINE_POINT_BYTES + Float64Array.BYTES_PER_ELEMENT, true),
  }));
  return { name, kind, points };
}
