import { eq, sql } from 'drizzle-orm';

import { type SurveyGata, surveyGatas } from '@/database/schema/survey';
import { normalizeGataNumber } from '@/domain/gata';
import type { Services } from '@/modules/services/services';
import type { GataRow } from '@contracts/survey/gatas';

const WRITE_BATCH_SIZE = 250;

type ListedGata = Pick<SurveyGata, 'no' | 'code' | 'rows'>;

/** Rows with equal keys belong to one gata. */
export function getGataKey({ no, code }: Pick<GataRow, 'no' | 'code'>): string {
  return code ? `code:${code}` : `no:${normalizeGataNumber(no)}`;
}

export function listGataRows(gatas: ListedGata[]): GataRow[] {
  return gatas.flatMap(({ no, code, rows }) => rows.map(values => ({ no, code, values })));
}

function groupRows(jobId: string, rows: GataRow[]): Map<string, ListedGata> {
  const gatasById = new Map<string, ListedGata>();
  for (const { no, code, values } of rows) {
    const id = `${jobId}:${getGataKey({ no, code })}`;
    const gata = gatasById.get(id) ?? { no, code, rows: [] };
    gata.rows.push(values);
    gatasById.set(id, gata);
  }
  return gatasById;
}

function isFrozen(gata: SurveyGata): boolean {
  return gata.state === 'locked' || gata.isLockPending;
}

function hasSameContent(first: ListedGata, second: ListedGata): boolean {
  return first.no === second.no && JSON.stringify(first.rows) === JSON.stringify(second.rows);
}

/**
 * Replaces a job's list, writing only the gatas that differ. A gata whose values change is queued
 * again. One that is locked, or may be, keeps its values and stays in the list.
 */
export async function saveGataList(
  { database, ports }: Services,
  jobId: string,
  rows: GataRow[],
): Promise<void> {
  const now = ports.clock.now();
  const listedGatas = groupRows(jobId, rows);
  await database.transaction(async transaction => {
    const storedGatas = await transaction
      .select()
      .from(surveyGatas)
      .where(eq(surveyGatas.jobId, jobId));
    const storedById = new Map(storedGatas.map(gata => [gata.id, gata]));

    const removedGatas = storedGatas
      .filter(gata => !gata.deletedAt && !listedGatas.has(gata.id) && !isFrozen(gata))
      .map(gata => ({ ...gata, deletedAt: now }));
    const editedGatas = [...listedGatas].flatMap(([id, listed], position): SurveyGata[] => {
      const stored = storedById.get(id);
      if (stored && !stored.deletedAt && (isFrozen(stored) || hasSameContent(stored, listed))) {
        return stored.position === position ? [] : [{ ...stored, position }];
      }
      const record = { id, jobId, position, createdAt: now, updatedAt: now, deletedAt: null };
      return [{ ...record, ...listed, state: 'queued', failure: null, isLockPending: false }];
    });

    const changedGatas = [...removedGatas, ...editedGatas];
    for (let start = 0; start < changedGatas.length; start += WRITE_BATCH_SIZE) {
      await transaction
        .insert(surveyGatas)
        .values(changedGatas.slice(start, start + WRITE_BATCH_SIZE))
        .onConflictDoUpdate({
          target: surveyGatas.id,
          set: {
            updatedAt: now,
            deletedAt: sql`excluded.deleted_at`,
            position: sql`excluded.position`,
            no: sql`excluded.no`,
            rows: sql`excluded.rows`,
            state: sql`excluded.state`,
            failure: sql`excluded.failure`,
          },
        });
    }
  });
}
