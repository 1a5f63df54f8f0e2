import type { Page } from 'playwright-core';

const CHUNK_URL = /\/media\//;

/** Leaves chunk requests unanswered, so that a transfer's progress can be captured. Returns the undo. */
export async function stallChunkRequests(page: Page): Promise<() => Promise<void>> {
  await page.route(CHUNK_URL, () => undefined);
  return () => page.unroute(CHUNK_URL);
}
