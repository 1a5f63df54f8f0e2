import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { reports } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import { useDatabaseQuery } from '@/modules/services';

export type ReportSummary = Pick<
  typeof reports.$inferSelect,
  'id' | 'title' | 'updatedAt' | 'isUnfinished'
>;

/** Newest first, without reports whose PDF or work file is in the trash. */
function listReports(database: Database, condition: SQL): Promise<ReportSummary[]> {
  const { id, title, updatedAt, isUnfinished } = reports;
  return database
    .select({ id, title, updatedAt, isUnfinished })
    .from(reports)
    .leftJoin(items, eq(items.id, reports.itemId))
    .leftJoin(workFiles, eq(workFiles.id, reports.workFileId))
    .where(
      and(
        condition,
        isNull(reports.deletedAt),
        isNull(items.deletedAt),
        isNull(workFiles.deletedAt),
      ),
    )
    .orderBy(desc(updatedAt));
}

/** The reports of a visit or a work file. With neither, the unfinished reports of every work file. */
export function useReports(source: {
  visitId?: string;
  workFileId?: string;
}): UseQueryResult<ReportSummary[]> {
  const { visitId, workFileId } = source;
  const workFileCondition = workFileId
    ? eq(reports.workFileId, workFileId)
    : eq(reports.isUnfinished, true);
  return useDatabaseQuery({
    key: ['reports', visitId, workFileId],
    tables: [reports, items, workFiles],
    read: ({ database }) =>
      listReports(database, visitId ? eq(reports.visitId, visitId) : workFileCondition),
  });
}

export function useUnfinishedReports(): UseQueryResult<ReportSummary[]> {
  return useReports({});
}
