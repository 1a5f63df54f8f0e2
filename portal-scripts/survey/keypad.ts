import { normalizeValue } from '@/domain/portals/shownValues';

import { listVisible } from '../runtime/dom';
import { BUTTON_SELECTOR, readButtonName } from './widgets';

const KEY_SELECTOR = `${BUTTON_SELECTOR}, [data-value], [data-key], [onclick]`;
const DIGITS = [...'0123456789'];
const ERASE_KEY_NAME = /back|del|clear|erase|मिट|साफ|^(c|ac|⌫|←|×)$/i;
const MAX_KEYPAD_DEPTH = 4;

function getKeyName(key: Element): string {
  return normalizeValue(readButtonName(key));
}

/** The closest ancestor of `element` that has a key for every digit. */
export function findKeypadAround(element: Element): Element | undefined {
  let ancestor = element.parentElement;
  for (let depth = 0; ancestor && depth < MAX_KEYPAD_DEPTH; depth++) {
    const names = listVisible(KEY_SELECTOR, ancestor).map(getKeyName);
    if (DIGITS.every(digit => names.includes(digit))) return ancestor;
    ancestor = ancestor.parentElement;
  }
  return undefined;
}

/** True for a key that edits the text, as opposed to a Search or OK key on the same pad. */
export function isEditingKey(element: Element): boolean {
  const name = getKeyName(element);
  return (
    (name.length === 1 || ERASE_KEY_NAME.test(name)) && findKeypadAround(element) !== undefined
  );
}

export function findKeypad(): Element | undefined {
  return listVisible(KEY_SELECTOR)
    .filter(key => getKeyName(key) === '0')
    .map(findKeypadAround)
    .find(Boolean);
}

export function findKey(keypad: Element, character: string): HTMLElement | undefined {
  return listVisible(KEY_SELECTOR, keypad).find(key => getKeyName(key) === character);
}

export function findEraseKey(keypad: Element): HTMLElement | undefined {
  return listVisible(KEY_SELECTOR, keypad).find(key => ERASE_KEY_NAME.test(getKeyName(key)));
}
