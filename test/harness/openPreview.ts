import { readEmulatorPorts } from '@dev/backend/readEmulatorPorts';
import { launchChromium } from '@dev/node/launchChromium';
import { openPreviewSession } from '@dev/node/openPreviewSession';
import { servePreview } from '@dev/node/servePreview';

import { addCleanup } from './createTestServices';

/** Opens the built preview in Chromium for one browser test. */
export async function openPreview(settings = { lang: 'hi' }) {
  const server = await servePreview();
  addCleanup(server.close);
  const browser = await launchChromium();
  addCleanup(() => browser.close());
  return openPreviewSession(browser, {
    origin: server.origin,
    settings,
    emulatorPorts: readEmulatorPorts(),
  });
}
