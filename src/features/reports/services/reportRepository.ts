import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { reports } from '@/database/schema/fieldwork';
import { AppError } from '@/domain/AppError';
import { createRecordFields, type Services } from '@/modules/services';

import { createReportTitle } from '../layout/letter';
import { type Report, reportContentSchema } from '../reportContent';

export type SavedReport = Report & Pick<typeof reports.$inferSelect, 'itemId' | 'generatedTitle'>;

/** The most recently edited report that matches. */
export async function findLatestReport(
  database: Database,
  condition?: SQL,
): Promise<SavedReport | null> {
  const row = await database
    .select()
    .from(reports)
    .where(and(condition, isNull(reports.deletedAt)))
    .orderBy(desc(reports.updatedAt))
    .limit(1)
    .get();
  return row ? { ...row, content: reportContentSchema.parse(row.content) } : null;
}

export async function readReport(
  database: Database,
  key: { reportId: string } | { itemId: string },
): Promise<SavedReport> {
  const condition =
    'reportId' in key ? eq(reports.id, key.reportId) : eq(reports.itemId, key.itemId);
  const report = await findLatestReport(database, condition);
  if (!report) throw new AppError('itemMissing', `No report matches ${JSON.stringify(key)}.`);
  return report;
}

export async function saveReport(
  services: Services,
  { id, workFileId, visitId, content }: Report,
): Promise<void> {
  const record = createRecordFields(services);
  const changes = {
    content,
    title: createReportTitle(content),
    isUnfinished: true,
    updatedAt: record.updatedAt,
  };
  await services.database
    .insert(reports)
    .values({ ...record, ...changes, id, workFileId, visitId })
    .onConflictDoUpdate({ target: reports.id, set: changes });
}

export async function setReportDeleted(
  { database, ports }: Services,
  reportId: string,
  isDeleted: boolean,
): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(reports)
    .set({ updatedAt: now, deletedAt: isDeleted ? now : null })
    .where(eq(reports.id, reportId));
}
