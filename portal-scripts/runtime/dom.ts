const POLL_INTERVAL_MS = 100;

export class WaitTimeoutError extends Error {}

/** Resolves to the first truthy result of `read`. Rejects on timeout and on abort. */
export async function waitUntil<Value>(
  read: () => Value | null | undefined | false,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (!signal.aborted) {
    const value = read();
    if (value) return value;
    if (Date.now() > deadline) throw new WaitTimeoutError(`No result within ${timeoutMs} ms.`);
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error('The call was cancelled.');
}

/** Removes icon-font characters and zero-width joiners, and collapses white space. */
export function normalizeText(text: string | null): string {
  return (text ?? '')
    .replace(/[\uE000-\uF8FF]|\u200C|\u200D/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isVisible(element: Element): boolean {
  return element.getClientRects().length > 0 && getComputedStyle(element).visibility !== 'hidden';
}

export function listVisible<Match extends HTMLElement = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Match[] {
  return Array.from(root.querySelectorAll<Match>(selector)).filter(isVisible);
}

/** The innermost visible match whose whole text, or value for an input, equals `text`. */
export function findByText(
  selector: string,
  text: string,
  root: ParentNode = document,
): HTMLElement | undefined {
  const matches = listVisible(selector, root).filter(element => {
    const label = element instanceof HTMLInputElement ? element.value : element.textContent;
    return normalizeText(label) === normalizeText(text);
  });
  return matches.find(match => !matches.some(other => other !== match && match.contains(other)));
}

/** Sets a field's value and sends the events that page frameworks listen to. */
export function setFieldValue(
  field: HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement,
  value: string,
): void {
  // React ignores an input event whose value was assigned through the element's own property.
  Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  field.dispatchEvent(new Event('change', { bubbles: true }));
}
