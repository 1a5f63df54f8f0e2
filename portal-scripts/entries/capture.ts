import DOMPurify from 'dompurify';

import type { captureScript } from '@contracts/portalScripts/browser';

import { copyVisibleContent } from '../browser/copyVisibleContent';
import { listVisible } from '../runtime/dom';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof captureScript> = async ({ styleSheet }) => {
  // A result in a dialog covers the page, so it is all that the user sees.
  const resultDialog = listVisible('.modal').find(dialog => dialog.querySelector('table'));
  const content = document.createElement('div');
  content.append(copyVisibleContent(resultDialog ?? document.body) ?? '');
  const html = DOMPurify.sanitize(content.innerHTML, {
    USE_PROFILES: { html: true },
    FORBID_TAGS: ['style', 'form', 'a'],
  });

  // The shadow root keeps the page's own styles out of the measurement.
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'all:initial;position:fixed;opacity:0;width:min-content';
  const shadowRoot = probe.attachShadow({ mode: 'open' });
  shadowRoot.innerHTML = `<style>${styleSheet}</style><main>${html}</main>`;
  const text = shadowRoot.querySelector('main')?.innerText.trim() ?? '';
  const minWidthPx = probe.offsetWidth;
  probe.remove();
  return { html, text, minWidthPx };
};
