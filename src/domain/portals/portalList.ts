import type { FormMode } from '@contracts/portalScripts/browser';
import { getHttpsOrigin } from '@contracts/portalScripts/origins';

/** The fixed list of official portals, with each one's start page. */
export const PORTAL_URLS = {
  bhulekh: 'https://upbhulekh.gov.in/#/home',
  khasra: 'https://ekhasra.up.gov.in/#/khasrareport',
  bhuNaksha: 'https://upbhunaksha.gov.in/',
  revenueCourts: 'https://vaad.up.nic.in/Search_CaseAutoNo.aspx',
  districtCourts: 'https://services.ecourts.gov.in/ecourtindia_v6/',
  highCourtAllahabad: 'https://www.allahabadhighcourt.in/apps/status_ccms/index.php/case-number',
  highCourtLucknow: 'https://hclko.allahabadhighcourt.in/status/index.php/case-number',
  circleRates: 'https://igrsup.gov.in/igrsup/getUploadedRateList',
  bhulekhLogin: 'https://upbhulekh.gov.in/bhulekh_login/',
  ansh: 'https://upbhulekh.gov.in/ansh/',
  eKhasraLogin: 'https://ekhasra.up.gov.in/#/SelectLogin',
  rccms: 'https://rccms.up.gov.in/dashboard/login/',
  cropSurvey: 'https://updcs.agristack.gov.in/crop-survey-up/',
  varasat: 'https://rccms.up.gov.in/Varasat/searchApplication',
  igrs: 'https://jansunwai.up.nic.in/ComplaintTracker',
  eDistrict: 'https://edistrict.up.gov.in/edistrictup/',
  boardOfRevenue: 'https://bor.up.gov.in/',
  farmerRegistry: 'https://upfr.agristack.gov.in/farmer-registry-up/',
  pmKisan: 'https://pmkisan.gov.in/',
  svamitva: 'https://svamitva.up.gov.in/',
  relief: 'https://rahat.up.nic.in/',
  weather: 'https://mausam.imd.gov.in/responsive/districtWiseWarningGIS.php',
  disasterAlerts: 'https://sachet.ndma.gov.in/',
} as const;

export type PortalId = keyof typeof PORTAL_URLS;

export const PORTAL_IDS = Object.keys(PORTAL_URLS) as [PortalId, ...PortalId[]];

/** The first portal on the URL's origin. Whole origins are compared, so a look-alike has none. */
export function findPortalByUrl(url: string): PortalId | undefined {
  const origin = getHttpsOrigin(url);
  return PORTAL_IDS.find(portalId => getHttpsOrigin(PORTAL_URLS[portalId]) === origin);
}

/** Every portal is in exactly one group. */
export const PORTAL_GROUPS = {
  land: ['bhulekh', 'khasra', 'bhuNaksha', 'circleRates'],
  courts: ['revenueCourts', 'districtCourts', 'highCourtAllahabad', 'highCourtLucknow'],
  weather: ['weather', 'disasterAlerts'],
  staff: ['bhulekhLogin', 'ansh', 'eKhasraLogin', 'rccms', 'cropSurvey'],
  applications: ['igrs', 'eDistrict', 'varasat'],
  others: ['boardOfRevenue', 'farmerRegistry', 'pmKisan', 'svamitva', 'relief'],
} as const satisfies Record<string, PortalId[]>;

export type PortalGroup = keyof typeof PORTAL_GROUPS;

const FORM_MODES: Partial<Record<PortalId, FormMode>> = {
  circleRates: 'fetch',
  ansh: 'ignore',
  cropSurvey: 'ignore',
  eKhasraLogin: 'ignore',
};

export function getFormMode(portalId: PortalId): FormMode {
  return FORM_MODES[portalId] ?? 'remember';
}

/** The status page of an application. Only eDistrict takes the number in its address. */
export function getApplicationUrl(portalId: PortalId, applicationNumber: string): string {
  if (portalId !== 'eDistrict') return PORTAL_URLS[portalId];
  const query = `application_no=${encodeURIComponent(applicationNumber)}`;
  return `https://edistrict.up.gov.in/edistrict/showStatushome.aspx?${query}`;
}
