import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { AppError } from '@/domain/AppError';
import type { KeyValueStore } from '@/ports/platform';

import type { BhuNakshaClient } from './requestBhuNaksha';

const placeListSchema = z.array(z.object({ code: z.string(), value: z.string() })).min(1);

export type Place = z.infer<typeof placeListSchema>[number];

function parsePlaceList(body: Uint8Array): Place[] {
  try {
    return placeListSchema.parse(JSON.parse(strFromU8(body)));
  } catch (error) {
    throw new AppError('portalScriptFailed', `levelvalue returned an invalid list: ${error}`);
  }
}

function getCacheKey(parentCodes: string[]): string {
  return `portalPlaces.${parentCodes.join('.')}`;
}

/** `parentCodes` is `[district]` for its tehsils, or `[district, tehsil]` for its villages. */
export async function downloadPlaces(
  keyValueStore: KeyValueStore,
  request: BhuNakshaClient,
  parentCodes: string[],
): Promise<Place[]> {
  const form = { level: String(parentCodes.length + 1), codes: parentCodes.join(',') };
  const places = parsePlaceList(await request({ path: '/masterdata/levelvalue', form }));
  await writeStoredValue(keyValueStore, getCacheKey(parentCodes), places);
  return places;
}

/** Returns the cached list, and downloads it if there is none. */
export async function loadPlaces(
  keyValueStore: KeyValueStore,
  request: BhuNakshaClient,
  parentCodes: string[],
): Promise<Place[]> {
  const places = await readStoredValue(keyValueStore, getCacheKey(parentCodes), placeListSchema);
  return places ?? downloadPlaces(keyValueStore, request, parentCodes);
}
