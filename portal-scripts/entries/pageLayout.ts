import type { pageLayoutScript } from '@contracts/portalScripts/browser';

import type { ScriptHandler } from '../runtime/runScript';

const VIEWPORT_ID = 'sihadda-viewport';
const DESKTOP_WIDTH_PX = 1100;

/** A later viewport element overrides the page's own, and needs no reload, which would lose a POST's result. */
export const handleCall: ScriptHandler<typeof pageLayoutScript> = async ({ zoom, isDesktop }) => {
  document.documentElement.style.setProperty('zoom', String(zoom));
  const desktopScale = screen.width / DESKTOP_WIDTH_PX;
  const pageViewport = document.querySelector<HTMLMetaElement>(
    `meta[name="viewport"]:not(#${VIEWPORT_ID})`,
  );
  const size = isDesktop
    ? `width=${DESKTOP_WIDTH_PX}, initial-scale=${desktopScale}`
    : pageViewport?.content;
  const content = [size, 'minimum-scale=0.25, maximum-scale=5, user-scalable=yes']
    .filter(Boolean)
    .join(', ');
  const viewport = document.querySelector<HTMLMetaElement>(`#${VIEWPORT_ID}`);
  if (viewport?.content === content) return null;
  viewport?.remove();
  document.head.append(
    Object.assign(document.createElement('meta'), { id: VIEWPORT_ID, name: 'viewport', content }),
  );
  return null;
};
