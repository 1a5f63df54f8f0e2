import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page, Route } from 'playwright-core';

import { findPortalByUrl, PORTAL_URLS, type PortalId } from '@/domain/portals/portalList';
import { PortalSession } from '@/modules/portals/PortalSession';
import {
  answerRequest,
  type ReplicaModule,
  type ReplicaOptions,
} from '@dev/portalReplicas/base/replica';
import { StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';

import { bundlePortalScript } from '../../scripts/bundlePortalScripts';

const REPLICA_DIRECTORY = path.resolve(__dirname, '../portalReplicas');

export interface ReplicaPage {
  page: Page;
  /** Runs the real portal scripts in `page`. */
  session: PortalSession;
  /** Every request of the page, as `METHOD url`. */
  requests: string[];
  /** Everything that has crossed the bridge, in either direction, since `traceBridge` was called. */
  traceBridge(): string[];
}

/** Answers a listed host from its replica and aborts all else, so no request leaves the browser. */
async function serveReplica(route: Route, staffPortal: StaffPortal): Promise<void> {
  const request = route.request();
  if (!findPortalByUrl(request.url())) return route.abort();
  const basePath = path.join(REPLICA_DIRECTORY, new URL(request.url()).host);
  const response = await answerRequest(
    new Request(request.url(), {
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
    }),
    {
      html: existsSync(`${basePath}.html`) ? await readFile(`${basePath}.html`, 'utf8') : undefined,
      module: existsSync(`${basePath}.ts`)
        ? ((await import(`${basePath}.ts`)) as ReplicaModule)
        : undefined,
    },
    staffPortal,
  );
  await route.fulfill({
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Opens a portal's replica under the portal's own origin, wired like the phone's web view. */
export async function openReplicaPage(
  browser: Browser,
  portalId: PortalId,
  options: ReplicaOptions = {},
  staffPortal = new StaffPortal(options),
): Promise<ReplicaPage> {
  const page = await browser.newPage({ viewport: { width: 360, height: 640 }, offline: true });
  // The driver's own evaluation and bindings cost several times what a web view's do.
  const protocol = await page.context().newCDPSession(page);
  const originsByContextId = new Map<number, string>();
  const requests: string[] = [];
  let bridgeTrace: string[] | undefined;
  let documentStartScript = '';
  const session = new PortalSession(portalId, {
    // Like the web view, this drops a script whose document is replaced during evaluation.
    inject: source => {
      bridgeTrace?.push(source);
      protocol.send('Runtime.evaluate', { expression: source }).catch(() => undefined);
    },
    setDocumentStartScript: source => {
      // The driver adds a script where the web view replaces it.
      if (source !== documentStartScript) page.addInitScript(source).catch(() => undefined);
      documentStartScript = source;
    },
    loadPortalScript: bundlePortalScript,
    createUuid: randomUUID,
  });
  await page.context().route('**/*', route => serveReplica(route, staffPortal));
  protocol.on('Runtime.executionContextCreated', ({ context }) =>
    originsByContextId.set(context.id, context.origin),
  );
  protocol.on('Runtime.bindingCalled', ({ payload, executionContextId }) => {
    bridgeTrace?.push(payload);
    session.handleMessage(payload, originsByContextId.get(executionContextId) ?? '');
  });
  await protocol.send('Runtime.enable');
  await protocol.send('Runtime.addBinding', { name: 'postReplicaMessage' });
  await page.addInitScript(`
    window.replicaOptions = ${JSON.stringify(options)};
    window.ReactNativeWebView = { postMessage: data => void postReplicaMessage(data) };`);
  page.on('request', request => requests.push(`${request.method()} ${request.url()}`));
  page.on('framenavigated', () => session.handleNavigation(page.url()));
  page.on('load', () => session.handleLoad(page.url()));
  await page.goto(PORTAL_URLS[portalId]);
  return { page, session, requests, traceBridge: () => (bridgeTrace ??= []) };
}
