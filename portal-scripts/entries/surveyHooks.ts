import type { surveyHooksScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { installSurveyHooks } from '../survey/installSurveyHooks';

export const handleCall: ScriptHandler<typeof surveyHooksScript> = async () => {
  installSurveyHooks();
  return null;
};
