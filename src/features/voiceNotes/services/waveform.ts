import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/createDatabase';
import { waveforms } from '@/database/schema/fieldwork';

export const BAR_COUNT = 40;

export const levelsSchema = z.array(z.number());

/** Resamples `levels` to `BAR_COUNT` bars, each the mean of its interval. */
export function resampleLevels(levels: number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / BAR_COUNT);
    const end = Math.max(start + 1, Math.floor(((barIndex + 1) * levels.length) / BAR_COUNT));
    const sum = levels.slice(start, end).reduce((total, level) => total + level, 0);
    return Math.round((100 * sum) / (end - start)) / 100;
  });
}

/** Empty for a recording that was recovered without its envelope. */
export async function readWaveform(database: Database, itemId: string): Promise<number[]> {
  const row = await database.select().from(waveforms).where(eq(waveforms.id, itemId)).get();
  return levelsSchema.parse(row?.levels ?? []);
}
