import type { ControlQuery, surveyEntryScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { hasActivity } from '../survey/activity';
import { createObstacle, findControl } from '../survey/controls';
import { installSurveyHooks } from '../survey/installSurveyHooks';
import { markMessagesStale } from '../survey/messages';
import { replayNativeDialogs } from '../survey/nativeDialogs';
import { getPagePath } from '../survey/readPage';
import { findSecret } from '../survey/secrets';
import { isAtRest, waitForPage } from '../survey/waiting';

/** A table that lacks the gata's row is still the page on which to look for it. */
function isOffered(query: ControlQuery): boolean {
  const control = findControl(query);
  return control.status === 'found' || control.kind.startsWith('row');
}

export const handleCall: ScriptHandler<typeof surveyEntryScript> = async (
  { controls, wait },
  { signal },
) => {
  installSurveyHooks();
  const isPageAtRest = await waitForPage(
    ({ isIdle }) => isAtRest() || (isIdle && !hasActivity() ? false : undefined),
    { signal, wait },
  );
  if (isPageAtRest === undefined) return createObstacle('unreachable');
  const secret = findSecret();
  if (secret) return createObstacle(secret);
  // What the page said about the previous gata is not held against the next one.
  markMessagesStale();
  replayNativeDialogs([]);
  const index = isPageAtRest ? controls.findIndex(isOffered) : -1;
  return { status: 'found', index: index < 0 ? null : index, path: getPagePath() };
};
