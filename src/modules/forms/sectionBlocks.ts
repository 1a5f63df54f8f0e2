import { createSignatureSvg } from '@/domain/signature';
import type { Language } from '@/i18n/languages';
import {
  createDataTable,
  createFieldTable,
  createHeading,
  type DataTable,
} from '@/modules/documents/blocks';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { isNumericField } from './fieldValues';
import { listPrintedFields } from './printedSections';
import { formatRow, formatTotals, listFilledRows, SERIAL_LABEL, TOTAL_LABEL } from './tableRows';
import type { Field, FieldSection, FormValues, Section, TableRow, TableSection } from './types';

const SIGNATURE_LABEL = { hi: 'हस्ताक्षर', en: 'Signature' };
const PHOTO_LABEL = { hi: 'फोटो', en: 'Photo' };
/** In points. */
const SIGNATURE_SIZE: [number, number] = [96, 30];
/** Longer values get the full width of the page. */
const MAX_HALF_WIDTH_LENGTH = 48;

type DataColumn = DataTable['columns'][number];

export interface PrintContext {
  values: FormValues;
  language: Language;
  /** The document's photos in printed order. A row refers to its photo by position. */
  photoItemIds: string[];
}

/** Short answers go in a table, followed by the paragraphs as running text. */
function createFieldBlock(
  section: FieldSection,
  { values, language }: PrintContext,
): Content | null {
  const fields = listPrintedFields(section.fields, values, language);
  if (fields.length === 0) return null;
  const shortFields = fields.filter(({ field }) => field.type !== 'paragraph');
  const paragraphs = fields.filter(({ field }) => field.type === 'paragraph');
  const hasLongValue = shortFields.some(({ value }) => value.length > MAX_HALF_WIDTH_LENGTH);
  return [
    createFieldTable(shortFields, hasLongValue ? 1 : 2),
    ...paragraphs.map(({ label, value }): Content => ({
      text: [{ text: `${label}: `, bold: true }, value],
      margin: [0, 2, 0, 4],
    })),
  ];
}

function createColumn(column: Field, section: TableSection, language: Language): DataColumn {
  const hasParagraph = section.columns.some(({ type }) => type === 'paragraph');
  const flexibleType = hasParagraph ? 'paragraph' : 'text';
  return {
    title: column.label[language],
    width: column.type === flexibleType ? '*' : 'auto',
    alignment: isNumericField(column) ? 'right' : 'left',
  };
}

/** An unsigned row keeps the same height, so that it can be signed with a pen. */
function createSignatureCell({ signature }: TableRow): Content {
  return signature
    ? { svg: createSignatureSvg(signature), fit: SIGNATURE_SIZE, alignment: 'center' }
    : { text: '', margin: [0, 0, 0, SIGNATURE_SIZE[1] / 2] };
}

function createAttachmentColumns(
  section: TableSection,
  rows: TableRow[],
  { language, photoItemIds }: PrintContext,
): (DataColumn & { createCell: (row: TableRow) => Content })[] {
  if (section.rowAttachment === 'signature') {
    return [
      {
        title: SIGNATURE_LABEL[language],
        width: SIGNATURE_SIZE[0],
        createCell: createSignatureCell,
      },
    ];
  }
  const getPhotoNumber = (row: TableRow) => photoItemIds.indexOf(row.photoItemId ?? '') + 1;
  if (!rows.some(getPhotoNumber)) return [];
  return [
    {
      title: PHOTO_LABEL[language],
      width: 'auto',
      alignment: 'center',
      createCell: row => String(getPhotoNumber(row) || ''),
    },
  ];
}

function createTableBlock(section: TableSection, context: PrintContext): Content | null {
  const { values, language } = context;
  const filledRows = listFilledRows(section, values);
  const rowCount = Math.max(filledRows.length, section.minimumRowCount ?? 0);
  if (rowCount === 0) return null;

  const rows = Array.from({ length: rowCount }, (_, index) => filledRows[index] ?? { cells: {} });
  const attachmentColumns = createAttachmentColumns(section, rows, context);
  const totals = formatTotals(section, filledRows);
  return createDataTable({
    columns: [
      { title: SERIAL_LABEL[language], width: 'auto', alignment: 'center' },
      ...section.columns.map(column => createColumn(column, section, language)),
      ...attachmentColumns,
    ],
    rows: rows.map((row, index) => [
      String(index + 1),
      ...formatRow(section, row, language),
      ...attachmentColumns.map(column => column.createCell(row)),
    ]),
    totals: totals ? [TOTAL_LABEL[language], ...totals] : undefined,
  });
}

/** A section with nothing filled in is left out, heading included. */
export function createSectionBlocks(section: Section, context: PrintContext): Content {
  const block =
    section.kind === 'table'
      ? createTableBlock(section, context)
      : createFieldBlock(section, context);
  return block ? [createHeading(section.title[context.language]), block] : [];
}
