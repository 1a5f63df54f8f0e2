import type { PortalPorts } from '@/ports/portals';

import { FakePortalWeb } from './FakePortalWeb';

export function createFakePortalPorts(
  _platform: object,
): PortalPorts & { portalWeb: FakePortalWeb } {
  const portalWeb = new FakePortalWeb();
  const { PortalWebView, loadPortalScript } = portalWeb;
  return { PortalWebView, loadPortalScript, portalWeb };
}
