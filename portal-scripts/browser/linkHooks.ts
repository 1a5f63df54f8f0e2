import { getHttpsOrigin, parseUrl } from '@contracts/portalScripts/origins';

import { downloadFile } from './downloadFile';
import { getPageState, postPageEvent } from './pageState';

function isFileUrl(url: string, hasDownloadAttribute = false): boolean {
  if (/^(blob|data):/.test(url)) return true;
  if (getHttpsOrigin(url) !== getHttpsOrigin(location.href)) return false;
  return hasDownloadAttribute || /\.pdf$/i.test(parseUrl(url)?.pathname ?? '');
}

/** Returns true if the link is a file, whose download has then started. */
function startLinkDownload(link: HTMLAnchorElement): boolean {
  if (!isFileUrl(link.href, link.hasAttribute('download'))) return false;
  void downloadFile(link.href);
  return true;
}

export function trackBlobs(): void {
  const { blobs } = getPageState();
  const { createObjectURL, revokeObjectURL } = URL;
  URL.createObjectURL = object => {
    const url = createObjectURL(object);
    if (object instanceof Blob) blobs.set(url, object);
    return url;
  };
  URL.revokeObjectURL = url => {
    blobs.delete(url);
    revokeObjectURL(url);
  };
}

export function handleLinkClick(event: MouseEvent): void {
  const link = event.target instanceof Element ? event.target.closest('a') : null;
  if (!link || event.defaultPrevented) return;
  if (startLinkDownload(link)) event.preventDefault();
  else if (link.target === '_blank') link.target = '_self';
}

/** Libraries click a detached link, whose event never reaches the window. */
export function hookDetachedLinks(): void {
  const { click, dispatchEvent } = HTMLAnchorElement.prototype;
  HTMLAnchorElement.prototype.click = function () {
    if (!startLinkDownload(this)) click.call(this);
  };
  HTMLAnchorElement.prototype.dispatchEvent = function (event) {
    if (event.type === 'click' && startLinkDownload(this)) return false;
    return dispatchEvent.call(this, event);
  };
}

export function hookPrinting(target: Window): void {
  target.print = () => postPageEvent({ type: 'print' });
}

/** Pages print by writing into a blank pop-up. It becomes a hidden frame. */
function createBlankPopup(): Window | null {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  const { contentWindow } = document.body.appendChild(frame);
  if (contentWindow) hookPrinting(contentWindow);
  return contentWindow;
}

export function hookPopups(): void {
  // A pop-up opens in this view, so closing it returns to its opener.
  window.close = () => history.back();
  window.open = address => {
    if (!address || address === 'about:blank') return createBlankPopup();
    const { href } = Object.assign(document.createElement('a'), { href: String(address) });
    if (isFileUrl(href)) void downloadFile(href);
    else window.location.assign(href);
    return null;
  };
}
