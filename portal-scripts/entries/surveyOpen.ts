import type { surveyOpenScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { replayNativeDialogs } from '../survey/nativeDialogs';
import { getSurveyState } from '../survey/surveyState';

/** A new query string forces a new document. A reload would do too, but it repeats a POST. */
export const handleCall: ScriptHandler<typeof surveyOpenScript> = async ({ path }) => {
  const [, address = '', hash = ''] = /^([^#]*)(.*)$/.exec(path) ?? [];
  const separator = address.includes('?') ? '&' : '?';
  replayNativeDialogs([]);
  getSurveyState().isUnloading = true;
  window.location.assign(`${location.origin}${address}${separator}sihadda=${Date.now()}${hash}`);
  return null;
};
