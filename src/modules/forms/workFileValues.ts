import type { Database } from '@/database/createDatabase';
import type { Party, WorkFile } from '@/database/schema/workFiles';
import { formatHectares } from '@/domain/units';
import type { Language } from '@/i18n/languages';
import { readWorkFile } from '@/modules/workFiles/workFileService';

import { PEOPLE_SECTION, ROLE_LABELS } from './commonFields';
import type { FormValues, TableRow } from './types';

function joinPartyNames(parties: Party[], role: Party['role']): string {
  return parties
    .filter(party => party.role === role)
    .map(({ name, guardianName }) => (guardianName ? `${name} (${guardianName})` : name))
    .join(', ');
}

/** What a work file knows. Its parties are not listed as present: only a visit can say who was. */
export async function readWorkFileValues(
  database: Database,
  workFileId: string | null,
): Promise<FormValues> {
  if (!workFileId) return { fields: {}, tables: {} };
  const { village, parties, gatas } = await readWorkFile(database, workFileId);
  const land = gatas.map(({ khata, gata, areaM2, holder }) => ({
    cells: {
      khata,
      gata,
      holder,
      area: areaM2 === null ? '' : formatHectares(areaM2),
      relativeName: parties.find(party => party.name === holder)?.guardianName ?? '',
    },
  }));
  return {
    fields: {
      village: village ?? '',
      applicant: joinPartyNames(parties, 'applicant'),
      oppositeParty: joinPartyNames(parties, 'respondent'),
      mobileNumber: parties.find(party => party.role === 'applicant')?.phone ?? '',
    },
    tables: { land },
  };
}

/** The work file's parties, offered as rows of the table of people present. */
export function getSuggestedRows(
  workFile: WorkFile | null | undefined,
  language: Language,
): Record<string, TableRow[]> {
  const rows = workFile?.parties.map(({ name, guardianName, role }) => ({
    cells: { name, relativeName: guardianName, role: ROLE_LABELS[role][language] },
  }));
  return { [PEOPLE_SECTION.id]: rows ?? [] };
}
