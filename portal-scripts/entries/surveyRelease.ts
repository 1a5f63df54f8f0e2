import type { surveyReleaseScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { releaseNativeDialogs } from '../survey/nativeDialogs';

export const handleCall: ScriptHandler<typeof surveyReleaseScript> = async () => {
  releaseNativeDialogs();
  return null;
};
