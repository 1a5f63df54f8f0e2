import { isSameIdentifier, isSameValue, maskNumbers } from '@/domain/portals/shownValues';
import type { ControlQuery, Obstacle } from '@contracts/portalScripts/survey';
import type { Target } from '@contracts/survey/macro';

import { isVisible } from '../runtime/dom';
import { findTopDialog, readDialogText } from './dialogs';
import { listMatchingRows } from './rows';
import { readText } from './text';
import {
  BUTTON_SELECTOR,
  CHECKBOX_SELECTOR,
  DROPDOWN_SELECTOR,
  findDropdown,
  isFieldVisible,
  isPlainButton,
  isRowSelector,
  listRadios,
  OPTION_PANEL_SELECTOR,
  RADIO_SELECTOR,
  readButtonName,
  readFieldName,
  TEXTBOX_SELECTOR,
} from './widgets';

type Role = Target['role'];

const PLAIN_ELEMENT_SELECTOR = 'div, span, li, p, i, img, svg, td, label, h3, h4, h5, h6';

/** A button with this name is the table row itself. */
export const ROW_NAME = '';

function queryAll(scope: ParentNode, selector: string): HTMLElement[] {
  return Array.from(scope.querySelectorAll<HTMLElement>(selector));
}

function listFields(scope: ParentNode, role: Exclude<Role, 'button'>): HTMLElement[] {
  switch (role) {
    case 'textbox':
      return queryAll(scope, TEXTBOX_SELECTOR).filter(
        field => !findDropdown(field) && !field.closest(OPTION_PANEL_SELECTOR),
      );
    case 'combobox':
      return queryAll(scope, `select, ${DROPDOWN_SELECTOR}`).filter(
        field => (findDropdown(field) ?? field) === field,
      );
    case 'checkbox':
      return queryAll(scope, CHECKBOX_SELECTOR);
    case 'radiogroup':
      return queryAll(scope, RADIO_SELECTOR).filter(
        radio => listRadios(radio)[0] === radio && !isRowSelector(radio),
      );
  }
}

export function readControlName(control: Element, role: Role): string {
  return role === 'button' ? readButtonName(control) : readFieldName(control);
}

function isButtonNamed(button: Element, names: string[]): boolean {
  const shownName = readButtonName(button);
  return names.some(name =>
    /^[\d०-९]/.test(name) ? isSameIdentifier(shownName, name) : isSameValue(shownName, name),
  );
}

/** The visible controls with this role and one of these names, in document order. */
export function listControls(scope: ParentNode, role: Role, names: string[]): HTMLElement[] {
  if (role !== 'button') {
    const maskedNames = names.map(maskNumbers);
    return listFields(scope, role).filter(
      field => isFieldVisible(field) && maskedNames.includes(maskNumbers(readFieldName(field))),
    );
  }
  const buttons = [
    ...queryAll(scope, BUTTON_SELECTOR).filter(isVisible),
    ...queryAll(scope, RADIO_SELECTOR).filter(isFieldVisible).filter(isRowSelector),
  ].filter(button => isButtonNamed(button, names));
  if (buttons.length > 0) return buttons;
  return queryAll(scope, PLAIN_ELEMENT_SELECTOR).filter(
    element => isPlainButton(element) && isVisible(element) && isButtonNamed(element, names),
  );
}

export function isEnabled(control: Element): boolean {
  return !control.matches(':disabled, [aria-disabled=true], .disabled, .ng-select-disabled');
}

export function createObstacle(kind: Obstacle['kind'], text = ''): Obstacle {
  return { status: 'obstacle', kind, text, heldIndex: null };
}

export interface FoundControl {
  status: 'found';
  element: HTMLElement;
  row: HTMLElement | null;
  matchCount: number;
}

/** Looks only in the open dialog if there is one, since the user could reach nothing else. */
export function findControl(query: ControlQuery): FoundControl | Obstacle {
  const dialog = findTopDialog();
  const isExpectedDialog = dialog
    ? query.dialogs?.map(maskNumbers).includes(maskNumbers(readDialogText(dialog)))
    : query.dialogs === null;
  if (!isExpectedDialog) return createObstacle('controlMissing');

  const scope = dialog ?? document;
  const rows = query.row ? listMatchingRows(scope, query.row) : undefined;
  if (rows === null) return createObstacle('controlMissing');
  if (rows && rows.length !== 1) return createObstacle(rows[0] ? 'rowAmbiguous' : 'rowMissing');
  const row = rows?.[0];

  const controls =
    row && query.role === 'button' && query.names.includes(ROW_NAME)
      ? [row.keyElement]
      : listControls(row?.element ?? scope, query.role, query.names);
  if (row && !controls.some(isEnabled)) {
    return createObstacle('rowUnavailable', readText(row.element));
  }
  if (controls.length > 0 && query.count !== null && controls.length !== query.count) {
    return createObstacle('countMismatch', String(controls.length));
  }
  const element = controls[query.index < 0 ? controls.length + query.index : query.index];
  if (!element || !isEnabled(element)) return createObstacle('controlMissing');
  return { status: 'found', element, row: row?.element ?? null, matchCount: controls.length };
}
