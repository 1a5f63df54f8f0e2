import { isGataLike } from './cells';
import { findHeaderRole, isTotalLabel } from './headers';
import { splitEntries } from './splitEntries';
import type { SourceRecord } from './types';

const MAX_HEADING_COUNT = 20;
const MIN_NUMBERED_COLUMN_COUNT = 3;

export interface Sections {
  /** The column names; empty when the list has none. */
  header: string[];
  dataRecords: SourceRecord[];
  skippedRecords: SourceRecord[];
}

function getFirstCell({ cells }: SourceRecord): string {
  return cells.find(Boolean) ?? '';
}

function hasGataLikeEntry({ cells }: SourceRecord): boolean {
  return cells.some(cell => splitEntries(cell).some(isGataLike));
}

/** A mistyped first gata such as `12x3` is data, to be reported; `1434 फसली` is a title. */
function isTitle(record: SourceRecord): boolean {
  return !hasGataLikeEntry(record) && !/^\d\S*$/.test(getFirstCell(record));
}

function isNamedHeader(record: SourceRecord): boolean {
  const roles = record.cells.map(findHeaderRole);
  const knownRoleCount = roles.filter(Boolean).length;
  return roles.includes('no') && (knownRoleCount > 1 || !hasGataLikeEntry(record));
}

/** Official tables number their columns 1, 2, 3 in a row under the header. */
function isColumnNumbering({ cells }: SourceRecord): boolean {
  return (
    cells.length >= MIN_NUMBERED_COLUMN_COUNT &&
    cells.every((cell, index) => cell.replace(/[()]/g, '') === String(index + 1))
  );
}

/** The index of the first data record, and whether the record before it names the columns. */
function findDataStart(records: SourceRecord[]): { startIndex: number; hasHeader: boolean } {
  let headerIndex = -1;
  let dataWidthAbove = 0;
  for (const [index, record] of records.slice(0, MAX_HEADING_COUNT).entries()) {
    // A title such as `1434` looks like a gata, but is narrower than the header under it.
    const width = record.cells.length;
    if (isGataLike(getFirstCell(record))) dataWidthAbove = Math.max(dataWidthAbove, width);
    else if (width > dataWidthAbove && isNamedHeader(record)) headerIndex = index;
    if (headerIndex >= 0 && headerIndex < index && hasGataLikeEntry(record)) break;
  }
  if (headerIndex >= 0) return { startIndex: headerIndex + 1, hasHeader: true };

  const dataIndex = records.findIndex(record => !isTitle(record));
  if (dataIndex < 0) return { startIndex: records.length, hasHeader: false };
  const headingWidth = records[dataIndex - 1]?.cells.length ?? 0;
  const dataWidth = records[dataIndex]?.cells.length ?? 0;
  return { startIndex: dataIndex, hasHeader: headingWidth > 1 && headingWidth >= dataWidth };
}

/** Separates the header and the data from titles, totals and repeated headers. */
export function splitSections(records: SourceRecord[]): Sections {
  const { startIndex, hasHeader } = findDataStart(records);
  const header = (hasHeader && records[startIndex - 1]?.cells) || [];
  const skippedRecords = records.slice(0, hasHeader ? startIndex - 1 : startIndex);
  const dataRecords: SourceRecord[] = [];

  for (const [index, record] of records.slice(startIndex).entries()) {
    const firstCell = getFirstCell(record);
    const isSkipped =
      (hasHeader && index === 0 && isColumnNumbering(record)) ||
      (!/^\d/.test(firstCell) && (isTotalLabel(firstCell) || isNamedHeader(record)));
    (isSkipped ? skippedRecords : dataRecords).push(record);
  }
  return { header, dataRecords, skippedRecords };
}
