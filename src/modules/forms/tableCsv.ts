import Papa from 'papaparse';

import { AppError } from '@/domain/AppError';
import { normalizeDigits } from '@/domain/numbers';
import type { Language } from '@/i18n/languages';
import { createCsv, escapeCsvText } from '@/modules/csv';

import { isNumericField } from './fieldValues';
import { formatRow, formatTotals, isRowEmpty, SERIAL_LABEL, TOTAL_LABEL } from './tableRows';
import type { Field, LocalizedText, TableRow, TableSection } from './types';

const MAX_ROW_COUNT = 1_000;

/** How `escapeCsvText` writes digits that must stay text. */
const TEXT_CONSTANT = /^="([\d/.-]+)"$/;
const GROUPED_NUMBER = /^[\d.][\d,.]*$/;

/** A number is written bare, so that a spreadsheet can add it up. */
function escapeCell(column: Field | undefined, text: string): string {
  const isNumber = column && isNumericField(column) && GROUPED_NUMBER.test(text);
  return isNumber ? text.replace(/,/g, '') : escapeCsvText(text);
}

export function createTableCsv(
  section: TableSection,
  rows: TableRow[],
  language: Language,
): string {
  const escapeCells = (cells: string[]) =>
    cells.map((text, index) => escapeCell(section.columns[index], text));
  const totals = formatTotals(section, rows);
  const records = [
    [SERIAL_LABEL[language], ...section.columns.map(column => column.label[language])],
    ...rows.map((row, index) => [index + 1, ...escapeCells(formatRow(section, row, language))]),
    ...(totals ? [[TOTAL_LABEL[language], ...escapeCells(totals)]] : []),
  ];
  return createCsv(records);
}

function normalizeLabel(text: string): string {
  return text.toLowerCase().replace(/\(.*\)|संख्या|सं[.०0]|\bno\b|\bnumber\b|[\s.]/g, '');
}

function matchesLabel(text: string, label: LocalizedText): boolean {
  const labels = [label.hi, label.en];
  const normalizedText = normalizeLabel(text);
  return labels.some(
    candidate =>
      candidate === text || (normalizedText !== '' && normalizeLabel(candidate) === normalizedText),
  );
}

function splitRecords(text: string): string[][] {
  // A copied spreadsheet range is tab-separated, and its cells may contain commas.
  const delimiter = ['\t', '|'].find(candidate => text.includes(candidate)) ?? ',';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' });
  if (errors.length > 0) {
    throw new AppError('pasteUnreadable', `Pasted text is not valid CSV: ${errors[0]?.message}`);
  }
  return data.map(record => record.map(cell => cell.trim().replace(TEXT_CONSTANT, '$1')));
}

/** The column for each position of a record. A position that matches no column is undefined. */
type ColumnMapping = (Field | undefined)[];

/** Returns null when `record` is data: a header names at least two columns. */
function mapHeader(record: string[], columns: Field[]): ColumnMapping | null {
  const mapping = record.map(text => columns.find(column => matchesLabel(text, column.label)));
  if (mapping.filter(Boolean).length < 2) return null;

  const unknownLabel = record.find((text, index) => index > 0 && text && !mapping[index]);
  if (unknownLabel) {
    throw new AppError('pasteUnknownColumn', `Header "${unknownLabel}" matches no column.`, {
      label: unknownLabel,
    });
  }
  return mapping;
}

function mapPositions(records: string[][], columns: Field[]): ColumnMapping {
  const hasSerialColumn = records.every(
    (record, index) =>
      record.length > columns.length &&
      parseInt(normalizeDigits(record[0] ?? ''), 10) === index + 1,
  );
  return hasSerialColumn ? [undefined, ...columns] : columns;
}

/** Reads rows copied from a spreadsheet or a message, with or without a header and a totals row. */
export function parsePastedRows(
  text: string,
  { columns }: TableSection,
  existingRowCount = 0,
): TableRow[] {
  const allRecords = splitRecords(text);
  const headerMapping = mapHeader(allRecords[0] ?? [], columns);
  const records = allRecords
    .slice(headerMapping ? 1 : 0)
    .filter(record => !matchesLabel(record.find(Boolean) ?? '', TOTAL_LABEL));
  const mapping = headerMapping ?? mapPositions(records, columns);

  const rows = records.map((record, recordIndex) => {
    if (record.slice(mapping.length).some(Boolean)) {
      throw new AppError(
        'pasteTooManyColumns',
        `Record ${recordIndex + 1} exceeds ${mapping.length} cells.`,
        {
          rowNumber: recordIndex + 1,
          columnCount: columns.length,
        },
      );
    }
    const entries = mapping.flatMap((column, index) =>
      column ? [[column.id, record[index] ?? '']] : [],
    );
    return { cells: Object.fromEntries(entries) };
  });
  const filledRows = rows.filter(row => !isRowEmpty(row));
  if (filledRows.length === 0) throw new AppError('pasteEmpty', 'Pasted text has no records.');
  const rowCount = existingRowCount + filledRows.length;
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError('tooManyRows', `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}.`, {
      maxRowCount: MAX_ROW_COUNT,
    });
  }
  return filledRows;
}
