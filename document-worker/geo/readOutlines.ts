import { AppError } from '@/domain/AppError';

import { type GeoFile, openGeoFile } from './openGeoFile';
import type { OutlineCandidate } from './outlineCandidates';
import { readGeoJsonOutlines } from './readGeoJsonOutlines';
import { readGpxOutlines } from './readGpxOutlines';
import { readKmlOutlines } from './readKmlOutlines';
import type { ProgressReporter } from './streamXml';

async function listOutlines(file: GeoFile, reportProgress: ProgressReporter) {
  switch (file.format) {
    case 'geojson':
      return readGeoJsonOutlines(file.text);
    case 'gpx':
      return readGpxOutlines(file.text, reportProgress);
    case 'kml':
      return readKmlOutlines(file, reportProgress);
  }
}

/** Returns at least one outline of a KML, KMZ, GPX or GeoJSON file, or throws an `AppError`. */
export async function readOutlines(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<OutlineCandidate[]> {
  const outlines = await listOutlines(await openGeoFile(bytes), reportProgress);
  if (outlines.length === 0) throw new AppError('geoNoOutline', 'The file has no polygon or line.');
  return outlines;
}
