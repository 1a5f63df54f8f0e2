import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import type { ConnectWorker } from '@/modules/documents/client/transport';

import { launchChromium } from './launchChromium';
import { openUninspectedPage } from './openUninspectedPage';

const PAGE_PATH = path.resolve(__dirname, '../../build/document-worker/index.html');
export const WORKER_PAGE_URL = pathToFileURL(PAGE_PATH).href;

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

const LOAD_EXPRESSION = `
  document.readyState === 'complete' || new Promise(resolve => addEventListener('load', resolve))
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
    const page = await openUninspectedPage(await this.getBrowser());
    page.events.on('Inspector.targetCrashed', listener.onCrash);
    // A raw binding passes a string as it is. Playwright's own bridge is several times slower.
    page.events.on('Runtime.bindingCalled', ({ payload }: { payload: string }) =>
      listener.onMessage(payload),
    );
    await page.send('Page.enable');
    await page.send('Page.addScriptToEvaluateOnNewDocument', { source: WEB_VIEW_SCRIPT });
    await page.send('Page.navigate', { url: WORKER_PAGE_URL });
    await page.send('Runtime.evaluate', { expression: LOAD_EXPRESSION, awaitPromise: true });
    await page.send('Runtime.addBinding', { name: 'sendToHost' });
    return {
      send: message => {
        // As react-native-webview delivers it on Android.
        const event = `new MessageEvent('message', ${JSON.stringify({ data: message })})`;
        page
          .send('Runtime.evaluate', { expression: `document.dispatchEvent(${event})` })
          .catch(listener.onCrash);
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
