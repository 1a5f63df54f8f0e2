import type { Item } from '@/database/schema/items';
import type { Language } from '@/i18n/languages';
import { type ComposedDocument, composeDocument } from '@/modules/documents';
import { createFamilyTreeBlocks, getFamilyTree } from '@/modules/familyTrees';
import { createMeasurementDocument, getMeasurement } from '@/modules/measurements';
import { readProfile } from '@/modules/profile';
import type { Services } from '@/modules/services';

async function createDocument(
  services: Services,
  { id, kind, title }: Item,
  language: Language,
): Promise<ComposedDocument | null> {
  const { database } = services;
  if (kind === 'measurement')
    return createMeasurementDocument(
      await getMeasurement(database, id),
      language,
      await readProfile(services),
    );
  if (kind === 'familyTree')
    return {
      language,
      title,
      content: createFamilyTreeBlocks(await getFamilyTree(database, id), language),
    };
  return null;
}

/** Resolves to the path of a temporary PDF, or to null for a kind that has no such form. */
export async function composeItemPdf(
  services: Services,
  item: Item,
  { language, signal }: { language: Language; signal: AbortSignal },
): Promise<string | null> {
  const document = await createDocument(services, item, language);
  return (
    document && (await composeDocument(services.ports.documentWorker, document, { signal })).path
  );
}
