import { hasUsualShape, inferCourt, normalizeCaseNumber, parseHearingDate } from '../courtCases';
import { parseSearchText } from '../landQuery';
import { decideNavigation } from '../navigationPolicy';
import { findPortalByUrl, getApplicationUrl, PORTAL_GROUPS, PORTAL_IDS } from '../portalList';

describe('the portal list', () => {
  it('puts every portal in exactly one group', () => {
    expect(Object.values(PORTAL_GROUPS).flat().sort()).toEqual([...PORTAL_IDS].sort());
  });

  it.each([
    'https://upbhulekh.gov.in.example.test/',
    'https://fakeupbhulekh.gov.in/',
    'https://upbhulekh.gov.in@example.test/',
    'https://example.test\\@upbhulekh.gov.in/',
    'https://example.test/?next=https://upbhulekh.gov.in/',
    'https://upbhulekh.gov.in:8443/',
    'https://upbhulekh.gоv.in/',
    'http://upbhulekh.gov.in/',
    'upbhulekh.gov.in',
  ])('refuses the look-alike %s', url => {
    expect(findPortalByUrl(url)).toBeUndefined();
  });

  it('accepts a listed host in any letter case', () => {
    expect(findPortalByUrl('https://UPBHULEKH.gov.in:443/#/selection')).toBe('bhulekh');
  });

  it('encodes an application number in the eDistrict address', () => {
    expect(getApplicationUrl('eDistrict', '12&x=3')).toBe(
      'https://edistrict.up.gov.in/edistrict/showStatushome.aspx?application_no=12%26x%3D3',
    );
  });
});

it.each([
  ['https://bor.up.gov.in/orders', false, 'allow'],
  ['https://bank.example.test/', false, 'external'],
  ['https://bank.example.test/', true, 'allow'],
  ['http://bank.example.test/', true, 'external'],
  ['upi://pay?am=15', true, 'external'],
  ['upi://pay?am=15', false, 'block'],
  ['file:///data/sihadda.db', true, 'block'],
  ['intent://scan', false, 'block'],
])('navigation to %s with payment %s is decided as %s', (url, allowsPayment, expected) => {
  expect(decideNavigation(url, allowsPayment)).toBe(expected);
});

it.each([
  ['gata', '९२ मि०', '92मि'],
  ['gata', 'मि', null],
  ['khata', '१४२', '00142'],
  ['khata', '123456', null],
  ['holder', '  ', null],
] as const)('the %s search text "%s" is read as %s', (field, text, expected) => {
  expect(parseSearchText(field, text)).toBe(expected);
});

describe('case numbers', () => {
  it.each([
    ['revenueCourts', ' t2026 1127 0101234', 'T202611270101234'],
    ['districtCourts', 'upgb01-001234-2026', 'UPGB010012342026'],
    ['highCourtLucknow', 'wric 1234 / 2026', 'WRIC/1234/2026'],
  ] as const)('normalises for %s', (court, text, expected) => {
    expect(normalizeCaseNumber(court, text)).toBe(expected);
  });

  it('finds a short revenue case number unusual', () => {
    expect(hasUsualShape('revenueCourts', 'T2026')).toBe(false);
  });

  it.each([
    ['T202611270101234', 'तहसीलदार', 'revenueCourts'],
    ['UPGB010012342026', '', 'districtCourts'],
    ['WRIC/1234/2026', 'High Court', 'highCourtAllahabad'],
    ['WRIC/1234/2026', 'लखनऊ खंडपीठ', 'highCourtLucknow'],
  ])('infers the court of %s at "%s"', (caseNumber, courtName, expected) => {
    expect(inferCourt(caseNumber, courtName)).toBe(expected);
  });

  it.each([
    ['05/02/2027', new Date(2027, 1, 5)],
    [': 22nd February 2027', new Date(2027, 1, 22)],
    ['5-Feb-2027', new Date(2027, 1, 5)],
    ['31/02/2027', undefined],
    ['Not listed', undefined],
  ])('reads the hearing date "%s"', (text, expected) => {
    expect(parseHearingDate(text)).toEqual(expected);
  });
});
