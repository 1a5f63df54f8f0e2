import { type SQL, sql } from 'drizzle-orm';

import { foldSearchText } from '@/domain/searchText';

import type { Database } from './createDatabase';
import type { Item } from './schema/items';
import type { WorkFile } from './schema/workFiles';

/** Keeps a statement within SQLite's limit on parameters. */
const BATCH_SIZE = 200;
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

interface SearchEntry extends Record<SearchTable, string> {
  record: Item | WorkFile;
  scopeToken: string;
}

const selectRowId = (recordId: string): SQL =>
  sql`(select id from search_records where record_id = ${recordId})`;

async function writeBatch(database: Database, entries: SearchEntry[]): Promise<void> {
  const isListed = sql`record_id in ${entries.map(({ record }) => record.id)}`;
  for (const table of SEARCH_TABLES) {
    await database.run(
      sql`delete from ${sql.raw(table)} where rowid in (select id from search_records where ${isListed})`,
    );
  }
  const deletedIds = entries.flatMap(({ record }) => (record.deletedAt ? record.id : []));
  if (deletedIds.length > 0)
    await database.run(sql`delete from search_records where record_id in ${deletedIds}`);

  const liveEntries = entries.filter(({ record }) => !record.deletedAt);
  if (liveEntries.length === 0) return;
  const listValues = (getValues: (entry: SearchEntry) => SQL): SQL =>
    sql.join(liveEntries.map(getValues), sql`, `);
  await database.run(
    sql`insert or ignore into search_records (record_id) values ${listValues(({ record }) => sql`(${record.id})`)}`,
  );
  for (const table of SEARCH_TABLES) {
    const values = listValues(
      entry =>
        sql`(${selectRowId(entry.record.id)}, ${foldSearchText(entry[table])}, ${entry.scopeToken})`,
    );
    await database.run(sql`insert into ${sql.raw(table)} (rowid, body, scope) values ${values}`);
  }
}

async function writeEntries(database: Database, entries: SearchEntry[]): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE)
    await writeBatch(database, entries.slice(startIndex, startIndex + BATCH_SIZE));
}

export const WORK_FILE_SCOPE_TOKEN = 'scopeworkfiles';

/** Brings the index in line with the rows, in the transaction that changed them. */
export function indexItems(database: Database, changedItems: Item[]): Promise<void> {
  const entries = changedItems.map(item => ({
    record: item,
    search_headings: item.title,
    search_index: `${item.title} ${getItemContent(item)}`,
    scopeToken: getScopeToken(item.workFileId),
  }));
  return writeEntries(database, entries);
}

export function indexWorkFiles(database: Database, changedFiles: WorkFile[]): Promise<void> {
  const entries = changedFiles.map(workFile => ({
    record: workFile,
    search_headings: `${workFile.title} ${getWorkFileContent(workFile)}`,
    search_index: '',
    scopeToken: WORK_FILE_SCOPE_TOKEN,
  }));
  return writeEntries(database, entries);
}
