import { sql } from 'drizzle-orm';

import { importJournal } from '@/database/schema/archive';
import type { Services } from '@/modules/services';

/** Notes paths that do not exist yet and that the import may create. Its transaction clears them. */
export async function openImportJournal({ database }: Services, paths: string[]): Promise<void> {
  await database.run(
    sql`insert or ignore into ${importJournal} select value from json_each(${JSON.stringify(paths)})`,
  );
}

/**
 * Removes the files of an import whose rows were never committed. At launch it must run before
 * orphan files are recovered, or each of them would appear in Unfiled.
 */
export async function rollBackImport({ database, ports }: Services): Promise<void> {
  const entries = await database.select().from(importJournal);
  if (entries.length === 0) return;
  for (const { path } of entries) await ports.files.remove(path);
  await database.delete(importJournal);
}
