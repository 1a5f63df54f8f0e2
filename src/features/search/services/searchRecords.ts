import { inArray, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import {
  getItemContent,
  getScopeToken,
  getWorkFileContent,
  type SearchTable,
  WORK_FILE_SCOPE_TOKEN,
} from '@/database/searchIndex';

import {
  createHighlightPattern,
  createSnippet,
  highlightText,
  type TextSegment,
} from './highlight';
import { createMatchExpression, createSplitWordExpression, parseSearchTerms } from './searchTerms';

export const MAX_RESULT_COUNT = 40;
const MAX_WORK_FILE_RESULT_COUNT = 10;

export interface SearchResult {
  id: string;
  /** Null when the result is a work file. */
  item: Item | null;
  /** The title of the item's work file. */
  workFileTitle: string | undefined;
  title: TextSegment[];
  snippet: TextSegment[];
}

/** Newest first. Unlike a relevance order, this lets FTS5 stop after `limit` matches. */
async function findRecordIds(
  database: Database,
  table: SearchTable,
  expression: string,
  limit: number,
): Promise<string[]> {
  const index = sql.raw(table);
  const rows = await database.values<[string]>(
    sql`select record_id from ${index} join search_records on id = ${index}.rowid
        where ${index} match ${expression} order by ${index}.rowid desc limit ${limit}`,
  );
  return rows.map(([recordId]) => recordId);
}

/**
 * Finds work files, then items by title, then items by content. With `workFileId` (null for
 * Unfiled), finds only that work file's items.
 */
export async function searchRecords(
  database: Database,
  query: string,
  workFileId?: string | null,
): Promise<SearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  const expression = createMatchExpression(terms);
  const scopeFilter = workFileId === undefined ? '' : ` AND scope:${getScopeToken(workFileId)}`;

  const recordIds = new Set<string>();
  async function addMatches(
    table: SearchTable,
    matchExpression: string,
    limit = MAX_RESULT_COUNT,
  ): Promise<void> {
    if (recordIds.size >= MAX_RESULT_COUNT) return;
    const matchingIds = await findRecordIds(database, table, matchExpression + scopeFilter, limit);
    matchingIds.forEach(recordId => recordIds.add(recordId));
  }
  await addMatches(
    'search_headings',
    `body:(${expression}) AND scope:${WORK_FILE_SCOPE_TOKEN}`,
    MAX_WORK_FILE_RESULT_COUNT,
  );
  await addMatches('search_headings', `body:(${expression})`);
  await addMatches('search_index', `body:(${expression})`);
  await addMatches('search_index', `body:(${createSplitWordExpression(terms)})`);

  const resultIds = [...recordIds].slice(0, MAX_RESULT_COUNT);
  const foundItems = await database.select().from(items).where(inArray(items.id, resultIds));
  const foundFiles = await database
    .select()
    .from(workFiles)
    .where(inArray(workFiles.id, resultIds));
  const parentFiles = await database
    .select({ id: workFiles.id, title: workFiles.title })
    .from(workFiles)
    .where(
      inArray(
        workFiles.id,
        foundItems.flatMap(item => item.workFileId ?? []),
      ),
    );
  const pattern = createHighlightPattern(terms);
  return [
    ...foundFiles.map(file => ({ record: file, item: null, content: getWorkFileContent(file) })),
    ...foundItems.map(item => ({ record: item, item, content: getItemContent(item) })),
  ]
    .map(({ record, item, content }) => ({
      id: record.id,
      item,
      workFileTitle: parentFiles.find(({ id }) => id === item?.workFileId)?.title,
      title: highlightText(record.title, pattern),
      snippet: createSnippet(content, pattern),
    }))
    .sort((first, second) => resultIds.indexOf(first.id) - resultIds.indexOf(second.id));
}
