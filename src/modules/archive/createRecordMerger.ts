import { eq, inArray } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { type WorkFile, workFiles } from '@/database/schema/workFiles';
import { indexItems, indexWorkFiles } from '@/database/searchIndex';
import { createRecordFields, type Services } from '@/modules/services/services';

import { listOwnerKeys, type RecordRow, type RecordTable } from './archiveTables';
import type { FileInstaller } from './createFileInstaller';
import { listFilePaths, listStrings } from './filePaths';
import type { RecordFile } from './recordFiles';
import { type MergeOutcome, resolveMerge } from './resolveMerge';
import { readRowVersions, saveIncomingVersions } from './rowVersions';

/** How many work files, items, reports, reminders, applications and diary days had each outcome. */
export type ImportSummary = Record<MergeOutcome, number>;

interface MergeContext {
  services: Services;
  transaction: Database;
  installer: FileInstaller;
  /** Marks the title of the incoming side of a conflict, in the user's language. */
  formatCopyTitle: (title: string) => string;
}

export interface RecordMerger {
  mergeFile(recordFile: RecordFile): Promise<void>;
  summary: ImportSummary;
  /** Files of items that the archive replaced. Remove them once the transaction has committed. */
  replacedPaths: string[];
}

async function indexRows(database: Database, table: RecordTable, rows: RecordRow[]): Promise<void> {
  if (table === items) await indexItems(database, rows as Item[]);
  if (table === workFiles) await indexWorkFiles(database, rows as WorkFile[]);
}

async function insertRows(
  database: Database,
  table: RecordTable,
  rows: Partial<RecordRow>[],
): Promise<void> {
  if (rows.length === 0) return;
  await indexRows(
    database,
    table,
    (await database.insert(table).values(rows).returning()) as RecordRow[],
  );
}

export function createRecordMerger({
  services,
  transaction,
  installer,
  formatCopyTitle,
}: MergeContext): RecordMerger {
  const summary: ImportSummary = { insert: 0, keep: 0, replace: 0, conflict: 0, trash: 0 };
  const replacedPaths: string[] = [];
  const copyIdsByOriginalId = new Map<string, string>();
  const outcomesByItemId = new Map<string, MergeOutcome>();
  // The trash restores a work file with the items that share its `deletedAt`.
  const now = services.ports.clock.now();
  const deletion = { deletedAt: now, updatedAt: now };

  async function replaceRow(
    table: RecordTable,
    localRow: RecordRow,
    incomingRow: RecordRow,
  ): Promise<void> {
    const row = await installer.install(incomingRow);
    const storedRows = await transaction
      .update(table)
      .set(row)
      .where(eq(table.id, row.id))
      .returning();
    await indexRows(transaction, table, storedRows as RecordRow[]);
    if (table !== items) return;
    const keptPaths = listFilePaths(row);
    replacedPaths.push(
      ...listFilePaths([localRow.path, localRow.thumbnailPath]).filter(
        path => !keptPaths.includes(path),
      ),
    );
  }

  /** The copy has no owner, because the owner already has the original. */
  function createCopy(row: RecordRow, ownerKeys: string[]): Promise<RecordRow> {
    const id = services.ports.createUuid();
    copyIdsByOriginalId.set(row.id, id);
    const title = typeof row.title === 'string' ? { title: formatCopyTitle(row.title) } : {};
    return installer.installCopy({
      ...row,
      ...title,
      ...Object.fromEntries(ownerKeys.map(key => [key, null])),
      id,
    });
  }

  /** Copies a row along with its owner. Resolves to undefined if no owner of the row was copied. */
  async function copyWithOwner(
    row: RecordRow,
    ownerKeys: string[],
  ): Promise<RecordRow | undefined> {
    let copy = row;
    for (const ownerKey of ownerKeys) {
      const ownerId = String(row[ownerKey]);
      const ownerCopyId = copyIdsByOriginalId.get(ownerId);
      if (ownerCopyId === undefined) continue;
      // Some tables derive a row's id from its owner's.
      const id = row.id.includes(ownerId)
        ? copy.id.replace(ownerId, ownerCopyId)
        : services.ports.createUuid();
      copy = { ...copy, [ownerKey]: ownerCopyId, id };
    }
    return copy === row ? undefined : installer.installCopy(copy);
  }

  async function insertAsNote({ id, content }: RecordRow): Promise<void> {
    const body = listStrings((content as { values?: unknown }).values)
      .filter(Boolean)
      .join('\n');
    const note = {
      ...createRecordFields(services),
      kind: 'note',
      title: formatCopyTitle(id),
      body,
    };
    await insertRows(transaction, items, [note]);
  }

  /** An item's details go with the side of the item that was kept, whichever clock is later. */
  function isIncomingPreferred(row: RecordRow, localRow: RecordRow, ownerKeys: string[]): boolean {
    const outcomes = ownerKeys.flatMap(key => outcomesByItemId.get(String(row[key])) ?? []);
    return outcomes.length > 0 ? outcomes.includes('replace') : row.updatedAt > localRow.updatedAt;
  }

  async function mergeFile({
    table,
    onConflict,
    hasTrash = false,
    records,
  }: RecordFile): Promise<void> {
    const rowIds = records.map(({ row }) => row.id);
    const localRows = (await transaction
      .select()
      .from(table)
      .where(inArray(table.id, rowIds))) as RecordRow[];
    const getVersions = await readRowVersions(transaction, table, rowIds);
    const ownerKeys = listOwnerKeys(table);
    const newRows: RecordRow[] = [];

    for (const incoming of records) {
      const ownedCopy = await copyWithOwner(incoming.row, ownerKeys);
      if (ownedCopy) {
        newRows.push(ownedCopy);
        continue;
      }
      const localRow = localRows.find(row => row.id === incoming.row.id);
      const local = { row: localRow, versions: getVersions(incoming.row.id) };
      const outcome = resolveMerge(local, incoming, hasTrash);
      if (onConflict !== 'newest') summary[outcome]++;
      if (table === items) outcomesByItemId.set(incoming.row.id, outcome);

      if (!localRow) {
        const row = outcome === 'trash' ? { ...incoming.row, ...deletion } : incoming.row;
        newRows.push(await installer.install(row));
      } else if (outcome === 'keep' || outcome === 'trash')
        await installer.restoreMissing(localRow);
      else if (outcome === 'replace') await replaceRow(table, localRow, incoming.row);
      else if (onConflict === 'copy') newRows.push(await createCopy(incoming.row, ownerKeys));
      else if (onConflict === 'note') await insertAsNote(incoming.row);
      else if (isIncomingPreferred(incoming.row, localRow, ownerKeys))
        await replaceRow(table, localRow, incoming.row);
    }

    await insertRows(transaction, table, newRows);
    await saveIncomingVersions(transaction, table, records);
  }

  return { mergeFile, summary, replacedPaths };
}
