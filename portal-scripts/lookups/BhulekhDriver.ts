import type { LookupProgress } from '@contracts/portalScripts/lookups';

import {
  findByText,
  listVisible,
  normalizeText,
  setFieldValue,
  WaitTimeoutError,
  waitUntil,
} from '../runtime/dom';
import type { ScriptContext } from '../runtime/runScript';
import { BHULEKH_PAGE } from './bhulekhPage';
import { findCaptchaField, findDialog } from './blockers';

export class PortalMessageError extends Error {}

/** Acts on Bhulekh's visible page, one action at a time, and reports each step. */
export class BhulekhDriver {
  private progress: LookupProgress = { step: 'portal', blocker: null };

  constructor(
    private readonly context: ScriptContext<LookupProgress>,
    private readonly stepTimeoutMs: number,
  ) {}

  startStep(step: LookupProgress['step']): void {
    this.progress = { step, blocker: null };
    this.context.emit(this.progress);
  }

  /** The timeout starts again after the preloader, a captcha or a dialog. */
  waitFor<Value>(read: () => Value | undefined | false): Promise<Value> {
    let deadline = Date.now() + this.stepTimeoutMs;
    const readWhenIdle = (): Value | undefined | false => {
      const isLoading = listVisible(BHULEKH_PAGE.preloader).length > 0;
      const value = !isLoading && !findDialog() && read();
      const blocker = value || isLoading ? null : this.findBlocker();
      if (blocker !== this.progress.blocker) {
        this.progress = { ...this.progress, blocker };
        this.context.emit(this.progress);
      }
      if (isLoading || blocker) deadline = Date.now() + this.stepTimeoutMs;
      if (!value && Date.now() > deadline) {
        throw new WaitTimeoutError(`Step ${this.progress.step} exceeded ${this.stepTimeoutMs} ms.`);
      }
      return value;
    };
    return waitUntil(readWhenIdle, { signal: this.context.signal, timeoutMs: Infinity });
  }

  async press(label: string): Promise<void> {
    (await this.waitFor(() => findByText(BHULEKH_PAGE.control, label))).click();
  }

  /** Types each search text into an ng-select until exactly one of its options matches. */
  async chooseOption(
    selector: string,
    searchTexts: string[],
    isMatch: (optionText: string) => boolean,
  ): Promise<void> {
    const input = await this.waitFor(
      () => listVisible<HTMLInputElement>(`${selector} input:not(:disabled)`)[0],
    );
    input.dispatchEvent(new MouseEvent('mousedown', { bubbles: true }));
    let attemptCount = 0;
    const option = await this.waitFor(() => {
      const matches = listVisible(BHULEKH_PAGE.option).filter(element =>
        isMatch(normalizeText(element.textContent)),
      );
      if (matches.length === 1) return matches[0];
      const searchText = searchTexts[attemptCount++ % searchTexts.length] ?? '';
      if (input.value !== searchText) setFieldValue(input, searchText);
      return undefined;
    });
    option.click();
  }

  private findBlocker(): LookupProgress['blocker'] {
    const dialog = findDialog();
    if (findCaptchaField(dialog)) return 'captcha';
    if (!dialog) return null;
    // After the search, a message is the portal's answer. Before it, it is a notice to close.
    if (this.progress.step === 'result')
      throw new PortalMessageError('The portal showed a message.');
    return 'message';
  }
}
