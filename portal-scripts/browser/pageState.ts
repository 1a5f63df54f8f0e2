import type { PageEvent } from '@contracts/portalScripts/browser';

import { postToApp } from '../runtime/runScript';

/** What the separately bundled scripts of one document share. */
interface PageState {
  hasHooks: boolean;
  isDownloading: boolean;
  /** By object URL. A page's content security policy may forbid fetching them. */
  blobs: Map<string, Blob>;
  lastPost?: { url: string; body: BodyInit };
  fileInput?: HTMLInputElement;
}

export function getPageState(): PageState {
  const owner = window as { sihaddaState?: PageState };
  owner.sihaddaState ??= { hasHooks: false, isDownloading: false, blobs: new Map() };
  return owner.sihaddaState;
}

export function postPageEvent(value: PageEvent): void {
  postToApp({ type: 'pageEvent', value });
}
