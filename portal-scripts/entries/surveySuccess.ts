import { maskNumbers } from '@/domain/portals/shownValues';
import type { surveySuccessScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { hasActivity } from '../survey/activity';
import { installSurveyHooks } from '../survey/installSurveyHooks';
import { isFresh, listPageMessages } from '../survey/messages';
import { listNativeDialogs } from '../survey/nativeDialogs';
import { findSecret } from '../survey/secrets';
import { getSurveyState } from '../survey/surveyState';
import { createTimeoutObstacle, findInterruption, waitForPage } from '../survey/waiting';

export const handleCall: ScriptHandler<typeof surveySuccessScript> = async (
  { messages, wait },
  { signal },
) => {
  installSurveyHooks();
  const maskedMessages = messages.map(maskNumbers);
  let isSuccessSeen = false;
  const outcome = await waitForPage(
    () => {
      if (document.readyState === 'loading') return undefined;
      // A toast can be gone before the page comes to rest.
      const shownMessages = findSecret() ? [] : listPageMessages().filter(isFresh);
      isSuccessSeen ||= [...listNativeDialogs(), ...shownMessages].some(({ text }) =>
        maskedMessages.includes(maskNumbers(text)),
      );
      if (hasActivity() && !(isSuccessSeen && getSurveyState().isUnloading)) return undefined;
      const interruption = findInterruption(wait);
      if (!isSuccessSeen) return interruption;
      // A success beside an error leaves the outcome in doubt.
      return interruption?.kind === 'rejected' || interruption?.kind === 'serverError'
        ? { ...interruption, kind: 'dialog' as const }
        : { status: 'shown' as const };
    },
    { signal, wait },
  );
  return outcome ?? createTimeoutObstacle();
};
