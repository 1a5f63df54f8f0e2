import { isUniqueCode } from '@/domain/portals/shownValues';
import type { ControlQuery, PageReading } from '@contracts/portalScripts/survey';
import { isIdentityColumn } from '@contracts/survey/gatas';
import { isSameLocation } from '@contracts/survey/locations';
import type { ShownText, TextLocation } from '@contracts/survey/macro';

import type { FoundControl } from './controls';
import { readShownTexts } from './shownTexts';

/** A parameter that can carry a session, or the one that `surveyOpen` adds. */
const SECRET_PARAMETER = /token|sess|sid|auth|key|otp|pass|jwt|ticket|nonce|sihadda|=.{24,}/i;

function listSingleCodes(shownTexts: ShownText[]): string[] {
  const codesByLocation = new Map<string, Set<string>>();
  for (const { table, label, text } of shownTexts.filter(shown => isUniqueCode(shown.text))) {
    const key = JSON.stringify([table, label]);
    codesByLocation.set(key, (codesByLocation.get(key) ?? new Set<string>()).add(text));
  }
  return [...codesByLocation.values()].flatMap(codes => (codes.size === 1 ? [...codes] : []));
}

/** If the control is in a list of gatas, only its own row of that list is read. */
export function readPage(
  locations: TextLocation[],
  query: ControlQuery,
  control: FoundControl | null,
): PageReading {
  const gataRow = isIdentityColumn(query.row?.column) ? control?.row : null;
  const shownTexts = readShownTexts(document.body, gataRow);

  return {
    shownTexts: shownTexts.filter(shown =>
      locations.some(location => isSameLocation(shown, location)),
    ),
    codes: listSingleCodes(shownTexts),
  };
}

export function isSameReading(first: PageReading, second: PageReading): boolean {
  const serialize = ({ shownTexts, codes }: PageReading): string =>
    JSON.stringify([shownTexts.map(({ label, text }) => [label, text]), codes]);
  return serialize(first) === serialize(second);
}

function removeSecretParameters(address: string): string {
  const [path = '', query = ''] = address.split('?');
  const parameters = query.split('&').filter(pair => pair && !SECRET_PARAMETER.test(pair));
  return parameters.length > 0 ? `${path}?${parameters.join('&')}` : path;
}

/** The page's address on its origin, without anything that could identify the session. */
export function getPagePath(): string {
  const path = location.pathname.replace(/;[^/]*|\/\([A-Z]\([^/]*\)\)/g, '');
  return (
    removeSecretParameters(path + location.search) + removeSecretParameters(window.location.hash)
  );
}
