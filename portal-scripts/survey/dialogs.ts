import { listVisible } from '../runtime/dom';
import { readText } from './text';
import { BUTTON_SELECTOR, FIELD_SELECTOR, isPlainButton } from './widgets';

const DIALOG_SELECTOR =
  'dialog[open], [role=dialog], [role=alertdialog], .modal, .swal2-popup:not(.swal2-toast), .sweet-alert, .swal-overlay--show-modal';
const SPINNER_SELECTOR =
  '[aria-busy=true], #preloader, .ngx-spinner-overlay, .spinner, .spinner-border, .loader, .blockOverlay, mat-spinner';
/** The parts of a dialog that differ from gata to gata, or that are not its message. */
const DIALOG_DETAIL_SELECTOR = `table, dl, ul, ol, label, ${FIELD_SELECTOR}, ${BUTTON_SELECTOR}, .swal2-icon`;
const DETAILS_HEADING = /विवरण|खातेदार|सूची|detail|owner/i;
const MAX_TRANSITION_MS = 1000;
const MIN_BACKDROP_COVERAGE = 0.9;

/** A translucent layer over the whole viewport, with which a hand-made dialog blocks the page. */
function findBackdrop(): HTMLElement | undefined {
  return document
    .elementsFromPoint(innerWidth / 2, innerHeight / 2)
    .find((element): element is HTMLElement => {
      const { position, backgroundColor } = getComputedStyle(element);
      if (position !== 'fixed' || !/^rgba\(.*, 0\.\d+\)$/.test(backgroundColor)) return false;
      const { width, height } = element.getBoundingClientRect();
      return width * height >= MIN_BACKDROP_COVERAGE * innerWidth * innerHeight;
    });
}

export function findTopDialog(): HTMLElement | undefined {
  const dialogs = listVisible(DIALOG_SELECTOR);
  const outerDialogs = dialogs.filter(
    dialog => !dialogs.some(other => other !== dialog && other.contains(dialog)),
  );
  const topDialog = outerDialogs[outerDialogs.length - 1];
  if (topDialog) return topDialog;
  const backdrop = findBackdrop();
  if (!backdrop || readText(backdrop)) return backdrop;
  const panel = backdrop.nextElementSibling;
  const isPanel = panel instanceof HTMLElement && getComputedStyle(panel).position === 'fixed';
  return isPanel ? panel : backdrop;
}

/** A dialog that holds a form or a gata's details is known by its heading, if it has one. */
export function readDialogText(dialog: Element): string {
  const [heading] = listVisible('h1, h2, h3, h4, h5, h6, [class*=title]', dialog);
  const hasDetails =
    heading &&
    (DETAILS_HEADING.test(readText(heading)) ||
      listVisible(`table, dl, ${FIELD_SELECTOR}`, dialog).length > 0);
  return readText(hasDetails ? heading : dialog, DIALOG_DETAIL_SELECTOR);
}

export function countDialogButtons(dialog: Element): number {
  return listVisible(BUTTON_SELECTOR, dialog).filter(button => !button.matches('[class*=close]'))
    .length;
}

function isSpinning(spinner: HTMLElement): boolean {
  return spinner.offsetHeight > 0 && getComputedStyle(spinner).opacity !== '0';
}

/** A dialog that is still sliding in may ignore the command to close. A progress bar runs longer. */
export function isAnimating(dialog: Element | undefined): boolean {
  return (dialog?.getAnimations({ subtree: true }) ?? []).some(
    ({ playState, effect }) =>
      playState === 'running' && Number(effect?.getComputedTiming().endTime) <= MAX_TRANSITION_MS,
  );
}

/** A dialog with nothing to press, such as "Please wait", goes away by itself. */
export function isLoadingShown(dialog: Element | undefined): boolean {
  const isWaitDialog =
    dialog &&
    !listVisible('*', dialog).some(
      element => element.matches(BUTTON_SELECTOR) || isPlainButton(element),
    );
  return isWaitDialog || listVisible(SPINNER_SELECTOR).some(isSpinning);
}
