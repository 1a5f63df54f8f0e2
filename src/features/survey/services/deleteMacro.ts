import { eq } from 'drizzle-orm';

import { surveyMacros } from '@/database/schema/survey';
import type { Services } from '@/modules/services';

/** The next gata of that kind of land is then recorded. */
export async function deleteMacro({ database, ports }: Services, macroId: string): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(surveyMacros)
    .set({ deletedAt: now, updatedAt: now })
    .where(eq(surveyMacros.id, macroId));
}
