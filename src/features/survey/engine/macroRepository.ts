import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type SurveyMacro, surveyMacros } from '@/database/schema/survey';
import { normalizeValue } from '@/domain/portals/shownValues';
import type { Services } from '@/modules/services/services';
import type { PassKind } from '@contracts/api/entitlements';
import { macroSchema } from '@contracts/survey/macro';

type MacroKey = Pick<SurveyMacro, 'passKind' | 'landKind'>;

function getMacroId({ passKind, landKind }: MacroKey): string {
  return `${passKind}:${normalizeValue(landKind)}`;
}

/** Leaves out a macro that does not match the schema, which an imported one may not. */
export async function listMacros(database: Database, passKind: PassKind): Promise<SurveyMacro[]> {
  const rows = await database
    .select()
    .from(surveyMacros)
    .where(and(eq(surveyMacros.passKind, passKind), isNull(surveyMacros.deletedAt)));
  return rows.filter(row => macroSchema.safeParse(row.macro).success);
}

export function findMacro(macros: SurveyMacro[], key: MacroKey): SurveyMacro | undefined {
  return macros.find(macro => macro.id === getMacroId(key));
}

/** Replaces the macro of that pass kind and kind of land. */
export async function saveMacro(
  { database, ports }: Services,
  { passKind, landKind, macro }: MacroKey & Pick<SurveyMacro, 'macro'>,
): Promise<SurveyMacro> {
  const now = ports.clock.now();
  const changes = { passKind, landKind, macro, updatedAt: now, deletedAt: null };
  const row = { ...changes, id: getMacroId(changes), createdAt: now };
  await database
    .insert(surveyMacros)
    .values(row)
    .onConflictDoUpdate({ target: surveyMacros.id, set: changes });
  return row;
}
