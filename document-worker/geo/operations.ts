import { AppError } from '@/domain/AppError';
import { detectTileImageFormat } from '@/domain/maps/tileImage';
import { foldSearchText } from '@/domain/searchText';
import type {
  GeoOperations,
  GroundOverlayOutput,
  OutlineSummary,
} from '@contracts/documentWorker/geoOperations';

import type { Handler, JobContext } from '../runtime/JobContext';
import { assertGeoFileSize } from './errors';
import type { OutlineCandidate } from './outlineCandidates';
import { readGroundOverlays } from './readGroundOverlays';
import { readOutlines } from './readOutlines';

/** The part of the progress bar that parsing fills. Writing the outputs fills the rest. */
const PARSING_FRACTION = 0.8;

async function readGeoFile(path: string, context: JobContext): Promise<Uint8Array> {
  assertGeoFileSize((await context.locateFile(path)).sizeBytes);
  return context.readFile(path);
}

function summarizeOutlines(candidates: OutlineCandidate[]): OutlineSummary[] {
  let nextPointIndex = 0;
  return candidates.map(({ name, kind, refusal, points }, index) => {
    const firstPointIndex = nextPointIndex;
    nextPointIndex += points.length;
    const searchText = foldSearchText(name || String(index + 1));
    return { name, searchText, kind, refusal, firstPointIndex, pointCount: points.length };
  });
}

function encodePoints(candidates: OutlineCandidate[]): Uint8Array {
  const pointCount = candidates.reduce((total, { points }) => total + points.length, 0);
  const degrees = new Float64Array(2 * pointCount);
  let offset = 0;
  for (const { points } of candidates) {
    for (const { lat, lng } of points) {
      degrees[offset++] = lat;
      degrees[offset++] = lng;
    }
  }
  return new Uint8Array(degrees.buffer);
}

export const indexOutlines: Handler<GeoOperations['read-outlines']> = async ({ path }, context) => {
  const candidates = await readOutlines(await readGeoFile(path, context), fraction =>
    context.reportProgress(fraction * PARSING_FRACTION),
  );
  await context.reportProgress(PARSING_FRACTION);
  const { path: pointsPath } = await context.writeOutput('points.bin', encodePoints(candidates));
  return { outlines: summarizeOutlines(candidates), pointsPath };
};

export const extractGroundOverlays: Handler<GeoOperations['read-ground-overlays']> = async (
  { path, maxOverlayCount },
  context,
) => {
  const overlays = await readGroundOverlays(await readGeoFile(path, context), () =>
    context.reportProgress(0),
  );
  if (overlays.length > maxOverlayCount) {
    throw new AppError('overlayTooManyImages', `The file has ${overlays.length} ground overlays.`, {
      limit: maxOverlayCount,
    });
  }

  const outputs: GroundOverlayOutput[] = [];
  for (const [index, { imageBytes, ...overlay }] of overlays.entries()) {
    await context.reportProgress(index / overlays.length);
    const extension = (imageBytes && detectTileImageFormat(imageBytes)) ?? 'bin';
    const image = imageBytes && (await context.writeOutput(`${index}.${extension}`, imageBytes));
    outputs.push({ ...overlay, imagePath: image?.path ?? null });
  }
  return { overlays: outputs };
};
