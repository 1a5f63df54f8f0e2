import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { AppError } from '@/domain/AppError';
import type { Services } from '@/modules/services';
import { MAX_GATA_LIST_ROW_COUNT } from '@contracts/limits';
import {
  COLUMNS,
  type GataRow,
  isIdentityColumn,
  type PortalTableRow,
} from '@contracts/survey/gatas';

import {
  getGataKey,
  isFrozen,
  listGataRows,
  readGatasById,
  readJob,
  saveGataList,
  updateJob,
} from '../engine';
import { cleanCell, parseArea, parseGataNumber } from './gataList/cells';
import { groupRows } from './gataList/findConflicts';
import { findHeaderRole } from './gataList/headers';
import { listColumnKeys } from './gataList/readRows';
import { findGataIdentities } from './gataQueries';

export interface EditCounts {
  changedCount: number;
  unchangedCount: number;
}

export function countListedGatas(rows: GataRow[]): number {
  return new Set(rows.map(getGataKey)).size;
}

export async function addColumns(
  services: Services,
  jobId: string,
  columns: string[],
): Promise<void> {
  const job = await readJob(services.database, jobId);
  await updateJob(services, jobId, { columns: [...new Set([...job.columns, ...columns])] });
}

/** Adds the gatas that the job lacks. A gata that it has keeps its values. */
export async function addGatas(
  services: Services,
  jobId: string,
  { rows, columns }: { rows: GataRow[]; columns: string[] },
): Promise<EditCounts> {
  const storedGatas = await findGataIdentities(services.database, { jobId });
  const storedKeys = new Set(storedGatas.map(getGataKey));
  const storedNumbers = new Set(storedGatas.map(gata => gata.no));
  // Without a code on either side, the same number must be taken for the same gata.
  const newRows = rows.filter(({ no, code }) =>
    code
      ? !storedKeys.has(getGataKey({ no, code })) && !storedKeys.has(getGataKey({ no, code: null }))
      : !storedNumbers.has(no),
  );
  const changedCount = countListedGatas(newRows);
  if (storedGatas.length + changedCount > MAX_GATA_LIST_ROW_COUNT) {
    throw new AppError('gataListFull', `A job holds at most ${MAX_GATA_LIST_ROW_COUNT} gatas.`);
  }
  await addColumns(services, jobId, columns);
  await saveGataList(services, jobId, newRows);
  return { changedCount, unchangedCount: countListedGatas(rows) - changedCount };
}

/**
 * Adds the gatas of a portal's table, with their areas. `unusableCount` rows are left out: the
 * number is unreadable, or is repeated without a unique code.
 */
export async function addPortalGatas(
  services: Services,
  jobId: string,
  tableRows: PortalTableRow[],
): Promise<EditCounts & { unusableCount: number }> {
  const readableRows = tableRows.flatMap(({ no: shownNo, code, area: shownArea }): GataRow[] => {
    const no = parseGataNumber(cleanCell(shownNo));
    const area = parseArea(cleanCell(shownArea ?? ''));
    return no ? [{ no, code, values: area ? { [COLUMNS.area]: area } : {} }] : [];
  });
  const rows = groupRows(readableRows, getGataKey).flatMap(group =>
    group.length === 1 ? group : [],
  );
  if (rows.length === 0) {
    throw new AppError('portalTableMissing', `None of ${tableRows.length} table rows is usable.`);
  }
  const { passKind } = await readJob(services.database, jobId);
  // Only a crop survey enters areas.
  const list =
    passKind === 'survey'
      ? { rows, columns: [COLUMNS.area] }
      : { rows: rows.map(row => ({ ...row, values: {} })), columns: [] };
  const counts = await addGatas(services, jobId, list);
  return { ...counts, unusableCount: tableRows.length - rows.length };
}

/** Leaves a frozen gata as it is, and one whose rows differ in `column`, such as two crops. */
export async function setColumnValue(
  services: Services,
  job: SurveyJob,
  gataIds: string[],
  { column, value }: { column: string; value: string },
): Promise<EditCounts> {
  const gatas = (await readGatasById(services.database, gataIds)).filter(
    gata =>
      !gata.deletedAt &&
      !isFrozen(gata) &&
      new Set(gata.rows.map(row => row[column] ?? '')).size === 1,
  );
  const rows = listGataRows(gatas).map(row => ({
    ...row,
    values: { ...row.values, [column]: value },
  }));
  await addColumns(services, job.id, [column]);
  await saveGataList(services, job.id, rows);
  return { changedCount: gatas.length, unchangedCount: gataIds.length - gatas.length };
}

/** Stores one gata's edited rows. Empty rows are dropped, but a gata keeps at least one. */
export async function saveGataRows(services: Services, gata: SurveyGata): Promise<void> {
  const filledRows = gata.rows.filter(row => Object.keys(row).length > 0);
  await addColumns(services, gata.jobId, filledRows.flatMap(Object.keys));
  const rows = filledRows.length > 0 ? filledRows : [{}];
  await saveGataList(services, gata.jobId, listGataRows([{ ...gata, rows }]));
}

/** Adds a column under the key that a pasted header of that name would get. */
export async function addNamedColumn(
  services: Services,
  jobId: string,
  name: string,
): Promise<void> {
  const role = findHeaderRole(name) ?? 'other';
  const [key] = listColumnKeys([{ name: cleanCell(name), role, samples: [] }]);
  if (!key || isIdentityColumn(key)) {
    throw new AppError('columnNameReserved', `name "${name}" is not the name of a value column.`);
  }
  await addColumns(services, jobId, [key]);
}
