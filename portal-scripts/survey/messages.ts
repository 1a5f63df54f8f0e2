import { isVisible, listVisible } from '../runtime/dom';
import { countDialogButtons, findTopDialog, readDialogText } from './dialogs';
import { getSurveyState } from './surveyState';
import { findColumnHeader } from './tables';
import { listTextNodes, readText } from './text';
import { BUTTON_SELECTOR, FIELD_SELECTOR, OPTION_PANEL_SELECTOR } from './widgets';

const ERROR_STYLE_SELECTOR =
  '[class*=error i], [class*=danger i], [id*=error i], .invalid-feedback, mat-error';
const NOTICE_SELECTOR = `${ERROR_STYLE_SELECTOR}, [role=alert], [role=status], .alert, [class*=toast], [class*=snack], [class*=success], [class*=message i], [id*=msg i], [id*=message i], font[color], span[style*=color]`;
const ERROR_WORDS =
  /त्रुटि|असफल|विफल|अमान्य|अवैध|गलत|नहीं|अधिक|अनिवार्य|आवश्यक|पहले से|समाप्त|error|fail|invalid|unable|cannot|\bnot\b|\bmust\b|exceed|required|already|expired|denied/i;
const OUTCOME_WORDS = /सफल|लॉक|स्वीकृत|सुरक्षित|success|locked|approved|saved|submitted/i;
const MAX_NOTICE_LENGTH = 400;

export interface PageMessage {
  text: string;
  /** The first text node. A page that repeats a message replaces it. */
  node: Node;
  isDialog: boolean;
  isError: boolean;
}

export function hasErrorWords(text: string): boolean {
  return ERROR_WORDS.test(text);
}

function isRed(element: Element): boolean {
  const [red = 0, green = 0, blue = 0] = (getComputedStyle(element).color.match(/\d+/g) ?? []).map(
    Number,
  );
  return red > 2 * green && red > 2 * blue && red > 120;
}

/** The elements whose own text reports an outcome, however they are styled. */
function listOutcomeElements(): HTMLElement[] {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const elements: HTMLElement[] = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (parent && OUTCOME_WORDS.test(node.nodeValue ?? '') && !parent.closest('td, th, script')) {
      elements.push(parent);
    }
  }
  return elements.filter(isVisible);
}

function toNotice(element: HTMLElement, isStyled: boolean): PageMessage[] {
  const isPartOfControl =
    element.closest(`${BUTTON_SELECTOR}, ${FIELD_SELECTOR}, ${OPTION_PANEL_SELECTOR}`) ||
    element.querySelector(`${FIELD_SELECTOR}, table`);
  if (isPartOfControl) return [];
  const text = readText(element, BUTTON_SELECTOR);
  const [node] = listTextNodes(element, BUTTON_SELECTOR);
  if (!node || !/[\p{L}\p{M}]{3}/u.test(text) || text.length > MAX_NOTICE_LENGTH) return [];
  if (findColumnHeader(element) !== undefined) return [];
  const isError =
    isStyled && (element.matches(ERROR_STYLE_SELECTOR) || isRed(element) || hasErrorWords(text));
  return [{ text, node, isDialog: false, isError }];
}

function toDialogMessage(dialog: HTMLElement): PageMessage {
  const text = readDialogText(dialog);
  // A dialog that offers a choice is a question, whatever its words.
  const isError =
    countDialogButtons(dialog) <= 1 &&
    listVisible(FIELD_SELECTOR, dialog).length === 0 &&
    (hasErrorWords(text) ||
      listVisible(`:is(${ERROR_STYLE_SELECTOR}):not(button)`, dialog).length > 0);
  return { text, node: listTextNodes(dialog)[0] ?? dialog, isDialog: true, isError };
}

export function isFresh({ node, text }: PageMessage): boolean {
  return getSurveyState().staleMessages.get(node) !== text;
}

/** The messages on display now are not an answer to what is done next. */
export function markMessagesStale(): void {
  const entries = listPageMessages().map(({ node, text }) => [node, text] as const);
  getSurveyState().staleMessages = new WeakMap(entries);
}

/** The open dialog, and the toasts and inline notices on display. */
export function listPageMessages(): PageMessage[] {
  const dialog = findTopDialog();
  // The text of a plain message box is already the dialog's own message.
  const isMessageBox = dialog && listVisible(FIELD_SELECTOR, dialog).length === 0;
  const styledElements = listVisible(NOTICE_SELECTOR);
  const notices = [...new Set([...styledElements, ...listOutcomeElements()])]
    .filter(element => !(isMessageBox && (dialog.contains(element) || element.contains(dialog))))
    .flatMap(element => toNotice(element, styledElements.includes(element)));
  return dialog ? [toDialogMessage(dialog), ...notices] : notices;
}
