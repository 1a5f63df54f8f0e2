import { isRowEmpty, listFilledRows } from './tableRows';
import type { Field, FieldValues, FormValues, Section, TableRow, TableSection } from './types';

function pickValues(fields: Field[], known: FieldValues): FieldValues {
  const entries = fields.map(field => [field.id, known[field.sourceId ?? field.id]]);
  return Object.fromEntries(entries.filter(([, text]) => text));
}

function pickRows(section: TableSection, known: FormValues): TableRow[] {
  return (known.tables[section.sourceId ?? section.id] ?? [])
    .map(row => ({ ...row, cells: pickValues(section.columns, row.cells) }))
    .filter(row => !isRowEmpty(row));
}

/** Fills the empty fields and tables of `values` from `known`. It never replaces typed text. */
export function prefillValues(
  sections: Section[],
  known: FormValues,
  values: FormValues = { fields: {}, tables: {} },
): FormValues {
  const fields = { ...values.fields };
  const tables = { ...values.tables };
  for (const section of sections) {
    if (section.kind === 'fields') {
      const emptyFields = section.fields.filter(field => !fields[field.id]?.trim());
      Object.assign(fields, pickValues(emptyFields, known.fields));
    } else if (listFilledRows(section, values).length === 0) {
      tables[section.id] = pickRows(section, known);
    }
  }
  return { fields, tables };
}

/** Combines sources of known values. For each field and table, the first source that has it wins. */
export function mergeKnownValues(sources: FormValues[]): FormValues {
  const lastToFirst = [...sources].reverse();
  const fields = lastToFirst.flatMap(source => Object.entries(source.fields));
  const tables = lastToFirst.flatMap(source => Object.entries(source.tables));
  return {
    fields: Object.fromEntries(fields.filter(([, text]) => text.trim())),
    tables: Object.fromEntries(tables.filter(([, rows]) => !rows.every(isRowEmpty))),
  };
}
