import type { PortalSession } from '@/modules/portals/PortalSession';
import { surveyReleaseScript } from '@contracts/portalScripts/survey';

const TIMEOUT_MS = 60_000;

/** Hands the page's native dialogs back to the user, as soon as a page is there to do it. */
export async function releasePortal(session: PortalSession): Promise<void> {
  // If no page answers, the hold on the dialogs expires by itself.
  await session.run(surveyReleaseScript, null, { timeoutMs: TIMEOUT_MS }).catch(() => undefined);
}
