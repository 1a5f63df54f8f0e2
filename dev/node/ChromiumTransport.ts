import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import type { ConnectWorker } from '@/modules/documents/client/transport';

import { launchChromium } from './launchChromium';

const PAGE_PATH = path.resolve(__dirname, '../../build/document-worker/index.html');

// Gives the page the bridge and the restrictions of a hidden Android WebView.
const WEB_VIEW_SCRIPT = `
  window.ReactNativeWebView = { postMessage: message => window.sendToHost(message) };
  window.requestAnimationFrame = () => 0;
  const fetchResource = window.fetch;
  window.fetch = (resource, options) =>
    new URL(resource.url ?? resource, location.href).protocol === 'file:'
      ? Promise.reject(new TypeError('fetch() does not support file: URLs.'))
      : fetchResource(resource, options);
`;

/** Runs the built worker page in one headless Chromium, which is launched by the first job. */
export class ChromiumTransport {
  private browser?: Promise<Browser>;

  getBrowser(): Promise<Browser> {
    this.browser ??= launchChromium(['--allow-file-access-from-files']);
    return this.browser;
  }

  connect: ConnectWorker = async listener => {
    if (!existsSync(PAGE_PATH)) throw new Error(`${PAGE_PATH} is missing: npm run build:worker`);
    const page = await (await this.getBrowser()).newPage();
    page.on('crash', listener.onCrash);
    // A raw binding passes a string as it is. Playwright's own bridge is several times slower.
    const session = await page.context().newCDPSession(page);
    session.on('Runtime.bindingCalled', ({ payload }) => listener.onMessage(payload));
    await page.addInitScript(WEB_VIEW_SCRIPT);
    await page.goto(pathToFileURL(PAGE_PATH).href);
    await session.send('Runtime.addBinding', { name: 'sendToHost' });
    return {
      send: message => {
        const expression = `window.postMessage(${JSON.stringify(message)}, '*')`;
        session.send('Runtime.evaluate', { expression }).catch(listener.onCrash);
      },
      // The browser may already be closing.
      close: () => void page.close().catch(() => undefined),
    };
  };

  async close(): Promise<void> {
    const { browser } = this;
    this.browser = undefined;
    await (await browser)?.close();
  }
}
