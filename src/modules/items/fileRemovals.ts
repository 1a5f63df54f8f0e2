// A launch turns a file that has no row into an item in Unfiled. A file that must not come back is
// therefore journalled before it loses its row, and the launch first completes its removal.
import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { fileRemovals } from '@/database/schema/archive';
import type { Services } from '@/modules/services/services';

/** One JSON parameter, because the number of paths can exceed SQLite's limit on parameters. */
function selectPaths(paths: string[]): SQL {
  return sql`select value from json_each(${JSON.stringify(paths)})`;
}

/** Call it in the transaction that stops naming `paths`, then `removeScheduledFiles` after it. */
export async function scheduleFileRemoval(database: Database, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await database.run(sql`insert or ignore into ${fileRemovals} ${selectPaths(paths)}`);
}

/** Call it in the transaction that starts naming `paths`. */
export async function cancelFileRemoval(database: Database, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await database.delete(fileRemovals).where(sql`${fileRemovals.path} in (${selectPaths(paths)})`);
}

async function removeFiles({ database, ports }: Services, paths: string[]): Promise<void> {
  for (const path of paths) await ports.files.remove(path);
  await cancelFileRemoval(database, paths);
}

/** Never rejects: the caller's change is already committed, and the next launch tries again. */
export function removeScheduledFiles(services: Services, paths: string[]): Promise<void> {
  return removeFiles(services, paths).catch(() => undefined);
}

/** Completes the removals that an earlier process left. */
export async function finishFileRemovals(services: Services): Promise<void> {
  const rows = await services.database.select().from(fileRemovals);
  await removeFiles(
    services,
    rows.map(row => row.path),
  );
}
