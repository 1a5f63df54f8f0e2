import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { applications } from '@/database/schema/applications';
import { bighaValues, familyTrees } from '@/database/schema/calculators';
import {
  diaryEntries,
  reports,
  signatures,
  visitAttachments,
  visits,
  waveforms,
} from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { mapOverlays } from '@/database/schema/maps';
import { markPictures } from '@/database/schema/markPictures';
import { measurements } from '@/database/schema/measurements';
import { photoMeta } from '@/database/schema/photos';
import { portalPdfs } from '@/database/schema/portals';
import { reminders } from '@/database/schema/reminders';
import { surveyGatas, surveyJobs, surveyMacros } from '@/database/schema/survey';
import { profiles, villages } from '@/database/schema/user';
import { workFiles } from '@/database/schema/workFiles';

/** A table that spreads `recordColumns`. */
export type RecordTable = SQLiteTable & { id: SQLiteColumn; updatedAt: SQLiteColumn };

export interface RecordRow extends Record<string, unknown> {
  id: string;
  updatedAt: Date;
  deletedAt: Date | null;
}

export interface ArchiveTable {
  table: RecordTable;
  /**
   * What becomes of an incoming row that was also edited here:
   * - `copy`: it is added under a new id, with the rows that it owns.
   * - `note`: its text is added as a note, because its id is a date that has only one row.
   * - `newest`: the later edit wins. An item's details are instead kept or copied with the item.
   */
  onConflict: 'copy' | 'note' | 'newest';
  /** The Trash screen lists its deleted rows, and removes them for good. */
  hasTrash?: boolean;
}

/** Everything that an archive holds. A table comes after the tables that it references. */
export const ARCHIVE_TABLES: ArchiveTable[] = [
  { table: profiles, onConflict: 'newest' },
  { table: villages, onConflict: 'newest' },
  { table: bighaValues, onConflict: 'newest' },
  { table: signatures, onConflict: 'newest' },
  { table: markPictures, onConflict: 'newest' },
  { table: mapOverlays, onConflict: 'newest' },
  { table: workFiles, onConflict: 'copy', hasTrash: true },
  { table: items, onConflict: 'copy', hasTrash: true },
  { table: photoMeta, onConflict: 'newest' },
  { table: portalPdfs, onConflict: 'newest' },
  { table: measurements, onConflict: 'newest' },
  { table: familyTrees, onConflict: 'newest' },
  { table: visits, onConflict: 'newest' },
  { table: visitAttachments, onConflict: 'newest' },
  { table: waveforms, onConflict: 'newest' },
  { table: reports, onConflict: 'copy' },
  { table: reminders, onConflict: 'copy' },
  { table: applications, onConflict: 'copy' },
  { table: diaryEntries, onConflict: 'note' },
  { table: surveyJobs, onConflict: 'newest' },
  { table: surveyGatas, onConflict: 'newest' },
  { table: surveyMacros, onConflict: 'newest' },
];

export function findArchiveTable(tableName: string): ArchiveTable | undefined {
  return ARCHIVE_TABLES.find(({ table }) => getTableName(table) === tableName);
}

/** The keys of the columns that name a row's owner: foreign keys that cascade on delete. */
export function listOwnerKeys(table: RecordTable): string[] {
  const ownerColumns = getTableConfig(table)
    .foreignKeys.filter(foreignKey => foreignKey.onDelete === 'cascade')
    .flatMap(foreignKey => foreignKey.reference().columns.map(column => column.name));
  return Object.entries(getTableColumns(table))
    .filter(([, column]) => ownerColumns.includes(column.name))
    .map(([key]) => key);
}
