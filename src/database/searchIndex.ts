import { asc, gt, sql } from 'drizzle-orm';

import { foldSearchText } from '@/domain/searchText';

import type { Database } from './createDatabase';
import { type Item, items } from './schema/items';
import { type WorkFile, workFiles } from './schema/workFiles';

const REBUILD_BATCH_SIZE = 200;

/** The single token that marks the items of one work file, or of Unfiled. */
export function getScopeToken(workFileId: string | null): string {
  return `scope${workFileId?.replaceAll('-', '') ?? 'unfiled'}`;
}

export function getItemContent(item: Pick<Item, 'caption' | 'body' | 'ocrText'>): string {
  return [item.caption, item.body, item.ocrText].filter(Boolean).join('\n');
}

export function getWorkFileContent({ village, gatas, parties }: WorkFile): string {
  const values = [
    village,
    ...gatas.flatMap(({ gata, khata, holder }) => [gata, khata, holder]),
    ...parties.flatMap(({ name, guardianName, phone }) => [name, guardianName, phone]),
  ];
  return [...new Set(values)].filter(Boolean).join(' · ');
}

async function writeEntry(
  database: Database,
  record: Item | WorkFile,
  content: string,
  scopeToken: string,
): Promise<void> {
  const { id, title, deletedAt } = record;
  await database.run(
    sql`delete from search_index where rowid = (select id from search_records where record_id = ${id})`,
  );
  if (deletedAt) {
    await database.run(sql`delete from search_records where record_id = ${id}`);
    return;
  }
  await database.run(sql`insert or ignore into search_records (record_id) values (${id})`);
  await database.run(
    sql`insert into search_index (rowid, title, body, scope)
        select id, ${foldSearchText(title)}, ${foldSearchText(content)}, ${scopeToken}
        from search_records where record_id = ${id}`,
  );
}

export const WORK_FILE_SCOPE_TOKEN = 'scopeworkfiles';

/** Brings the index in line with the row, in the transaction that changed it. */
export function indexItem(database: Database, item: Item): Promise<void> {
  return writeEntry(database, item, getItemContent(item), getScopeToken(item.workFileId));
}

export function indexWorkFile(database: Database, workFile: WorkFile): Promise<void> {
  return writeEntry(database, workFile, getWorkFileContent(workFile), WORK_FILE_SCOPE_TOKEN);
}

export async function rebuildSearchIndex(database: Database): Promise<void> {
  await database.run(sql`insert into search_index (search_index) values ('delete-all')`);
  await database.run(sql`delete from search_records`);
  for (const workFile of await database.select().from(workFiles).orderBy(workFiles.createdAt)) {
    await indexWorkFile(database, workFile);
  }
  let lastRowId = 0;
  for (;;) {
    const rowId = sql<number>`${items}.rowid`;
    const batch = await database
      .select({ rowId, item: items })
      .from(items)
      .where(gt(rowId, lastRowId))
      .orderBy(asc(rowId))
      .limit(REBUILD_BATCH_SIZE);
    if (batch.length === 0) return;
    for (const row of batch) {
      await indexItem(database, row.item);
      lastRowId = row.rowId;
    }
  }
}
