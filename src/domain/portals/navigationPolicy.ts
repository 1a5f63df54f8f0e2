import { parseUrl } from '@contracts/portalScripts/origins';

import { findPortalByUrl } from './portalList';

/** `external` leaves the app, after the user confirms. */
export type NavigationDecision = 'allow' | 'external' | 'block';

const EXTERNAL_PROTOCOLS = ['https:', 'http:', 'tel:', 'mailto:'];
/** Payment pages hand over to a UPI app. */
const PAYMENT_PROTOCOL = 'upi:';

export function decideNavigation(url: string, allowsPayment: boolean): NavigationDecision {
  if (findPortalByUrl(url)) return 'allow';
  const protocol = parseUrl(url)?.protocol ?? '';
  if (allowsPayment && protocol === 'https:') return 'allow';
  if (allowsPayment && protocol === PAYMENT_PROTOCOL) return 'external';
  return EXTERNAL_PROTOCOLS.includes(protocol) ? 'external' : 'block';
}

export function getHostName(url: string): string {
  return parseUrl(url)?.hostname ?? '';
}
