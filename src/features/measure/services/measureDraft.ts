import { z } from 'zod';

import type { GataEntry } from '@/database/schema/workFiles';
import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { AppError } from '@/domain/AppError';
import { EMPTY_PLOT, type MapPlot, mapPlotSchema, type Plot } from '@/domain/measurement/plot';
import { deleteDraft, readDraft, saveDraft } from '@/modules/drafts';
import { getMeasurement, type Measurement } from '@/modules/measurements';
import type { Services } from '@/modules/services';
import { readWorkFile } from '@/modules/workFiles';

const PREFERENCES_KEY = 'measurePreferences';
const preferencesSchema = mapPlotSchema.pick({ mode: true, lengthUnit: true });
export const draftSchema = z.object({
  plot: mapPlotSchema,
  workFileId: z.string().nullable(),
  /** The field visit to which saving attaches the measurement. */
  visitId: z.string().optional(),
});

export type MeasureDraft = Omit<z.infer<typeof draftSchema>, 'workFileId'>;

export interface MeasureStart {
  draftId: string;
  workFileId: string | null;
  /** The field visit from which the screen was opened. */
  visitId: string | undefined;
  /** The measurement that is being edited. */
  saved: Measurement | null;
  /** The saved plot, or an empty one. Starting over returns to it. */
  basePlot: MapPlot;
  /** Unsaved work from an earlier session. */
  draft: MeasureDraft | null;
}

/** There is one draft for a new measurement, and one for each saved measurement being edited. */
export function getDraftId(itemId?: string): string {
  return itemId ? `measurement:${itemId}` : 'measurement';
}

export function getGataDetails({
  gata,
  holder,
  areaM2,
}: GataEntry): Pick<Plot, 'gataNumber' | 'holderName' | 'recordedAreaM2'> {
  return { gataNumber: gata, holderName: holder, recordedAreaM2: areaM2 || null };
}

async function createEmptyPlot(services: Services, workFileId?: string): Promise<MapPlot> {
  const { ports, database } = services;
  const preferences = await readStoredValue(
    ports.keyValueStore,
    PREFERENCES_KEY,
    preferencesSchema,
  );
  const [gata, ...otherGatas] = workFileId ? (await readWorkFile(database, workFileId)).gatas : [];
  // Among several gatas the user chooses: a guess would print the wrong number and recorded area.
  const details = gata && otherGatas.length === 0 ? getGataDetails(gata) : {};
  return { ...EMPTY_PLOT, ...preferences, ...details };
}

export async function loadMeasureStart(
  services: Services,
  { itemId, workFileId, visitId }: { itemId?: string; workFileId?: string; visitId?: string },
): Promise<MeasureStart> {
  const draftId = getDraftId(itemId);
  const draft = await readDraft(services, draftId, draftSchema);
  if (!itemId) {
    // A draft that is continued in another work file leaves its visit.
    const isSameWorkFile = !workFileId || workFileId === draft?.workFileId;
    const draftVisitId = isSameWorkFile ? draft?.visitId : undefined;
    return {
      draftId,
      workFileId: workFileId ?? draft?.workFileId ?? null,
      visitId,
      saved: null,
      basePlot: await createEmptyPlot(services, workFileId),
      draft: draft && { plot: draft.plot, visitId: visitId ?? draftVisitId },
    };
  }

  const saved = await getMeasurement(services.database, itemId);
  if (saved.plot.mode === 'tape') {
    throw new AppError('plotHasNoPosition', `Measurement "${itemId}" has no coordinates.`);
  }
  return {
    draftId,
    workFileId: saved.workFileId,
    visitId,
    saved,
    basePlot: saved.plot,
    // The partition can have been changed since the draft was written.
    draft: draft && { plot: { ...draft.plot, partition: saved.plot.partition }, visitId },
  };
}

/** False when the plot holds nothing that would be lost: switching the mode alone is no change. */
export function hasUnsavedWork({ saved, basePlot }: MeasureStart, plot: MapPlot): boolean {
  if (!saved) return plot.points.length > 0;
  return JSON.stringify({ ...plot, mode: basePlot.mode }) !== JSON.stringify(basePlot);
}

export async function storeDraft(
  services: Services,
  start: MeasureStart,
  { plot, visitId }: MeasureDraft,
): Promise<void> {
  const { draftId, workFileId } = start;
  if (hasUnsavedWork(start, plot)) {
    await saveDraft(services, draftId, { plot, workFileId, visitId });
  } else {
    await deleteDraft(services.database, draftId);
  }
  const { mode, lengthUnit } = plot;
  await writeStoredValue(services.ports.keyValueStore, PREFERENCES_KEY, { mode, lengthUnit });
}
