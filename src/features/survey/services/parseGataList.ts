import { MAX_GATA_LIST_ROW_COUNT } from '@contracts/limits';

import { describeColumns, detectGataSource } from './gataList/detectLayout';
import { findConflicts } from './gataList/findConflicts';
import { findHeaderRole } from './gataList/headers';
import { readRecords } from './gataList/readRecords';
import { listColumnKeys, readEntries, readTable, type RowReading } from './gataList/readRows';
import { splitSections } from './gataList/splitSections';
import type { GataList, GataListError, ListErrorKind, ReadingOptions } from './gataList/types';

function createRefusedList(error: GataListError | ListErrorKind): GataList {
  return {
    columns: [],
    rows: [],
    errors: [typeof error === 'string' ? { kind: error, rowNumber: null, value: '' } : error],
    skippedRecords: [],
    gataSource: null,
    sourceColumns: [],
  };
}

/** A lock covers all of a gata's rows, so a gata that lost a row must not be run with the rest. */
function selectUsableRows(reading: RowReading): Pick<GataList, 'rows' | 'errors'> {
  const conflicts = findConflicts(reading.rows);
  const incompleteKeys = new Set(reading.incompleteGatas.map(({ no, code }) => code ?? no));
  const errors = [...reading.errors];
  const rows = reading.rows.filter(row => {
    const isIncomplete = incompleteKeys.has(row.no) || incompleteKeys.has(row.code ?? row.no);
    const kind = conflicts.get(row) ?? (isIncomplete ? 'incompleteGata' : null);
    if (kind) errors.push({ kind, rowNumber: row.rowNumber, value: row.no });
    return kind === null;
  });
  errors.sort((first, second) => Number(first.rowNumber) - Number(second.rowNumber));
  return { rows, errors };
}

/**
 * Reads a pasted or CSV list of gatas: either bare numbers, or a table with one row for each crop
 * or holder. It never throws. Every line ends up in `rows`, `errors` or `skippedRecords`.
 */
export function parseGataList(text: string, options: ReadingOptions = {}): GataList {
  const records = readRecords(text);
  if (!Array.isArray(records)) return createRefusedList(records);
  const { header, dataRecords, skippedRecords } = splitSections(records);
  if (dataRecords.length === 0) return createRefusedList('noGatas');

  // Under a header of one name, every cell is a gata.
  const namedIndex = header.length > 1 ? header.map(findHeaderRole).indexOf('no') : -1;
  const gataSource =
    options.gataSource ??
    (namedIndex >= 0 ? namedIndex : detectGataSource(dataRecords, header.length > 1));
  const sourceColumns = describeColumns(
    header.length > 1 ? header : [],
    dataRecords,
    typeof gataSource === 'number' ? gataSource : -1,
    options.rolesByIndex ?? {},
  );
  if (gataSource === null) return { ...createRefusedList('ambiguousLayout'), sourceColumns };

  const isTable = gataSource !== 'everyCell';
  const reading = isTable
    ? readTable(dataRecords, sourceColumns)
    : readEntries(dataRecords, MAX_GATA_LIST_ROW_COUNT);
  if (reading.rows.length + reading.errors.length > MAX_GATA_LIST_ROW_COUNT)
    return createRefusedList('tooManyRows');

  const columns = (isTable ? listColumnKeys(sourceColumns) : []).filter(
    (key): key is string => key !== null && key !== 'no' && key !== 'code',
  );
  return { ...selectUsableRows(reading), columns, skippedRecords, gataSource, sourceColumns };
}
