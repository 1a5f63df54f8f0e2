import { parseNumber } from '@/domain/numbers';
import type { Language } from '@/i18n/languages';

import { findFieldIssue, formatFieldValue, isNumericField } from './fieldValues';
import type { Field, FormValues, Section, TableRow, TableSection } from './types';

export const SERIAL_LABEL = { hi: 'क्र.', en: 'No.' };
export const TOTAL_LABEL = { hi: 'योग', en: 'Total' };

export function isRowEmpty(row: TableRow): boolean {
  return !row.photoItemId && !row.signature && Object.values(row.cells).every(cell => !cell.trim());
}

export function listFilledRows(section: TableSection, values: FormValues): TableRow[] {
  return (values.tables[section.id] ?? []).filter(row => !isRowEmpty(row));
}

export function hasRowIssue(section: TableSection, row: TableRow): boolean {
  return section.columns.some(column => findFieldIssue(column, row.cells));
}

export function hasSectionIssue(section: Section, values: FormValues): boolean {
  return section.kind === 'table'
    ? listFilledRows(section, values).some(row => hasRowIssue(section, row))
    : section.fields.some(field => findFieldIssue(field, values.fields));
}

/** Inserts a copy after the row. A photo or a signature belongs to one row and is not copied. */
export function duplicateRow(rows: TableRow[], rowIndex: number): TableRow[] {
  return rows.flatMap((row, index) => (index === rowIndex ? [row, { cells: row.cells }] : [row]));
}

export function formatRow(section: TableSection, row: TableRow, language: Language): string[] {
  return section.columns.map(column => formatFieldValue(column, row.cells[column.id], language));
}

/** Sums the values as they are printed, so that the printed column adds up. Empty if none is set. */
export function formatColumnTotal(column: Field, rows: TableRow[]): string {
  const numbers = rows
    .map(row => parseNumber(formatFieldValue(column, row.cells[column.id], 'en')))
    .filter(value => value !== null);
  if (!column.hasTotal || numbers.length === 0) return '';
  const total = numbers.reduce((sum, value) => sum + value, 0);
  return formatFieldValue(column, total.toFixed(6), 'en');
}

/** One cell per column, or null when the table has nothing to sum. */
export function formatTotals(section: TableSection, rows: TableRow[]): string[] | null {
  const totals = section.columns.map(column => formatColumnTotal(column, rows));
  return rows.length > 1 && totals.some(Boolean) ? totals : null;
}

/** The row's filled summary cells. Text stands alone; a number follows its column's label. */
export function describeRow(section: TableSection, row: TableRow, language: Language): string[] {
  const { columns, summaryColumnIds = columns.map(column => column.id) } = section;
  return summaryColumnIds
    .flatMap(columnId => columns.filter(column => column.id === columnId))
    .flatMap(column => {
      const text = formatFieldValue(column, row.cells[column.id], language);
      const needsLabel = column.type === 'identifier' || isNumericField(column);
      if (text === '') return [];
      return needsLabel ? `${column.label[language]} ${text}` : text;
    });
}
