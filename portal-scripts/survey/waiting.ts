import { maskNumbers } from '@/domain/portals/shownValues';
import type { ControlQuery, Obstacle, WaitOptions } from '@contracts/portalScripts/survey';

import { hasActivity } from './activity';
import { createObstacle, findControl, type FoundControl } from './controls';
import { findTopDialog, isAnimating, isLoadingShown } from './dialogs';
import { hasErrorWords, isFresh, listPageMessages } from './messages';
import { listNativeDialogs } from './nativeDialogs';
import { findSecret } from './secrets';
import { getSurveyState, PROGRESS_EVENT_NAME } from './surveyState';

const CHANGE_EVENT_TYPES = [PROGRESS_EVENT_NAME, 'transitionend', 'animationend'];
/** Catches what no event announces, such as a value that a script assigns to a field. */
const POLL_INTERVAL_MS = 100;
const SESSION_END_WORDS =
  /(session|सत्र|सेशन|token).*(expire|time.?out|timed out|समाप्त)|(log|sign).?in again|(पुनः|फिर से|दोबारा) लॉग|unauthori[sz]ed/i;

export interface WaitContext {
  signal: AbortSignal;
  wait: WaitOptions;
}

interface Progress {
  /** The page has not changed for `idleTimeoutMs`, or the wait is about to time out. */
  isIdle: boolean;
}

/** Calls `read` now and after each change of the page. Resolves to undefined on timeout. */
export function waitForPage<Result>(
  read: (progress: Progress) => Result | undefined,
  { signal, wait }: WaitContext,
): Promise<Result | undefined> {
  const startMs = Date.now();
  let changeMs = startMs;
  return new Promise((resolve, reject) => {
    const handleChange = (): void => {
      changeMs = Date.now();
      check();
    };
    const observer = new MutationObserver(handleChange);
    const timer = setInterval(check, POLL_INTERVAL_MS);

    function stop(): void {
      observer.disconnect();
      clearInterval(timer);
      for (const type of CHANGE_EVENT_TYPES) window.removeEventListener(type, handleChange);
    }

    function check(): void {
      try {
        if (signal.aborted) throw new Error('The call was cancelled.');
        const isTimedOut = Date.now() - startMs > wait.timeoutMs;
        const result = read({ isIdle: isTimedOut || Date.now() - changeMs > wait.idleTimeoutMs });
        if (result === undefined && !isTimedOut) return;
        resolve(result);
      } catch (error) {
        reject(error);
      }
      stop();
    }

    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    for (const type of CHANGE_EVENT_TYPES) window.addEventListener(type, handleChange);
    check();
  });
}

export function isAtRest(): boolean {
  if (hasActivity()) return false;
  const dialog = findTopDialog();
  return !isAnimating(dialog) && !isLoadingShown(dialog);
}

function createRejection(text: string): Obstacle {
  if (SESSION_END_WORDS.test(text)) return createObstacle('login', text);
  return createObstacle(getSurveyState().requestFailure ?? 'rejected', text);
}

/** A secret field, an error or a dialog that the recording did not meet. */
export function findInterruption({ knownMessages }: WaitOptions): Obstacle | undefined {
  const secret = findSecret();
  if (secret) return createObstacle(secret);
  const maskedMessages = knownMessages.map(maskNumbers);
  const isUnknown = ({ text }: { text: string }): boolean =>
    !maskedMessages.includes(maskNumbers(text));

  const nativeDialog = listNativeDialogs().find(
    dialog => dialog.answer !== null || isUnknown(dialog),
  );
  if (nativeDialog) {
    const { text, answer } = nativeDialog;
    const isRejection = answer === null && (hasErrorWords(text) || SESSION_END_WORDS.test(text));
    return isRejection ? createRejection(text) : createObstacle('dialog', text);
  }
  const messages = listPageMessages().filter(isUnknown);
  const error = messages.find(message => message.isError && isFresh(message));
  if (error) return createRejection(error.text);
  const dialog = messages.find(message => message.isDialog);
  if (!dialog || isLoadingShown(findTopDialog())) return undefined;
  return SESSION_END_WORDS.test(dialog.text)
    ? createRejection(dialog.text)
    : createObstacle('dialog', dialog.text);
}

/** The obstacle for a wait that has timed out. */
export function createTimeoutObstacle(): Obstacle {
  const isUnreachable = !isAtRest() || getSurveyState().requestFailure !== null;
  return createObstacle(isUnreachable ? 'unreachable' : 'controlMissing');
}

/**
 * Waits until the page is at rest and offers the control, then calls `use` in the same task.
 * `use` gets null for an optional control that is absent, and returns undefined to keep waiting.
 */
export async function waitForControl<Result>(
  query: ControlQuery,
  context: WaitContext,
  use: (control: FoundControl | null, progress: Progress) => Result | undefined,
): Promise<Result | Obstacle> {
  const result = await waitForPage<Result | Obstacle>(progress => {
    if (hasActivity()) return undefined;
    const interruption = findInterruption(context.wait);
    if (interruption || !isAtRest()) return interruption;
    const control = findControl(query);
    if (control.status === 'found') return use(control, progress);
    if (query.isOptional) return use(null, progress);
    // A missing control may be on a page that is still to come; a missing row is an answer.
    return control.kind !== 'controlMissing' && progress.isIdle ? control : undefined;
  }, context);
  return result ?? createTimeoutObstacle();
}
