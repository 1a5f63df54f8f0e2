import { isVisible, listVisible } from '../runtime/dom';
import { findColumnHeader, TABLE_ROW_SELECTOR } from './tables';
import { clipText, readText, trimLabel } from './text';

const DROPDOWN_WRAPPER_SELECTOR = 'ng-select, .ng-select, mat-select, p-dropdown, p-select';
export const DROPDOWN_SELECTOR = `${DROPDOWN_WRAPPER_SELECTOR}, [role=combobox], [aria-haspopup=listbox]`;
export const OPTION_SELECTOR = '.ng-option, [role=option]';
export const OPTION_PANEL_SELECTOR = '.ng-dropdown-panel, [role=listbox], .select2-dropdown';
export const CHECKBOX_SELECTOR = 'input[type=checkbox], [role=checkbox], [role=switch]';
export const RADIO_SELECTOR = 'input[type=radio], [role=radio]';
export const BUTTON_SELECTOR =
  'button, a, summary, input:is([type=submit], [type=button], [type=image]), [role=button], [role=tab], [role=link], [role=menuitem]';
export const TEXTBOX_SELECTOR =
  'textarea, input:not([type=checkbox], [type=radio], [type=submit], [type=button], [type=image], [type=reset], [type=hidden], [type=file])';
export const FIELD_SELECTOR = `select, ${TEXTBOX_SELECTOR}, ${DROPDOWN_SELECTOR}, ${CHECKBOX_SELECTOR}, ${RADIO_SELECTOR}`;

const MAX_LABEL_LENGTH = 80;
const MAX_LABEL_SEARCH_DEPTH = 4;

export type TextField = HTMLInputElement | HTMLTextAreaElement;

/** The whole custom dropdown that `element` is part of. */
export function findDropdown(element: Element): HTMLElement | null {
  return element.closest(DROPDOWN_WRAPPER_SELECTOR) ?? element.closest(DROPDOWN_SELECTOR);
}

function hasPointerCursor(element: Element | null): boolean {
  return element !== null && getComputedStyle(element).cursor === 'pointer';
}

/** True for the outermost element of something that only its script makes a button. */
export function isPlainButton(element: Element): boolean {
  return (
    element.hasAttribute('onclick') ||
    (hasPointerCursor(element) && !hasPointerCursor(element.parentElement))
  );
}

function listLabels(field: Element): HTMLElement[] {
  const labels = Array.from((field as HTMLInputElement).labels ?? []);
  const linkedLabel = field.id && document.querySelector(`label[for="${CSS.escape(field.id)}"]`);
  return [...labels, linkedLabel, field.closest('label')].filter(
    label => label instanceof HTMLElement,
  );
}

/** A styled switch or radio button hides its input and shows its label. */
export function isFieldVisible(field: Element): boolean {
  if (field.matches('select[aria-hidden=true]')) return false;
  return (
    isVisible(field) ||
    (field.matches('[type=checkbox], [type=radio]') && listLabels(field).some(isVisible))
  );
}

function readExplicitLabel(field: Element): string {
  const labelledBy = (field.getAttribute('aria-labelledby') ?? '')
    .split(' ')
    .flatMap(id => document.getElementById(id) ?? [])
    .filter(label => !field.contains(label));
  const labelTexts = [...labelledBy, ...listLabels(field)].map(label =>
    readText(label, FIELD_SELECTOR),
  );
  return trimLabel(field.getAttribute('aria-label') ?? labelTexts.find(Boolean) ?? '');
}

/** The closest short text beside `start` or one of its ancestors, with no control in between. */
function readAdjacentText(start: Element, direction: 'previousSibling' | 'nextSibling'): string {
  let ancestor: Element | null = start;
  for (let depth = 0; ancestor && depth < MAX_LABEL_SEARCH_DEPTH; depth++) {
    for (let node = ancestor[direction]; node; node = node[direction]) {
      if (node instanceof Element && !isFieldVisible(node)) continue;
      const controlSelector = `${FIELD_SELECTOR}, ${BUTTON_SELECTOR}, table`;
      if (
        node instanceof Element &&
        (node.matches(controlSelector) || node.querySelector(controlSelector))
      ) {
        return '';
      }
      const text =
        trimLabel(node instanceof Text ? node.data : '') ||
        (node instanceof Element ? trimLabel(readText(node)) : '');
      if (text) return text.length <= MAX_LABEL_LENGTH ? text : '';
    }
    ancestor = ancestor.parentElement;
  }
  return '';
}

export function listRadios(radio: Element): HTMLElement[] {
  const name = radio.getAttribute('name');
  const radios = name
    ? document.getElementsByName(name)
    : (radio.closest('[role=radiogroup]') ?? radio.parentElement)?.querySelectorAll<HTMLElement>(
        RADIO_SELECTOR,
      );
  return Array.from(radios ?? []).filter(isFieldVisible);
}

/** True for a radio button that selects its table row, as opposed to one of several answers. */
export function isRowSelector(radio: Element): boolean {
  const row = radio.closest(TABLE_ROW_SELECTOR);
  return (
    row?.querySelectorAll(RADIO_SELECTOR).length === 1 && findColumnHeader(radio) !== undefined
  );
}

export function readRadioLabel(radio: Element): string {
  return readExplicitLabel(radio) || readText(radio) || readAdjacentText(radio, 'nextSibling');
}

function readRadioGroupName(radio: Element): string {
  const group = radio.closest('[role=radiogroup]');
  const legend = radio.closest('fieldset')?.querySelector('legend');
  return (
    (group && readExplicitLabel(group)) ||
    findColumnHeader(radio) ||
    readAdjacentText(radio, 'previousSibling') ||
    (legend ? trimLabel(readText(legend)) : '')
  );
}

/** The text before a search box may be a greeting or a count, whereas its placeholder is fixed. */
function readWordedPlaceholder(field: Element): string {
  const placeholder = field.matches(TEXTBOX_SELECTOR)
    ? trimLabel(field.getAttribute('placeholder') ?? '')
    : '';
  return /\d/.test(placeholder) ? '' : placeholder;
}

/** A field's label. For a radio group, `field` is its first button. */
export function readFieldName(field: Element): string {
  const isCheckbox = field.matches(CHECKBOX_SELECTOR);
  const innerInput = field.querySelector('input');
  const name = field.matches(RADIO_SELECTOR)
    ? readRadioGroupName(field)
    : findColumnHeader(field) ||
      readExplicitLabel(field) ||
      (innerInput && readExplicitLabel(innerInput)) ||
      readWordedPlaceholder(field) ||
      (isCheckbox && field.nextSibling && readAdjacentText(field, 'nextSibling')) ||
      readAdjacentText(field, 'previousSibling');
  const attributes = ['placeholder', 'title', 'formcontrolname', 'name', 'id'];
  return name || clipText(attributes.map(key => field.getAttribute(key)).find(Boolean) ?? '');
}

/** Every text that may label the field, whichever of them is its name. */
export function listFieldLabels(field: Element): string[] {
  return [
    findColumnHeader(field) ?? '',
    readExplicitLabel(field),
    readAdjacentText(field, 'previousSibling'),
  ];
}

export function readButtonName(button: Element): string {
  if (button.matches(RADIO_SELECTOR)) return findColumnHeader(button) || 'radio';
  const icon = button.querySelector('img, i, svg, [class*=icon]') ?? button;
  const names = [
    button instanceof HTMLInputElement ? button.value : readText(button),
    ...[button, icon].flatMap(element =>
      ['aria-label', 'title', 'alt'].map(attribute => element.getAttribute(attribute)),
    ),
    icon.getAttribute('class'),
    button.tagName,
  ];
  return names.map(clipText).find(Boolean) ?? '';
}

function isChecked(field: Element): boolean {
  return field instanceof HTMLInputElement
    ? field.checked
    : field.getAttribute('aria-checked') === 'true';
}

/** What a field shows: its text, its chosen option, or `yes` or `no`. */
export function readFieldValue(field: Element): string {
  if (field.matches(CHECKBOX_SELECTOR)) return isChecked(field) ? 'yes' : 'no';
  if (field.matches(RADIO_SELECTOR)) {
    const checkedRadio = listRadios(field).find(isChecked);
    return checkedRadio ? readRadioLabel(checkedRadio) : '';
  }
  if (field instanceof HTMLSelectElement) {
    return field.value ? clipText(field.selectedOptions[0]?.text ?? '') : '';
  }
  if (field.matches(TEXTBOX_SELECTOR)) return clipText((field as TextField).value);
  const decorationSelector = `${OPTION_PANEL_SELECTOR}, [class*=placeholder], [class*=clear], [class*=arrow], [aria-hidden=true], [role=status]`;
  return readText(field, decorationSelector) || clipText(field.querySelector('input')?.value ?? '');
}

export interface Choice {
  text: string;
  element: HTMLElement;
}

/** The options that can be chosen now. A custom dropdown has them only while it is open. */
export function listChoices(field: Element): Choice[] {
  if (field instanceof HTMLSelectElement) {
    return Array.from(field.options)
      .filter(option => option.value !== '' && !option.disabled)
      .map(element => ({ element, text: clipText(element.text) }));
  }
  if (field.matches(RADIO_SELECTOR)) {
    return listRadios(field).map(element => ({ element, text: readRadioLabel(element) }));
  }
  return listVisible(OPTION_SELECTOR)
    .filter(option => !option.matches('[aria-disabled=true], [class*=disabled]'))
    .map(element => ({ element, text: readText(element) }));
}
