import { desc, eq, isNull } from 'drizzle-orm';

import { signatures } from '@/database/schema/fieldwork';
import { type Signature, signatureSchema } from '@/domain/signature';
import { createRecordFields, type Services } from '@/modules/services';

export interface KeptSignature {
  id: string;
  signature: Signature;
}

/** Newest first. */
export async function listKeptSignatures({ database }: Services): Promise<KeptSignature[]> {
  const rows = await database
    .select()
    .from(signatures)
    .where(isNull(signatures.deletedAt))
    .orderBy(desc(signatures.createdAt));
  return rows.map(({ id, drawing }) => ({ id, signature: signatureSchema.parse(drawing) }));
}

export async function keepSignature(services: Services, drawing: Signature): Promise<void> {
  await services.database.insert(signatures).values({ ...createRecordFields(services), drawing });
}

export async function setSignatureDeleted(
  { database, ports }: Services,
  signatureId: string,
  isDeleted: boolean,
): Promise<void> {
  const now = ports.clock.now();
  await database
    .update(signatures)
    .set({ updatedAt: now, deletedAt: isDeleted ? now : null })
    .where(eq(signatures.id, signatureId));
}
