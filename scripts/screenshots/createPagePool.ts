import limitConcurrency from 'p-limit';
import type { Browser, Page } from 'playwright-core';

import { PHONE_CONTEXT_OPTIONS } from '@dev/node/openPreviewSession';

export interface PagePool {
  /** Waits for a free slot, and gives `task` a new page whose origin has empty storage. */
  run<Result>(task: (page: Page) => Promise<Result>): Promise<Result>;
}

/**
 * With --process-per-site, an idle page keeps its context's renderer alive, and with it the
 * compiled app. That halves the cost of each later launch.
 */
async function openIdlePage(browser: Browser, origin: string): Promise<Page> {
  const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
  const page = await context.newPage();
  await page.route('**', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(origin);
  await page.unrouteAll();
  return page;
}

export function createPagePool(browser: Browser, origin: string, size: number): PagePool {
  const limit = limitConcurrency(size);
  const idlePages: Page[] = [];
  return {
    run: task =>
      limit(async () => {
        const idlePage = idlePages.pop() ?? (await openIdlePage(browser, origin));
        const context = idlePage.context();
        const devTools = await context.newCDPSession(idlePage);
        await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
        await devTools.detach();
        const page = await context.newPage();
        try {
          return await task(page);
        } finally {
          await page.close();
          idlePages.push(idlePage);
        }
      }),
  };
}
