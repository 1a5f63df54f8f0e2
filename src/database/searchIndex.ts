import { asc, gt, sql } from 'drizzle-orm';

import { foldSearchText } from '@/domain/searchText';

import type { Database } from './createDatabase';
import { type Item, items } from './schema/items';
import { type WorkFile, workFiles } from './schema/workFiles';

const REBUILD_BATCH_SIZE = 200;
const SEARCH_TABLES = ['search_headings', 'search_index'] as const;

export type SearchTable = (typeof SEARCH_TABLES)[number];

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
  { id, deletedAt }: Item | WorkFile,
  texts: Record<SearchTable, string>,
  scopeToken: string,
): Promise<void> {
  const rowId = sql`(select id from search_records where record_id = ${id})`;
  for (const table of SEARCH_TABLES) {
    await database.run(sql`delete from ${sql.raw(table)} where rowid = ${rowId}`);
  }
  if (deletedAt) {
    await database.run(sql`delete from search_records where record_id = ${id}`);
    return;
  }
  await database.run(sql`insert or ignore into search_records (record_id) values (${id})`);
  for (const table of SEARCH_TABLES) {
    await database.run(
      sql`insert into ${sql.raw(table)} (rowid, body, scope)
          values (${rowId}, ${foldSearchText(texts[table])}, ${scopeToken})`,
    );
  }
}

export const WORK_FILE_SCOPE_TOKEN = 'scopeworkfiles';

/** Brings the index in line with the row, in the transaction that changed it. */
export function indexItem(database: Database, item: Item): Promise<void> {
  const texts = {
    search_headings: item.title,
    search_index: `${item.title} ${getItemContent(item)}`,
  };
  return writeEntry(database, item, texts, getScopeToken(item.workFileId));
}

export function indexWorkFile(database: Database, workFile: WorkFile): Promise<void> {
  const texts = {
    search_headings: `${workFile.title} ${getWorkFileContent(workFile)}`,
    search_index: '',
  };
  return writeEntry(database, workFile, texts, WORK_FILE_SCOPE_TOKEN);
}

export async function rebuildSearchIndex(database: Database): Promise<void> {
  for (const table of SEARCH_TABLES) {
    await database.run(sql.raw(`insert into ${table} (${table}) values ('delete-all')`));
  }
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
