import type { Database } from '@/database/createDatabase';
import type { Item, ItemKind } from '@/database/schema/items';
import { findDistrict } from '@/domain/districts';
import { formatDate } from '@/i18n/dates';
import type { Language } from '@/i18n/languages';
import { AREA } from '@/modules/forms/commonFields';
import { mergeKnownValues, prefillValues } from '@/modules/forms/prefill';
import { formatColumnTotal } from '@/modules/forms/tableRows';
import type { FormValues } from '@/modules/forms/types';
import { readWorkFileValues } from '@/modules/forms/workFileValues';
import { listItems, PDF_ITEM_KINDS } from '@/modules/items';
import { readProfile } from '@/modules/profile';
import type { Services } from '@/modules/services';
import { listVisitAttachments, listWorkFileVisits, readVisit, type Visit } from '@/modules/visits';

import type { Report, ReportContent, ReportSource } from '../reportContent';
import { getFormSections, type TemplateId, TEMPLATES } from '../templates';
import { readDrawingValues } from './drawings';
import { findLatestReport } from './reportRepository';

export interface NewReportOptions extends ReportSource {
  templateId: TemplateId;
  language: Language;
  districtCode: string | null;
}

/** The given visit, or else the work file's latest. */
async function findVisit(
  database: Database,
  { visitId, workFileId }: ReportSource,
): Promise<Visit | undefined> {
  if (visitId) return readVisit(database, visitId);
  return workFileId ? (await listWorkFileVisits(database, workFileId)).at(-1) : undefined;
}

/** A visit brings its own attachments, and a work file all its photos. Either may use the file's latest drawing. */
async function selectAttachments(
  database: Database,
  { templateId, visitId }: NewReportOptions,
  workFileId: string | null,
): Promise<Record<'photos' | 'drawings' | 'enclosures', Item[]>> {
  const { drawing } = TEMPLATES[templateId];
  const listFileItems = async (kind: ItemKind, limit?: number) =>
    workFileId ? (await listItems(database, { workFileId, kinds: [kind], limit })).reverse() : [];
  const candidates = visitId
    ? await listVisitAttachments(database, visitId)
    : await listFileItems('photo');
  const filterByKinds = (kinds: readonly ItemKind[]) =>
    candidates.filter(item => kinds.includes(item.kind));

  const ownDrawings = drawing ? filterByKinds([drawing]) : [];
  return {
    photos: filterByKinds(['photo']),
    drawings: drawing && ownDrawings.length === 0 ? await listFileItems(drawing, 1) : ownDrawings,
    enclosures: filterByKinds(PDF_ITEM_KINDS),
  };
}

async function readDefaultValues(
  services: Services,
  { districtCode, language }: NewReportOptions,
  previous: ReportContent | undefined,
): Promise<FormValues> {
  const today = formatDate(services.ports.clock.now());
  const fields = {
    visitDate: today,
    reportDate: today,
    pargana: previous?.values.fields.pargana ?? '',
    tehsil: (await readProfile(services)).tehsil || (previous?.values.fields.tehsil ?? ''),
    district: findDistrict(districtCode)?.[language] ?? previous?.values.fields.district ?? '',
  };
  return { fields, tables: {} };
}

/** A report prefilled with everything that the app already knows. It is not stored until `saveReport`. */
export async function createNewReport(
  services: Services,
  options: NewReportOptions,
): Promise<Report> {
  const { database, ports } = services;
  const { templateId, language, visitId = null } = options;
  const visit = await findVisit(database, options);
  const workFileId = visit?.workFileId ?? options.workFileId ?? null;
  const { photos, drawings, enclosures } = await selectAttachments(database, options, workFileId);
  const previous = (await findLatestReport(database))?.content;

  const known = mergeKnownValues([
    ...(visit ? [visit.values] : []),
    await readWorkFileValues(database, workFileId),
    // With several drawings it is unknown which one the form's figures refer to.
    ...(drawings.length === 1 && drawings[0]
      ? [await readDrawingValues(database, drawings[0], language)]
      : []),
    await readDefaultValues(services, options, previous),
  ]);
  known.fields.recordedArea ??= formatColumnTotal(AREA, known.tables.land ?? []);

  const content: ReportContent = {
    templateId,
    language,
    values: prefillValues(getFormSections(TEMPLATES[templateId]), known),
    photoItemIds: photos.map(item => item.id),
    drawingItemIds: drawings.map(item => item.id),
    enclosureItemIds: enclosures.map(item => item.id),
    signature: previous?.signature ?? null,
    maxSizeKb: '',
  };
  return { id: ports.createUuid(), workFileId, visitId, content };
}
