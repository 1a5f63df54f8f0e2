import { hookActivity } from './activity';
import { hookNativeDialogs } from './nativeDialogs';
import { getSurveyState } from './surveyState';

/** Does nothing in a document that already has the hooks. */
export function installSurveyHooks(): void {
  const state = getSurveyState();
  if (state.hasHooks) return;
  state.hasHooks = true;
  hookActivity();
  hookNativeDialogs();
}
