// A capture is first stored as the camera's JPEG and a JSON record of its stamp. Stamping comes
// afterwards, so a kill or a full disk at any later moment leaves both files for another attempt.
import { eq } from 'drizzle-orm';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { AppError, hasErrorKind } from '@/domain/AppError';
import { removeExtension } from '@/domain/fileNames';
import { stampCapture } from '@/imaging/stampCapture';
import type { ImageFonts } from '@/imaging/text';
import { readJpeg, savePhoto, writeTemporaryJpeg } from '@/modules/photos';
import type { Services } from '@/modules/services';
import { attachItemsToVisit } from '@/modules/visits';

const CAPTURE_DIRECTORY = 'drafts/captures';

const captureRecordSchema = z.object({
  title: z.string(),
  workFileId: z.string().nullable(),
  visitId: z.string().nullable(),
  takenAt: z.coerce.date(),
  position: z
    .object({ lat: z.number(), lng: z.number(), accuracyM: z.number(), isMocked: z.boolean() })
    .nullable(),
  stampLines: z.array(z.object({ role: z.enum(['title', 'detail', 'warning']), text: z.string() })),
});

export type CaptureRecord = z.infer<typeof captureRecordSchema>;

interface FinishOptions {
  fonts: ImageFonts;
  /** The title of a photo whose record a kill destroyed. */
  recoveredTitle: string;
}

const getPhotoPath = (captureId: string): string => `${CAPTURE_DIRECTORY}/${captureId}.jpg`;
const getRecordPath = (captureId: string): string => `${CAPTURE_DIRECTORY}/${captureId}.json`;

async function removeCapture({ ports }: Services, captureId: string): Promise<void> {
  await ports.files.remove(getPhotoPath(captureId));
  await ports.files.remove(getRecordPath(captureId));
}

/** Resolves, once the capture is durable, to its id, which is also its future item's id. */
export async function storeCapture(
  services: Services,
  record: CaptureRecord,
  takePhoto: (path: string) => Promise<void>,
): Promise<string> {
  const { files, createUuid } = services.ports;
  const captureId = createUuid();
  await files.write(getRecordPath(captureId), strToU8(JSON.stringify(record)));
  await takePhoto(getPhotoPath(captureId));
  await Promise.all([files.flush(getRecordPath(captureId)), files.flush(getPhotoPath(captureId))]);
  return captureId;
}

export async function listPendingCaptureIds({ ports }: Services): Promise<string[]> {
  const entries = await ports.files.list(CAPTURE_DIRECTORY);
  const ids = entries.map(({ path }) => removeExtension(path.slice(CAPTURE_DIRECTORY.length + 1)));
  return [...new Set(ids)];
}

/** Resolves to null for a record that is missing or was cut short by a power failure. */
async function readRecord({ ports }: Services, captureId: string): Promise<CaptureRecord | null> {
  if (!(await ports.files.exists(getRecordPath(captureId)))) return null;
  const json = strFromU8(await ports.files.read(getRecordPath(captureId)));
  try {
    return captureRecordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

async function hasItem(database: Database, itemId: string): Promise<boolean> {
  const rows = await database.select({ id: items.id }).from(items).where(eq(items.id, itemId));
  return rows.length > 0;
}

async function saveCapture(
  services: Services,
  captureId: string,
  { fonts, recoveredTitle }: FinishOptions,
): Promise<void> {
  const record = (await readRecord(services, captureId)) ?? {
    title: recoveredTitle,
    workFileId: null,
    visitId: null,
    takenAt: services.ports.clock.now(),
    position: null,
    stampLines: [],
  };
  const { title, workFileId, visitId, takenAt, position, stampLines } = record;
  const stampText = stampLines.map(line => line.text).join('\n');
  const cameraJpeg = await readJpeg(services, getPhotoPath(captureId));
  const { jpeg, thumbnail } = await stampCapture(cameraJpeg, record, fonts);

  await savePhoto(
    services,
    {
      id: captureId,
      title,
      workFileId,
      body: stampText,
      sourcePath: await writeTemporaryJpeg(services, jpeg),
      thumbnailSourcePath: await writeTemporaryJpeg(services, thumbnail),
    },
    { origin: 'camera', takenAt, stampText, ...position },
    async transaction => {
      if (visitId && (await hasItem(transaction, visitId))) {
        await attachItemsToVisit(services, visitId, [captureId], transaction);
      }
    },
  );
}

/**
 * Stamps the capture, saves it as an item and removes its files. It is safe to repeat. A photo that
 * cannot be decoded is removed too, with an `AppError` of kind `captureFailed`.
 */
export async function finishCapture(
  services: Services,
  captureId: string,
  options: FinishOptions,
): Promise<void> {
  const hasPhoto = await services.ports.files.exists(getPhotoPath(captureId));
  try {
    if (hasPhoto && !(await hasItem(services.database, captureId))) {
      await saveCapture(services, captureId, options);
    }
  } catch (error) {
    if (!hasErrorKind(error, 'imageUnreadable')) throw error;
    await removeCapture(services, captureId);
    throw new AppError('captureFailed', `Capture ${captureId} is not a decodable image.`);
  }
  await removeCapture(services, captureId);
}
