import { normalizeDigits } from '@/domain/numbers/parseNumber';
import { isSameValue, normalizeValue } from '@/domain/portals/shownValues';
import type { Obstacle } from '@contracts/portalScripts/survey';

import { listVisible, setFieldValue } from '../runtime/dom';
import { trackReaction } from './activity';
import { createObstacle } from './controls';
import { findEraseKey, findKey, findKeypad } from './keypad';
import { getSurveyState } from './surveyState';
import { isAtRest, type WaitContext, waitForPage } from './waiting';
import {
  CHECKBOX_SELECTOR,
  type Choice,
  listChoices,
  OPTION_PANEL_SELECTOR,
  RADIO_SELECTOR,
  readFieldValue,
  TEXTBOX_SELECTOR,
  type TextField,
} from './widgets';

/** Sends a tap's whole sequence of events, since widgets listen to different ones. */
export function press(element: HTMLElement): void {
  trackReaction();
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const init = { bubbles: true, cancelable: true, view: window };
  element.dispatchEvent(new PointerEvent('pointerdown', init));
  element.dispatchEvent(new MouseEvent('mousedown', init));
  element.dispatchEvent(new PointerEvent('pointerup', init));
  element.dispatchEvent(new MouseEvent('mouseup', init));
  element.dispatchEvent(new MouseEvent('click', init));
}

export function pressEnter(field: HTMLElement): void {
  trackReaction();
  const init = { key: 'Enter', code: 'Enter', keyCode: 13, bubbles: true, cancelable: true };
  const isDefaultAllowed = ['keydown', 'keypress', 'keyup']
    .map(type => field.dispatchEvent(new KeyboardEvent(type, init)))
    .every(Boolean);
  const { form } = field as HTMLInputElement;
  if (!isDefaultAllowed || !form) return;
  const defaultButton = form.querySelector<HTMLElement>('[type=submit], button:not([type])');
  if (defaultButton) defaultButton.click();
  else if (form.dispatchEvent(new Event('submit', init))) form.submit();
}

/** The field is not focused, because that would open the phone's keyboard. */
function typeText(field: TextField, text: string): void {
  trackReaction();
  setFieldValue(field, text);
  field.dispatchEvent(new KeyboardEvent('keyup', { bubbles: true }));
}

/** Waits until `read` has a result on a page at rest. Resolves to undefined once the page is idle. */
async function waitForWidget<Result>(
  read: () => Result | undefined,
  context: WaitContext,
): Promise<Result | undefined> {
  const outcome = await waitForPage(({ isIdle }) => {
    if (!isAtRest()) return undefined;
    const result = read();
    return result !== undefined || isIdle ? { result } : undefined;
  }, context);
  return outcome?.result;
}

async function typeOnKeypad(field: TextField, text: string, context: WaitContext): Promise<void> {
  press(field);
  const keypad = await waitForWidget(findKeypad, context);
  if (!keypad) return;
  const eraseKey = findEraseKey(keypad);
  for (let count = field.value.length; eraseKey && field.value && count > 0; count--) {
    press(eraseKey);
  }
  for (const character of normalizeValue(text)) {
    const key = findKey(keypad, character);
    if (key) press(key);
  }
}

async function enterText(field: TextField, value: string, context: WaitContext): Promise<void> {
  const text = normalizeDigits(value);
  if (field.readOnly) return typeOnKeypad(field, text, context);
  // The limit is the portal's rule, which assigning the value would bypass.
  if (field.maxLength >= 0 && text.length > field.maxLength) return;
  typeText(field, text);
  field.dispatchEvent(new FocusEvent('blur'));
  field.dispatchEvent(new FocusEvent('focusout', { bubbles: true }));
}

/** Returns undefined unless exactly one option is the value. An exact spelling wins. */
function findChoice(field: HTMLElement, value: string): Choice | undefined {
  const matches = listChoices(field).filter(({ text }) => isSameValue(text, value));
  const exactMatches = matches.filter(({ text }) => normalizeValue(text) === normalizeValue(value));
  const [choice, otherChoice] = exactMatches.length > 0 ? exactMatches : matches;
  return otherChoice ? undefined : choice;
}

/** A long list draws only some of its options, so the value is typed if it is not among them. */
async function openDropdown(
  field: HTMLElement,
  value: string,
  context: WaitContext,
): Promise<void> {
  const opener = '.ng-select-container, [class*=trigger], [role=combobox]';
  press(field.querySelector<HTMLElement>(opener) ?? field);
  await waitForPage(() => isAtRest() || undefined, context);
  if (findChoice(field, value)) return;
  const [searchField] = [
    ...(field.matches(TEXTBOX_SELECTOR) ? [field as TextField] : []),
    ...listVisible<TextField>(TEXTBOX_SELECTOR, field),
    ...listVisible<TextField>(`:is(${OPTION_PANEL_SELECTOR}) input`),
  ];
  if (searchField && !searchField.readOnly) typeText(searchField, value);
}

/** Resolves to false if the field has no such option. */
async function chooseOption(
  field: HTMLElement,
  value: string,
  context: WaitContext,
): Promise<boolean> {
  const isSelect = field instanceof HTMLSelectElement;
  if (!isSelect && !field.matches(RADIO_SELECTOR)) await openDropdown(field, value, context);
  const choice = await waitForWidget(() => findChoice(field, value), context);
  if (!choice) return false;
  if (isSelect) {
    trackReaction();
    setFieldValue(field, (choice.element as HTMLOptionElement).value);
  } else {
    press(choice.element);
  }
  return true;
}

export function holdsValue(field: HTMLElement, value: string): boolean {
  return isSameValue(readFieldValue(field), value);
}

/** Gives a field its value as the user would. Resolves to an obstacle if the field does not take it. */
export async function enterValue(
  field: HTMLElement,
  value: string,
  isText: boolean,
  context: WaitContext,
): Promise<Obstacle | undefined> {
  // Choosing an option again can reload the page or reset the fields that depend on it.
  if (!isText && holdsValue(field, value)) return undefined;
  getSurveyState().editedFields.add(field);
  if (isText) await enterText(field as TextField, value, context);
  else if (field.matches(CHECKBOX_SELECTOR)) press(field);
  else if (!(await chooseOption(field, value, context))) return createObstacle('optionMissing');

  const isAccepted = (): true | undefined =>
    !field.isConnected || holdsValue(field, value) || undefined;
  if (isAccepted() ?? (await waitForWidget(isAccepted, context))) return undefined;
  return createObstacle('valueRefused', readFieldValue(field));
}
