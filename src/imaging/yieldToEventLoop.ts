/** Skia's calls block the JavaScript thread. Awaiting this between them lets taps through. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
