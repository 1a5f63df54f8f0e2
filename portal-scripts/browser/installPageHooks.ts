import type { FormMode } from '@contracts/portalScripts/browser';

import { handleFileInputClick, hookForms } from './formHooks';
import {
  handleLinkClick,
  hookDetachedLinks,
  hookPopups,
  hookPrinting,
  trackBlobs,
} from './linkHooks';
import { getPageState } from './pageState';

/** Does nothing in a document that already has the hooks. */
export function installPageHooks(formMode: FormMode): void {
  const state = getPageState();
  if (state.hasHooks) return;
  state.hasHooks = true;

  const handleSubmit = hookForms(formMode, addListeners);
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
}
