import type { Language } from '@/i18n/languages';

import { formatFieldValue, getFieldText } from './fieldValues';
import { formatRow, formatTotals, listFilledRows, TOTAL_LABEL } from './tableRows';
import type { Field, FormValues, Section, TableSection } from './types';

export interface PrintedField {
  field: Field;
  label: string;
  value: string;
}

/** The fields that have a value, as they are printed. */
export function listPrintedFields(
  fields: Field[],
  values: FormValues,
  language: Language,
): PrintedField[] {
  return fields
    .map(field => ({
      field,
      label: field.label[language],
      value: formatFieldValue(field, getFieldText(field, values, language), language),
    }))
    .filter(({ value }) => value !== '');
}

/** The filled cells of one row on one line, each after its column's label. */
export function joinCells(columns: Field[], cells: string[], language: Language): string {
  return columns
    .flatMap((column, index) =>
      cells[index] ? [`${column.label[language]}: ${cells[index]}`] : [],
    )
    .join(', ');
}

function createTableLines(section: TableSection, values: FormValues, language: Language): string[] {
  const rows = listFilledRows(section, values);
  const totals = formatTotals(section, rows);
  const lines = rows.map(
    (row, index) =>
      `${index + 1}. ${joinCells(section.columns, formatRow(section, row, language), language)}`,
  );
  return totals
    ? [...lines, `${TOTAL_LABEL[language]} – ${joinCells(section.columns, totals, language)}`]
    : lines;
}

/** The section as plain text under its title; empty when nothing in it is filled. */
export function createSectionText(
  section: Section,
  values: FormValues,
  language: Language,
): string {
  const lines =
    section.kind === 'table'
      ? createTableLines(section, values, language)
      : listPrintedFields(section.fields, values, language).map(
          ({ label, value }) => `${label}: ${value}`,
        );
  return lines.length === 0 ? '' : [section.title[language], ...lines].join('\n');
}

/** Every typed value without labels, for the search index. */
export function createSearchText({ fields, tables }: FormValues): string {
  const rowValues = Object.values(tables).flatMap(rows => rows.map(row => row.cells));
  return [fields, ...rowValues].flatMap(Object.values).filter(Boolean).join(' · ');
}
