import type { PlatformPorts } from '@/ports/platform';
import type { PortalPorts } from '@/ports/portals';

import { createChromiumPrinter } from './createChromiumPrinter';
import { FakePortalWeb } from './FakePortalWeb';

export function createFakePortalPorts({
  files,
  network,
}: PlatformPorts): PortalPorts & { portalWeb: FakePortalWeb } {
  const portalWeb = new FakePortalWeb();
  network.subscribe(isOnline => (portalWeb.failure = isOnline ? null : 'network'));
  const { PortalWebView, loadPortalScript } = portalWeb;
  return { PortalWebView, loadPortalScript, htmlPrinter: createChromiumPrinter(files), portalWeb };
}
