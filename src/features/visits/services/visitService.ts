import { eq } from 'drizzle-orm';

import { visits } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { parseDayFirstDate } from '@/domain/dates';
import { formatDayKey } from '@/domain/dates/dayKey';
import { formatDate, formatTime } from '@/i18n/dates';
import { prefillValues } from '@/modules/forms/prefill';
import { createSearchText } from '@/modules/forms/printedSections';
import { type FormValues, formValuesSchema } from '@/modules/forms/types';
import { readWorkFileValues } from '@/modules/forms/workFileValues';
import { createItem, moveItems, updateItem, type WriteDetails } from '@/modules/items/itemService';
import { createRecordFields, type Services } from '@/modules/services';
import { listVisitAttachments, type Visit } from '@/modules/visits';

import { VISIT_SECTIONS } from '../visitForm';

/** A visit that starts now. It is not stored until `saveVisit`. */
export async function createNewVisit(
  services: Services,
  workFileId: string | null,
): Promise<Visit> {
  const now = services.ports.clock.now();
  const initialValues = {
    fields: { visitDate: formatDate(now), visitTime: formatTime(now) },
    tables: {},
  };
  const values = prefillValues(
    VISIT_SECTIONS,
    await readWorkFileValues(services.database, workFileId),
    initialValues,
  );
  return { id: services.ports.createUuid(), workFileId, values };
}

function createTitle(kindName: string, { fields }: FormValues): string {
  return [kindName, fields.village, fields.visitDate].filter(Boolean).join(' · ');
}

/** `kindName` starts the item's title, which follows the form unless the user has renamed it. */
export async function saveVisit(
  services: Services,
  { id, workFileId, values }: Visit,
  kindName: string,
): Promise<void> {
  const { database, ports } = services;
  const day = formatDayKey(parseDayFirstDate(values.fields.visitDate ?? '') ?? ports.clock.now());
  const writeForm: WriteDetails = (transaction, { updatedAt }) =>
    transaction
      .insert(visits)
      .values({ ...createRecordFields(services), id, day, formValues: values })
      .onConflictDoUpdate({ target: visits.id, set: { day, formValues: values, updatedAt } });
  const columns = {
    workFileId,
    title: createTitle(kindName, values),
    body: createSearchText(values),
  };

  const stored = await database
    .select({ title: items.title, workFileId: items.workFileId, values: visits.formValues })
    .from(visits)
    .innerJoin(items, eq(items.id, visits.id))
    .where(eq(visits.id, id))
    .get();
  if (!stored) {
    await createItem(services, { ...columns, id, kind: 'visit' }, writeForm);
    return;
  }

  const isRenamed = stored.title !== createTitle(kindName, formValuesSchema.parse(stored.values));
  await updateItem(
    services,
    id,
    { ...columns, title: isRenamed ? stored.title : columns.title },
    writeForm,
  );
  if (stored.workFileId !== workFileId) {
    const attachments = await listVisitAttachments(database, id);
    const movedIds = attachments
      .filter(item => item.workFileId === stored.workFileId)
      .map(item => item.id);
    await moveItems(services, movedIds, workFileId);
  }
}
