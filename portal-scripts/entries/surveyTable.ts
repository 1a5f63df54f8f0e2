import { normalizeDigits, normalizeNumberText } from '@/domain/numbers/parseNumber';
import { isGataLabel, isUniqueCode } from '@/domain/portals/shownValues';
import type { surveyTableScript } from '@contracts/portalScripts/survey';
import type { PortalTableRow } from '@contracts/survey/gatas';

import type { ScriptHandler } from '../runtime/runScript';
import { findSecret } from '../survey/secrets';
import { type DataTable, listDataTables } from '../survey/tables';
import { readText } from '../survey/text';
import { FIELD_SELECTOR } from '../survey/widgets';

const AREA_LABEL = /क्षेत्रफल|रकबा|area/i;
const CODE_LABEL = /कोड|यूनीक|यूनिक|code|\bid\b/i;

function readGatas({ headers, rows }: DataTable): PortalTableRow[] {
  const numberIndex = headers.findIndex(
    header => isGataLabel(header) && !CODE_LABEL.test(header) && !AREA_LABEL.test(header),
  );
  const areaIndex = headers.findIndex(header => AREA_LABEL.test(header));
  return rows.flatMap(({ cells }) => {
    const texts = cells.map(cell => normalizeDigits(readText(cell, FIELD_SELECTOR)));
    const no = texts[numberIndex];
    if (!no || !/^\d/.test(no)) return [];
    const area = normalizeNumberText(texts[areaIndex]?.split(' ')[0] ?? '');
    return { no, code: texts.find(isUniqueCode) ?? null, area };
  });
}

/** Reads the longest visible table that has a column of gata numbers. */
export const handleCall: ScriptHandler<typeof surveyTableScript> = async () => {
  if (findSecret()) return [];
  const lists = listDataTables(document).map(readGatas);
  return lists.sort((first, second) => second.length - first.length)[0] ?? [];
};
