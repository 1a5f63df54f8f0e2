import type { UseQueryResult } from '@tanstack/react-query';
import { max, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { applications } from '@/database/schema/applications';
import { completedExports } from '@/database/schema/archive';
import { diaryEntries } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { reminders } from '@/database/schema/reminders';
import { workFiles } from '@/database/schema/workFiles';
import { type Services, useDatabaseQuery } from '@/modules/services';

const WORK_TABLES = [workFiles, items, reminders, applications, diaryEntries];

export interface ExportHistory {
  lastExportAt: Date | null;
  /** Null while the user has saved nothing. */
  firstWorkAt: Date | null;
}

export async function recordCompletedExport(
  { database, ports }: Services,
  archiveId: string,
): Promise<void> {
  await database.insert(completedExports).values({ archiveId, completedAt: ports.clock.now() });
}

async function readExportHistory(database: Database): Promise<ExportHistory> {
  const lastExport = await database
    .select({ completedAt: max(completedExports.completedAt) })
    .from(completedExports)
    .get();
  const creationTimesMs: number[] = [];
  for (const table of WORK_TABLES) {
    // The first row is found without the scan that min(created_at) would need.
    const firstRow = await database
      .select({ createdAt: table.createdAt })
      .from(table)
      .orderBy(sql`rowid`)
      .limit(1)
      .get();
    if (firstRow) creationTimesMs.push(firstRow.createdAt.getTime());
  }
  return {
    lastExportAt: lastExport?.completedAt ?? null,
    firstWorkAt: creationTimesMs.length > 0 ? new Date(Math.min(...creationTimesMs)) : null,
  };
}

export function useExportHistory(): UseQueryResult<ExportHistory> {
  return useDatabaseQuery({
    key: ['exportHistory'],
    tables: [completedExports, ...WORK_TABLES],
    read: ({ database }) => readExportHistory(database),
  });
}
