import type { TFunction } from 'i18next';

/** `Application.portal` holds one of these ids, or a name that the user typed. */
export const PORTAL_IDS = ['igrs', 'eDistrict', 'varasat', 'rccms', 'bhulekh', 'pmKisan'] as const;
export type PortalId = (typeof PORTAL_IDS)[number];

/** The usual length of a portal's numbers. Another length earns a warning, never a refusal. */
export const PORTAL_DIGIT_COUNTS: Partial<Record<string, number>> = { igrs: 14, eDistrict: 15 };

export function findPortalId(portal: string): PortalId | undefined {
  return PORTAL_IDS.find(portalId => portalId === portal);
}

export function getPortalName(t: TFunction<'applications'>, portal: string): string {
  const portalId = findPortalId(portal);
  return portalId ? t(`portals.${portalId}`) : portal;
}
