import type { PortalSession } from '@/modules/portals/PortalSession';
import { surveyTableScript } from '@contracts/portalScripts/survey';
import type { PortalTableRow } from '@contracts/survey/gatas';

const TIMEOUT_MS = 30_000;

/** The gatas in the table that the portal displays. Empty if it displays none. */
export function readPortalTable(session: PortalSession): Promise<PortalTableRow[]> {
  return session.run(surveyTableScript, null, { timeoutMs: TIMEOUT_MS });
}
