import {
  isGataLabel,
  isSameIdentifier,
  isSameValue,
  isSerialLabel,
  isUniqueCode,
} from '@/domain/portals/shownValues';
import type { RowCandidate, RowQuery } from '@contracts/portalScripts/survey';
import { COLUMNS, isIdentityColumn } from '@contracts/survey/gatas';
import type { RowKey, ShownText } from '@contracts/survey/macro';

import { listVisible } from '../runtime/dom';
import { readShownTexts } from './shownTexts';
import { listDataTables, readDataTable, TABLE_SELECTOR } from './tables';
import { readText } from './text';
import { FIELD_SELECTOR } from './widgets';

const CARD_SELECTOR = 'li, article, .card, mat-card, [role=listitem]';

type Cell = Pick<ShownText, 'label' | 'text'>;

/** A table row or a card. Its cells are read on demand, since a table can have thousands. */
export interface Row {
  element: HTMLElement;
  /** The cell that shows the key. */
  keyElement: HTMLElement;
  readCells(): Cell[];
}

function matchesKey(shown: string, { column, text }: RowCandidate): boolean {
  return isIdentityColumn(column) ? isSameIdentifier(shown, text) : isSameValue(shown, text);
}

function readCells(headers: string[], cells: HTMLElement[]): Cell[] {
  return cells.map((cell, index) => ({
    label: headers[index] ?? '',
    text: readText(cell, FIELD_SELECTOR),
  }));
}

function isCard(element: Element): boolean {
  return !element.querySelector(`${TABLE_SELECTOR}, ${CARD_SELECTOR}`);
}

/** The rows that show the key's text under its label. Null if nothing on the page has that label. */
function listKeyedRows(scope: ParentNode, key: RowKey): Row[] | null {
  const tables = listDataTables(scope).filter(({ headers }) => headers.includes(key.label));
  if (tables.length > 0) {
    return tables.flatMap(({ headers, rows }) =>
      rows.flatMap(({ element, cells }) => {
        const keyElement = cells[headers.indexOf(key.label)];
        if (!keyElement || !matchesKey(readText(keyElement, FIELD_SELECTOR), key)) return [];
        return { element, keyElement, readCells: () => readCells(headers, cells) };
      }),
    );
  }
  const cards = listVisible(CARD_SELECTOR, scope)
    .filter(isCard)
    .map(element => ({ element, cells: readShownTexts(element) }))
    .filter(({ cells }) => cells.some(cell => cell.label === key.label));
  if (cards.length === 0) return null;
  return cards
    .filter(({ cells }) =>
      cells.some(cell => cell.label === key.label && matchesKey(cell.text, key)),
    )
    .map(({ element, cells }) => ({ element, keyElement: element, readCells: () => cells }));
}

/** As `listKeyedRows`, narrowed by the unique code. Several rows mean that the query is ambiguous. */
export function listMatchingRows(scope: ParentNode, query: RowQuery): Row[] | null {
  const rows = listKeyedRows(scope, query);
  const { code } = query;
  if (!rows || !code) return rows;
  return rows.filter(row => {
    const shownCodes = row.readCells().filter(cell => isUniqueCode(cell.text));
    return shownCodes.length > 0
      ? shownCodes.some(cell => isSameIdentifier(cell.text, code))
      : !query.isCodeRequired;
  });
}

function findEnclosingRow(control: Element): { element: HTMLElement; cells: Cell[] } | undefined {
  const tableElement = control.closest(TABLE_SELECTOR);
  const table = tableElement && readDataTable(tableElement);
  const row = table?.rows.find(({ element }) => element.contains(control));
  if (table && row) return { element: row.element, cells: readCells(table.headers, row.cells) };
  const card = control.closest<HTMLElement>(CARD_SELECTOR);
  if (!card || !isCard(card) || control.matches(FIELD_SELECTOR)) return undefined;
  return { element: card, cells: readShownTexts(card).filter(cell => cell.label !== '') };
}

/** The row around `control`, if it shows one of the gata's values, with the key that finds it again. */
export function describeRow(
  control: Element,
  candidates: RowCandidate[],
): { element: HTMLElement; key: RowKey } | null {
  const row = findEnclosingRow(control);
  if (!row) return null;
  const keys = candidates.flatMap(candidate =>
    row.cells
      .filter(cell => matchesKey(cell.text, candidate) && !isSerialLabel(cell.label))
      .map(({ label }) => ({ ...candidate, label })),
  );
  // A holder's row may repeat the gata's number, and a khata number may happen to equal it.
  const key =
    keys.find(({ column }) => column === COLUMNS.holder && control.matches(FIELD_SELECTOR)) ??
    keys.find(({ column, label }) => column === COLUMNS.no && isGataLabel(label)) ??
    keys[0];
  return key ? { element: row.element, key } : null;
}
