import type { surveyHooksScript } from '@contracts/portalScripts/survey';

import { installPageHooks } from '../browser/installPageHooks';
import type { ScriptHandler } from '../runtime/runScript';
import { installSurveyHooks } from '../survey/installSurveyHooks';

export const handleCall: ScriptHandler<typeof surveyHooksScript> = async () => {
  // A run can follow a link to a new tab before the browser has installed its own hooks.
  installPageHooks('ignore');
  installSurveyHooks();
  return null;
};
