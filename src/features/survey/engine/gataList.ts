import { and, eq, inArray, max, ne, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type SurveyGata, surveyGatas } from '@/database/schema/survey';
import { normalizeGataNumber } from '@/domain/gata';
import type { Services } from '@/modules/services/services';
import type { GataRow } from '@contracts/survey/gatas';

const BATCH_SIZE = 250;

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

/** A gata that is locked, or may be, keeps its values and stays in its list. */
export function isFrozen(gata: SurveyGata): boolean {
  return gata.state === 'locked' || gata.isLockPending;
}

function hasSameContent(first: ListedGata, second: ListedGata): boolean {
  return first.no === second.no && JSON.stringify(first.rows) === JSON.stringify(second.rows);
}

function splitIntoBatches<Entry>(entries: Entry[]): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / BATCH_SIZE) }, (_, index) =>
    entries.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Includes deleted gatas. */
export async function readGatasById(database: Database, gataIds: string[]): Promise<SurveyGata[]> {
  const gatas: SurveyGata[] = [];
  for (const ids of splitIntoBatches(gataIds))
    gatas.push(...(await database.select().from(surveyGatas).where(inArray(surveyGatas.id, ids))));
  return gatas;
}

/**
 * Writes the gatas that `rows` name, and leaves the job's others as they are. A new gata goes to
 * the end of the list. One whose values change is queued again, unless it is frozen.
 */
export async function saveGataList(
  { database, ports }: Services,
  jobId: string,
  rows: GataRow[],
): Promise<void> {
  const now = ports.clock.now();
  const listedGatas = groupRows(jobId, rows);
  await database.transaction(async transaction => {
    const storedGatas = await readGatasById(transaction, [...listedGatas.keys()]);
    const storedById = new Map(storedGatas.map(gata => [gata.id, gata]));
    const [lastGata] = await transaction
      .select({ position: max(surveyGatas.position) })
      .from(surveyGatas)
      .where(eq(surveyGatas.jobId, jobId));
    const firstFreePosition = (lastGata?.position ?? -1) + 1;

    const changedGatas = [...listedGatas].flatMap(([id, listed], index): SurveyGata[] => {
      const stored = storedById.get(id);
      const isListed = stored !== undefined && !stored.deletedAt;
      if (isListed && (isFrozen(stored) || hasSameContent(stored, listed))) return [];
      const position = isListed ? stored.position : firstFreePosition + index;
      const record = { id, jobId, position, createdAt: now, updatedAt: now, deletedAt: null };
      return [{ ...record, ...listed, state: 'queued', failure: null, isLockPending: false }];
    });

    for (const gatas of splitIntoBatches(changedGatas)) {
      await transaction
        .insert(surveyGatas)
        .values(gatas)
        .onConflictDoUpdate({
          target: surveyGatas.id,
          set: {
            updatedAt: now,
            deletedAt: null,
            position: sql`excluded.position`,
            no: sql`excluded.no`,
            rows: sql`excluded.rows`,
            state: 'queued',
            failure: null,
          },
        });
    }
  });
}

/** Deletes or restores gatas, except frozen ones. Returns the ids of those that it changed. */
export function setGatasDeleted(
  { database, ports }: Services,
  gataIds: string[],
  isDeleted: boolean,
): Promise<string[]> {
  const now = ports.clock.now();
  const isEditable = and(ne(surveyGatas.state, 'locked'), eq(surveyGatas.isLockPending, false));
  return database.transaction(async transaction => {
    const changedIds: string[] = [];
    for (const ids of splitIntoBatches(gataIds)) {
      const changedGatas = await transaction
        .update(surveyGatas)
        .set({ deletedAt: isDeleted ? now : null, updatedAt: now })
        .where(and(inArray(surveyGatas.id, ids), isEditable))
        .returning({ id: surveyGatas.id });
      changedIds.push(...changedGatas.map(gata => gata.id));
    }
    return changedIds;
  });
}
