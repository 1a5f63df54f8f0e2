import type { PortalSession } from '@/modules/portals/PortalSession';
import { surveyReleaseScript } from '@contracts/portalScripts/survey';

/** Hands the page's native dialogs back to the user, as soon as a page is there to do it. */
export async function releasePortal(session: PortalSession, signal?: AbortSignal): Promise<void> {
  // If no page answers, the hold on the dialogs expires by itself.
  await session.run(surveyReleaseScript, null, { signal }).catch(() => undefined);
}
