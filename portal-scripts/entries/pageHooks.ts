import type { pageHooksScript } from '@contracts/portalScripts/browser';

import { handleFileInputClick, hookForms } from '../browser/formHooks';
import {
  handleLinkClick,
  hookDetachedLinks,
  hookPopups,
  hookPrinting,
  trackBlobs,
} from '../browser/linkHooks';
import { getPageState } from '../browser/pageState';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof pageHooksScript> = async ({ hasFileForms }) => {
  const state = getPageState();
  if (state.hasHooks) return null;
  state.hasHooks = true;

  const handleSubmit = hookForms(hasFileForms, addListeners);
  function addListeners(): void {
    window.addEventListener('click', handleLinkClick);
    window.addEventListener('click', handleFileInputClick, true);
    window.addEventListener('submit', handleSubmit);
  }
  addListeners();
  trackBlobs();
  hookDetachedLinks();
  hookPopups();
  hookPrinting(window);
  return null;
};
