import { normalizeDigits } from '@/domain/numbers/parseNumber';
import { MAX_SHOWN_TEXT_COUNT } from '@contracts/survey/limits';
import type { ShownText } from '@contracts/survey/macro';

import { getSurveyState } from './surveyState';
import { type DataTable, readDataTable, TABLE_SELECTOR } from './tables';
import { clipText, isRendered, readText, trimLabel } from './text';
import {
  FIELD_SELECTOR,
  isFieldVisible,
  listRadios,
  OPTION_PANEL_SELECTOR,
  RADIO_SELECTOR,
  readFieldName,
  readFieldValue,
} from './widgets';

const SKIPPED_SELECTOR = `script, style, noscript, template, svg, button, ${OPTION_PANEL_SELECTOR}`;
const LABEL_SELECTOR = 'dt, th, legend';
/** Splits `ग्राम: रामपुर, गाटा: 12 | रबी` after each label, and between the pairs. */
const PAIR_SEPARATOR = /\s*\|\s*|[,;]\s+(?=[^,;:]+:)/;
const LABEL_PREFIX = /^([^:]*[^\d:]):-?\s*(.*)$/;
const NUMBER = /[\d०-९](?:\s*\/\s*[\d०-९]|[^\s,)])*(?: (?:[अ-ह]?मि[0०.]?|[अ-ह])(?![^\s,)]))?/;
/** A number inside a phrase, as in `गाटा संख्या 12 / 3 क का विवरण`. */
const EMBEDDED_NUMBER = new RegExp(`([^\\d०-९]*[^\\d०-९\\s(])[\\s(]+(${NUMBER.source})`, 'g');

/** Numbers are dropped, so that `फसल 1` and `फसल 2` are one label with two values. */
function toLabel(text: string): string {
  return trimLabel(normalizeDigits(text).replace(/\d+([.,:/-]\d+)*/g, ''));
}

/** A field that was edited in this document says nothing about what the portal has stored. */
function readStoredValue(field: Element): string | null {
  const isRadio = field.matches(RADIO_SELECTOR);
  const parts = isRadio ? listRadios(field) : [field];
  if (parts[0] !== field || parts.some(part => getSurveyState().editedFields.has(part)))
    return null;
  return readFieldValue(field);
}

export function readCell(cell: Element): string {
  const field = Array.from(cell.querySelectorAll(FIELD_SELECTOR)).find(isFieldVisible);
  return field ? (readStoredValue(field) ?? '') : readText(cell);
}

export function readTableRow(table: DataTable, cells: HTMLElement[]): ShownText[] {
  return cells.map((cell, columnIndex) => ({
    table: table.name,
    label: table.headers[columnIndex] ?? '',
    text: readCell(cell),
  }));
}

/**
 * Every visible text under `root`, labelled by its column header or by the text before it. Of the
 * table that holds `row`, only that row is read. Call it only if the page shows no secret field.
 */
export function readShownTexts(root: Element, row: Element | null = null): ShownText[] {
  const shownTexts: ShownText[] = [];
  let label = '';

  function addValue(text: string): void {
    shownTexts.push({ table: '', label, text });
    for (const [, words = '', number = ''] of text.matchAll(EMBEDDED_NUMBER)) {
      shownTexts.push({ table: '', label: toLabel(words), text: number });
    }
    label = toLabel(text);
  }

  function addText(text: string): void {
    for (const pair of clipText(text).split(PAIR_SEPARATOR)) {
      const [, prefix, value = pair] = LABEL_PREFIX.exec(pair) ?? [];
      if (prefix) label = toLabel(prefix);
      const valueText = value.replace(/^[:,]-?\s*|,$/g, '');
      if (valueText) addValue(valueText);
    }
  }

  function addTable(element: Element, table: DataTable): void {
    const rows = table.rows.filter(
      candidate => !element.contains(row) || candidate.element === row,
    );
    for (const { cells } of rows) shownTexts.push(...readTableRow(table, cells));
    label = '';
  }

  function addField(field: Element): void {
    const text = isFieldVisible(field) ? readStoredValue(field) : null;
    if (text !== null) shownTexts.push({ table: '', label: toLabel(readFieldName(field)), text });
    label = '';
  }

  function visit(node: Node): void {
    if (node instanceof Text && node.data.trim()) return addText(node.data);
    if (!(node instanceof Element) || node.matches(SKIPPED_SELECTOR)) return;
    if (node.matches(FIELD_SELECTOR)) return addField(node);
    if (!isRendered(node)) return;
    const table = node.matches(TABLE_SELECTOR) && readDataTable(node);
    if (table) return addTable(node, table);
    if (isLabel(node)) label = toLabel(readText(node, FIELD_SELECTOR));
    else if (node.matches('td:empty, dd:empty, span:empty') && label) addValue('');
    else node.childNodes.forEach(visit);
  }

  visit(root);
  return shownTexts.slice(0, MAX_SHOWN_TEXT_COUNT);
}

function isLabel(element: Element): boolean {
  const isFieldLabel = element instanceof HTMLLabelElement && element.control !== null;
  return (
    (isFieldLabel || element.matches(LABEL_SELECTOR)) &&
    !element.querySelector(FIELD_SELECTOR) &&
    !/\d/.test(normalizeDigits(element.textContent ?? ''))
  );
}
