import { eq } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type Item, items } from '@/database/schema/items';
import { updateItem } from '@/modules/items/itemService';
import { prepareJpeg } from '@/modules/photos';
import { joinPageTexts, type RecognizedText, recognizePdf } from '@/modules/recognition/pipeline';
import type { Services } from '@/modules/services';
import type { ToolFile, ToolFileKind } from '@/modules/toolFlow';
import type { JobOptions } from '@/ports/documents';

export interface TextSource {
  file: ToolFile;
  kind: ToolFileKind;
  /** Null for a file from outside the app. */
  item: Item | null;
}

export async function findItemByPath(database: Database, path: string): Promise<Item | null> {
  return (await database.select().from(items).where(eq(items.path, path)).get()) ?? null;
}

async function recognizeImage(
  services: Services,
  sourcePath: string,
  options: JobOptions,
): Promise<RecognizedText> {
  const path = await prepareJpeg(services, sourcePath);
  const { text } = await services.ports.documentWorker.run(
    'recognize-page',
    { kind: 'photo', path },
    options,
  );
  return { pageTexts: [text], pageLayouts: [] };
}

/** Reads the file and makes its item searchable, unless a password protects its content. */
export async function readText(
  services: Services,
  { file, kind, item }: TextSource,
  password: string | undefined,
  options: JobOptions,
): Promise<RecognizedText> {
  const result =
    kind === 'pdf'
      ? await recognizePdf(services.ports.documentWorker, { path: file.path, password }, options)
      : await recognizeImage(services, file.path, options);
  const ocrText = joinPageTexts(result.pageTexts);
  if (item && ocrText && !password) await updateItem(services, item.id, { ocrText });
  return result;
}
