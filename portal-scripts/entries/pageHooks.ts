import type { pageHooksScript } from '@contracts/portalScripts/browser';

import { installPageHooks } from '../browser/installPageHooks';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof pageHooksScript> = async ({ formMode }) => {
  installPageHooks(formMode);
  return null;
};
