import { A4_SIZE, PAGE_MARGIN, PRINT_COLORS } from '@contracts/documentWorker/layout';
import type { Alignment, Content, Width } from '@contracts/documentWorker/layoutContent';

// The house style of composed PDFs. Lengths are in points.

/** The width between the margins of a portrait page. */
export const CONTENT_WIDTH = A4_SIZE.width - 2 * PAGE_MARGIN;
const BLOCK_GAP = 8;
const COLUMN_GAP = 14;
const SIGNATURE_SIZE: [number, number] = [130, 44];

export interface LabelledValue {
  label: string;
  value: string;
}

function splitIntoRows<Cell>(cells: Cell[], columnCount: number): (Cell | undefined)[][] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => cells[rowIndex * columnCount + index]),
  );
}

function createGrid(cells: Content[], columnCount: number): Content[] {
  return splitIntoRows(cells, columnCount).map(row => ({
    columns: row.map(cell => ({ stack: [cell ?? ''], width: '*' })),
    columnGap: COLUMN_GAP,
    unbreakable: true,
    margin: [0, 2, 0, BLOCK_GAP],
  }));
}

function createCaption(text: string): Content {
  return { text, fontSize: 9, color: PRINT_COLORS.textSecondary };
}

export function createHeading(text: string): Content {
  return {
    text,
    font: 'Heading',
    fontSize: 13,
    lineHeight: 0.9,
    color: PRINT_COLORS.accent,
    headlineLevel: 1,
    margin: [0, BLOCK_GAP, 0, 2],
  };
}

export function createParagraph(
  text: string,
  options: { alignment?: Alignment; bold?: boolean } = {},
): Content {
  return { text, lineHeight: 1.2, margin: [0, 0, 0, BLOCK_GAP], ...options };
}

/** Label and value pairs on ruled rows. Pairs with an empty value are left out. */
export function createFieldTable(fields: LabelledValue[], columnCount: 1 | 2 = 1): Content {
  const filledFields = fields.filter(field => field.value.trim() !== '');
  if (filledFields.length === 0) return [];
  const body = splitIntoRows(filledFields, columnCount).map(row =>
    row.flatMap((field): Content[] => [
      { text: field?.label ?? '', color: PRINT_COLORS.textSecondary, margin: [0, 0, 6, 0] },
      { text: field?.value ?? '', bold: true, margin: [0, 0, 10, 0] },
    ]),
  );
  const widths: Width[] = columnCount === 1 ? ['30%', '70%'] : ['19%', '31%', '19%', '31%'];
  return { table: { widths, body }, layout: 'rows', margin: [0, 0, 0, BLOCK_GAP] };
}

export interface DataTable {
  columns: { title: string; width?: Width; alignment?: Alignment }[];
  /** Text takes its column's alignment; any other content is used as it is. */
  rows: Content[][];
  totals?: string[];
}

/** A ruled table whose header repeats on every page. */
export function createDataTable({ columns, rows, totals }: DataTable): Content {
  const createRow = (cells: Content[], style: { bold?: boolean; fillColor?: string } = {}) =>
    columns.map(({ alignment }, columnIndex): Content => {
      const cell = cells[columnIndex] ?? '';
      return typeof cell === 'string' ? { text: cell, alignment, ...style } : cell;
    });
  const emphasis = { bold: true, fillColor: PRINT_COLORS.accentTint };
  const titles = columns.map(column => column.title);
  return {
    table: {
      widths: columns.map(column => column.width ?? '*'),
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        createRow(titles, emphasis),
        ...rows.map(row => createRow(row)),
        ...(totals ? [createRow(totals, emphasis)] : []),
      ],
    },
    layout: 'grid',
    fontSize: 9.5,
    margin: [0, 2, 0, BLOCK_GAP],
  };
}

/** The document's main results, large and side by side on a tinted panel. */
export function createFigurePanel(figures: LabelledValue[]): Content {
  const cells = figures.map(({ label, value }): Content => ({
    fillColor: PRINT_COLORS.accentTint,
    stack: [
      createCaption(label),
      { text: value, font: 'Heading', fontSize: 15, lineHeight: 0.8, color: PRINT_COLORS.accent },
    ],
  }));
  const widths = figures.map((_, index): Width => (index === figures.length - 1 ? '*' : 'auto'));
  return {
    table: { widths, body: [cells] },
    layout: 'panel',
    unbreakable: true,
    margin: [0, 2, 0, BLOCK_GAP],
  };
}

/** A caution on a tinted panel. */
export function createNotice(text: string): Content {
  const cell = {
    text,
    fontSize: 9.5,
    color: PRINT_COLORS.warning,
    fillColor: PRINT_COLORS.warningTint,
  };
  return {
    table: { widths: ['*'], body: [[cell]] },
    layout: 'panel',
    unbreakable: true,
    margin: [0, 2, 0, BLOCK_GAP],
  };
}

export interface CaptionedPhoto {
  path: string;
  caption?: string;
  /** Smaller text under the caption, such as coordinates and time. */
  detail?: string;
}

/** Each photo is fitted whole into its column, and stays on the page of its caption. */
export function createPhotoGrid(
  photos: CaptionedPhoto[],
  { columnCount = 2, maxPhotoHeight = 186 } = {},
): Content {
  const columnWidth = (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const cells = photos.map(({ path, caption, detail }): Content => ({
    alignment: 'center',
    stack: [
      { image: path, fit: [columnWidth, maxPhotoHeight], margin: [0, 0, 0, 3] },
      caption ? { text: caption, fontSize: 9.5, bold: true } : [],
      detail ? createCaption(detail) : [],
    ],
  }));
  return createGrid(cells, columnCount);
}

export interface Signatory {
  name: string;
  detail?: string;
  /** Without it, the space is left blank for a pen. */
  signatureSvg?: string;
}

/** Signatures over a rule and a name, three to a row, filled from the right. */
export function createSignatureGrid(signatories: Signatory[]): Content {
  const columnCount = 3;
  const cells = signatories.map(({ name, detail, signatureSvg }): Content => ({
    alignment: 'center',
    layout: 'innerRules',
    table: {
      widths: ['*'],
      heights: [SIGNATURE_SIZE[1], 0],
      body: [
        [
          signatureSvg
            ? { svg: signatureSvg, fit: SIGNATURE_SIZE, verticalAlignment: 'bottom' }
            : '',
        ],
        [{ stack: [{ text: name, bold: true }, detail ? createCaption(detail) : []] }],
      ],
    },
  }));
  const padding = Array<Content>(Math.max(0, columnCount - cells.length)).fill('');
  return cells.length === 0 ? [] : createGrid([...padding, ...cells], columnCount);
}
