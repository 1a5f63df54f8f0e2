import type { RecordedAction, RowCandidate } from '@contracts/portalScripts/survey';
import { isIdentityColumn } from '@contracts/survey/gatas';
import { MAX_OPTION_COUNT } from '@contracts/survey/limits';
import type { Target } from '@contracts/survey/macro';

import { listControls, readControlName, ROW_NAME } from './controls';
import { findTopDialog, readDialogText } from './dialogs';
import { describeRow } from './rows';
import { readShownTexts } from './shownTexts';
import { TABLE_ROW_SELECTOR } from './tables';
import { BUTTON_SELECTOR, FIELD_SELECTOR, isPlainButton, listChoices } from './widgets';

export type ControlDescription = Pick<RecordedAction, 'target' | 'row'>;

/** How to find the control again: by role, name, row and dialog, and never by a selector. */
export function describeControl(
  control: HTMLElement,
  role: Target['role'],
  rowCandidates: RowCandidate[],
): ControlDescription {
  const dialog = findTopDialog();
  const row = describeRow(control, rowCandidates);
  const isRow = role === 'button' && control === row?.element;
  const name = isRow ? ROW_NAME : readControlName(control, role);
  const matches = isRow
    ? [control]
    : listControls(row?.element ?? dialog ?? document, role, [name]);
  return {
    target: {
      role,
      name,
      index: Math.max(0, matches.indexOf(control)),
      count: Math.max(1, matches.length),
      dialog: dialog ? readDialogText(dialog) : null,
    },
    row: row?.key ?? null,
  };
}

/** What a tap on `element` presses. Null if it is a field, its label, or plain content. */
export function findPressedButton(
  element: Element,
  rowCandidates: RowCandidate[],
): HTMLElement | null {
  if (element.closest(FIELD_SELECTOR) || element.closest('label')?.control) return null;
  const button = element.closest<HTMLElement>(BUTTON_SELECTOR);
  if (button) return button;
  const row = describeRow(element, rowCandidates);
  const gataRow = row && isIdentityColumn(row.key.column) ? row.element : null;
  for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
    if (ancestor === gataRow || ancestor.matches(`${TABLE_ROW_SELECTOR}, body`)) break;
    // A backdrop or a panel with a click handler is not a button.
    if (
      isPlainButton(ancestor) &&
      !ancestor.querySelector(`${BUTTON_SELECTOR}, ${FIELD_SELECTOR}`)
    ) {
      return ancestor as HTMLElement;
    }
  }
  return gataRow?.matches(TABLE_ROW_SELECTOR) || (gataRow && isPlainButton(gataRow))
    ? gataRow
    : null;
}

/** The page as it is when `control` is pressed. In a list of gatas, only the pressed row is read. */
export function readPageAround(
  control: HTMLElement,
  rowCandidates: RowCandidate[],
): RecordedAction['shownTexts'] {
  const row = describeRow(control, rowCandidates);
  return readShownTexts(
    document.body,
    row && isIdentityColumn(row.key.column) ? row.element : null,
  );
}

export function listShortOptions(field: Element): string[] {
  const options = listChoices(field).map(({ text }) => text);
  return options.length <= MAX_OPTION_COUNT ? options : [];
}
