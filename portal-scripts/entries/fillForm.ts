import type { fillFormScript } from '@contracts/portalScripts/lookups';

import { findCaptchaField } from '../lookups/blockers';
import {
  findByText,
  listVisible,
  normalizeText,
  setFieldValue,
  WaitTimeoutError,
  waitUntil,
} from '../runtime/dom';
import type { ScriptHandler } from '../runtime/runScript';

/** An option matches by its value or by the code that starts its text, as in `WRIC - Writ C`. */
function findOptionValue(select: HTMLSelectElement, code: string): string | undefined {
  return Array.from(select.options).find(option => {
    const [optionCode] = normalizeText(option.text).split(/\s*[-(]/);
    return option.value === code || optionCode?.toUpperCase() === code;
  })?.value;
}

/** Returns false if the field, or its option, is not on the page. */
function fillField(selector: string, value: string): boolean {
  const [field] = listVisible<HTMLInputElement | HTMLSelectElement>(selector);
  const fieldValue = field instanceof HTMLSelectElement ? findOptionValue(field, value) : value;
  if (!field || fieldValue === undefined) return false;
  setFieldValue(field, fieldValue);
  return true;
}

export const handleCall: ScriptHandler<typeof fillFormScript> = async (input, { signal }) => {
  try {
    for (const { selector, value } of input.fields) {
      await waitUntil(() => fillField(selector, value), { signal, timeoutMs: input.stepTimeoutMs });
    }
  } catch (error) {
    if (error instanceof WaitTimeoutError) return 'stopped';
    throw error;
  }
  const captchaField = findCaptchaField();
  if (captchaField) {
    captchaField.scrollIntoView({ block: 'center' });
    return 'enterCaptcha';
  }
  const button = input.submitLabel && findByText('button, input, a', input.submitLabel);
  if (!button) return 'manual';
  // The outcome is posted first, because the click replaces the document.
  setTimeout(() => button.click());
  return 'resultShown';
};
