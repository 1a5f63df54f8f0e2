import type { Database } from '@/database/createDatabase';
import type { PhotoMeta } from '@/database/schema/photos';
import { formatDateTime } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { listItemsById } from '@/modules/attachments';
import { listFilledRows } from '@/modules/forms/tableRows';
import { formatPosition } from '@/modules/measurements';
import { listPhotos } from '@/modules/photos';
import { readProfile } from '@/modules/profile';
import type { Services } from '@/modules/services';

import { WORDING } from '../layout/letter';
import type { ReportPhoto, ReportResources } from '../layout/reportDocument';
import type { ReportContent } from '../reportContent';
import { TEMPLATES } from '../templates';
import { readDrawingBlocks } from './drawings';

function describeCapture(meta: PhotoMeta | null, language: Language): string {
  if (!meta) return '';
  const { lat, lng, accuracyM, isMocked, takenAt } = meta;
  return [
    lat !== null && lng !== null && formatPosition({ lat, lng }),
    accuracyM !== null && `±${Math.ceil(accuracyM)} ${WORDING.metres[language]}`,
    isMocked && WORDING.mockLocation[language],
    takenAt && formatDateTime(takenAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The name in each row that has a photo, by the photo's item id. */
function listRowPhotos({ templateId, values }: ReportContent): Map<string, string> {
  const rows = TEMPLATES[templateId].sections.flatMap(section =>
    section.kind === 'table' ? listFilledRows(section, values) : [],
  );
  return new Map(
    rows.flatMap(({ photoItemId, cells }) =>
      photoItemId ? [[photoItemId, cells.name ?? '']] : [],
    ),
  );
}

async function readPhotos(database: Database, content: ReportContent): Promise<ReportPhoto[]> {
  const rowPhotos = listRowPhotos(content);
  const photos = await listPhotos(database, [
    ...new Set([...rowPhotos.keys(), ...content.photoItemIds]),
  ]);
  return photos.map(({ item, meta }) => ({
    itemId: item.id,
    path: item.path,
    caption: [rowPhotos.get(item.id), item.caption].filter(Boolean).join(' · '),
    detail: describeCapture(meta, content.language),
  }));
}

export async function readEnclosures(
  database: Database,
  content: ReportContent,
): Promise<ReportResources['enclosures']> {
  const enclosureItems = await listItemsById(database, content.enclosureItemIds);
  return enclosureItems.flatMap(({ title, path }) => (path ? [{ title, path }] : []));
}

/** Attachments that have been deleted are left out, as they are in the form. */
export async function readReportResources(
  services: Services,
  content: ReportContent,
): Promise<ReportResources> {
  const { database } = services;
  const drawingItems = await listItemsById(database, content.drawingItemIds);
  return {
    profile: await readProfile(services),
    photos: await readPhotos(database, content),
    enclosures: await readEnclosures(database, content),
    drawings: await Promise.all(
      drawingItems.map(async item => ({
        title: item.title,
        blocks: await readDrawingBlocks(database, item, content.language),
      })),
    ),
  };
}
