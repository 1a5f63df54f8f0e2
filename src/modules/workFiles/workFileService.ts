import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { type WorkFile, workFiles } from '@/database/schema/workFiles';
import { indexWorkFiles } from '@/database/searchIndex';
import { AppError } from '@/domain/AppError';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export type WorkFileFields = Pick<WorkFile, 'title' | 'village' | 'archived' | 'parties' | 'gatas'>;
export type ListedWorkFile = WorkFile & { itemCount: number };

export function createWorkFile(
  services: Services,
  fields: Partial<WorkFileFields> & Pick<WorkFile, 'title'>,
): Promise<WorkFile> {
  return services.database.transaction(async transaction => {
    const workFile = await transaction
      .insert(workFiles)
      .values({ ...createRecordFields(services), ...fields })
      .returning()
      .get();
    await indexWorkFiles(transaction, [workFile]);
    return workFile;
  });
}

export async function readWorkFile(database: Database, workFileId: string): Promise<WorkFile> {
  const workFile = await database
    .select()
    .from(workFiles)
    .where(eq(workFiles.id, workFileId))
    .get();
  if (!workFile) throw new AppError('itemMissing', `No work file has id "${workFileId}".`);
  return workFile;
}

/** Sets columns of one work file and keeps the search index in line. */
export async function writeWorkFileColumns(
  transaction: Database,
  workFileId: string,
  columns: Partial<WorkFile> & Pick<WorkFile, 'updatedAt'>,
): Promise<WorkFile> {
  await transaction.update(workFiles).set(columns).where(eq(workFiles.id, workFileId));
  const workFile = await readWorkFile(transaction, workFileId);
  await indexWorkFiles(transaction, [workFile]);
  return workFile;
}

export function updateWorkFile(
  { database, ports }: Services,
  workFileId: string,
  changes: Partial<WorkFileFields>,
): Promise<WorkFile> {
  return database.transaction(transaction =>
    writeWorkFileColumns(transaction, workFileId, { ...changes, updatedAt: ports.clock.now() }),
  );
}

interface WorkFileFilter {
  archived: boolean;
  limit?: number;
}

/** The work file that was edited or added to most recently comes first. */
export function listWorkFiles(
  database: Database,
  { archived, limit = -1 }: WorkFileFilter,
): Promise<ListedWorkFile[]> {
  const ownItems = sql`from items indexed by items_by_work_file
    where work_file_id = work_files.id and deleted_at is null`;
  const lastItemTime = sql`coalesce((select max(created_at) ${ownItems}), 0)`;
  const byActivity = desc(sql`max(${workFiles.updatedAt}, ${lastItemTime})`);
  // The ids are chosen first, so that items are counted only for the listed work files.
  const listedIds = database
    .select({ id: workFiles.id })
    .from(workFiles)
    .where(and(isNull(workFiles.deletedAt), eq(workFiles.archived, archived)))
    .orderBy(byActivity)
    .limit(limit);
  return database
    .select({
      ...getTableColumns(workFiles),
      itemCount: sql<number>`(select count(*) ${ownItems})`,
    })
    .from(workFiles)
    .where(inArray(workFiles.id, listedIds))
    .orderBy(byActivity);
}

export function useWorkFiles(filter: WorkFileFilter): UseQueryResult<ListedWorkFile[]> {
  return useDatabaseQuery({
    key: ['workFiles', filter],
    tables: [workFiles, items],
    read: ({ database }) => listWorkFiles(database, filter),
    keepsPreviousData: true,
  });
}

/** Null for Unfiled, and for a work file that has been deleted. */
export function useWorkFile(
  workFileId: string | null | undefined,
): UseQueryResult<WorkFile | null> {
  return useDatabaseQuery({
    key: ['workFile', workFileId],
    tables: [workFiles],
    read: async ({ database }) => {
      if (!workFileId) return null;
      const condition = and(eq(workFiles.id, workFileId), isNull(workFiles.deletedAt));
      return (await database.select().from(workFiles).where(condition).get()) ?? null;
    },
  });
}
