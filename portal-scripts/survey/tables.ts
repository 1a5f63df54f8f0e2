import { listVisible } from '../runtime/dom';
import { readText, trimLabel } from './text';

export const TABLE_SELECTOR = 'table, [role=table], [role=grid]';
export const TABLE_ROW_SELECTOR = 'tr, [role=row]';
const CELL_SELECTOR = 'td, th, [role=cell], [role=gridcell], [role=columnheader], [role=rowheader]';
const TOTAL_LABEL = /^(कुल|योग|कुल योग|(grand )?total)\s*:?$/i;
const BOLD_FONT_WEIGHT = 600;

export interface DataTable {
  /** Tells the table from others on the page. */
  name: string;
  headers: string[];
  rows: { element: HTMLElement; cells: HTMLElement[] }[];
}

function getSpan(cell: HTMLElement, attribute: 'colspan' | 'rowspan'): number {
  return Number(cell.getAttribute(attribute)) || 1;
}

/** Each row's cells by column. A merged cell is repeated in every position that it covers. */
function expandSpans(rows: HTMLElement[]): HTMLElement[][] {
  const grid: HTMLElement[][] = rows.map(() => []);
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of Array.from(row.children) as HTMLElement[]) {
      if (!cell.matches(CELL_SELECTOR)) continue;
      while (grid[rowIndex]?.[columnIndex]) columnIndex++;
      for (const cells of grid.slice(rowIndex, rowIndex + getSpan(cell, 'rowspan'))) {
        for (let offset = 0; offset < getSpan(cell, 'colspan'); offset++) {
          cells[columnIndex + offset] = cell;
        }
      }
    }
  });
  return grid;
}

function isWording(cell: HTMLElement): boolean {
  return !/[\d०-९]/.test(cell.textContent ?? '') && !cell.querySelector('input, select');
}

/** Older pages write a header as a row of bold `td` cells. */
function isHeaderCell(cell: HTMLElement): boolean {
  if (cell.matches('th, [role=columnheader], thead *') || !cell.innerHTML.trim()) return true;
  if (!isWording(cell)) return false;
  const { fontWeight } = getComputedStyle(cell.querySelector('b, strong') ?? cell);
  return Number(fontWeight) >= BOLD_FONT_WEIGHT;
}

function readBackground([cell]: HTMLElement[]): string {
  return [cell, cell?.parentElement]
    .map(element => element && getComputedStyle(element).backgroundColor)
    .join();
}

function countHeaderRows(grid: HTMLElement[][]): number {
  const firstBodyIndex = grid.findIndex(cells => !cells.every(isHeaderCell));
  if (firstBodyIndex !== 0) return firstBodyIndex < 0 ? grid.length : firstBodyIndex;
  // Others only shade it. A striped table shades its third row too.
  const [firstRow = [], ...otherRows] = grid;
  const isShaded =
    otherRows.length > 0 &&
    otherRows.slice(0, 2).every(cells => readBackground(cells) !== readBackground(firstRow));
  return Number(isShaded && firstRow.every(isWording));
}

function isDataRow(row: HTMLElement, cells: HTMLElement[], columnCount: number): boolean {
  return (
    cells.length === columnCount &&
    row.parentElement?.tagName !== 'TFOOT' &&
    !cells.some(
      cell => getSpan(cell, 'colspan') > 1 || TOTAL_LABEL.test(cell.textContent?.trim() ?? ''),
    )
  );
}

function parseDataTable(table: Element): DataTable | null {
  if (table.querySelector(TABLE_SELECTOR)) return null;
  const rows = listVisible(TABLE_ROW_SELECTOR, table);
  const grid = expandSpans(rows);
  const headerRows = grid.slice(0, countHeaderRows(grid));
  const lastHeaderRow = headerRows[headerRows.length - 1] ?? [];
  if (new Set(lastHeaderRow).size < 2) return null;

  // A title that spans the whole table is no part of a column's name.
  const labelRows = headerRows.filter(cells => new Set(cells).size > 1);
  const headers = lastHeaderRow.map((_, columnIndex) => {
    const cells = new Set(labelRows.flatMap(labelRow => labelRow[columnIndex] ?? []));
    return trimLabel([...cells].map(cell => readText(cell)).join(' '));
  });
  return {
    name: trimLabel(headers.join(' | ')),
    headers,
    rows: rows
      .map((element, rowIndex) => ({ element, cells: grid[rowIndex] ?? [] }))
      .slice(headerRows.length)
      .filter(({ element, cells }) => isDataRow(element, cells, headers.length)),
  };
}

/** Holds a table until the current task ends, since each of its cells may ask for its header. */
const parsedTables = new Map<Element, DataTable | null>();

/** Returns null for a table that is used for layout, or that pairs labels with values. */
export function readDataTable(table: Element): DataTable | null {
  if (!parsedTables.has(table)) {
    parsedTables.set(table, parseDataTable(table));
    queueMicrotask(() => parsedTables.delete(table));
  }
  return parsedTables.get(table) ?? null;
}

export function listDataTables(root: ParentNode): DataTable[] {
  return listVisible(TABLE_SELECTOR, root).flatMap(table => readDataTable(table) ?? []);
}

/** The header of the column that holds `element`, if it is in a data table's body. */
export function findColumnHeader(element: Element): string | undefined {
  const tableElement = element.closest(TABLE_SELECTOR);
  const table = tableElement && readDataTable(tableElement);
  const rowElement = element.closest(TABLE_ROW_SELECTOR);
  const row = table?.rows.find(candidate => candidate.element === rowElement);
  return row && table?.headers[row.cells.findIndex(cell => cell.contains(element))];
}
