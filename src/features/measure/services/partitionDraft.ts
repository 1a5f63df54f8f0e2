import { z } from 'zod';

import { resolveCutDirection } from '@/domain/geometry/cutDirection';
import { equalizeShares } from '@/domain/measurement/editHolders';
import {
  type PartitionPlan,
  partitionPlanSchema,
  type Plot,
  plotDetailsSchema,
} from '@/domain/measurement/plot';
import { deleteDraft, readDraft, saveDraft } from '@/modules/drafts';
import { getMeasurement, type Measurement, saveMeasurement } from '@/modules/measurements';
import type { Services } from '@/modules/services';

/** Holds only what was changed, so that it cannot undo a later edit of the measurement. */
const partitionChangesSchema = z.object({
  plan: partitionPlanSchema.optional(),
  details: plotDetailsSchema.optional(),
});

export type PartitionChanges = z.infer<typeof partitionChangesSchema>;
export type PartitionedPlot = Plot & { partition: PartitionPlan };

export interface PartitionStart {
  measurement: Measurement;
  /** Unsaved work from an earlier session. */
  draft: PartitionChanges | null;
}

export function getPartitionDraftId(itemId: string): string {
  return `partition:${itemId}`;
}

export async function loadPartitionStart(
  services: Services,
  itemId: string,
): Promise<PartitionStart> {
  return {
    measurement: await getMeasurement(services.database, itemId),
    draft: await readDraft(services, getPartitionDraftId(itemId), partitionChangesSchema),
  };
}

/** Null `changes` remove the draft. */
export function storePartitionDraft(
  services: Services,
  itemId: string,
  changes: PartitionChanges | null,
): Promise<void> {
  const draftId = getPartitionDraftId(itemId);
  return changes ? saveDraft(services, draftId, changes) : deleteDraft(services.database, draftId);
}

function createDefaultPlan({ holderName }: Plot): PartitionPlan {
  return {
    holders: equalizeShares([holderName, ''].map(name => ({ name, share: '' }))),
    direction: { kind: 'perpendicular', sideIndex: 0 },
  };
}

export function applyPartitionChanges(
  plot: Plot,
  changes: PartitionChanges | null,
): PartitionedPlot {
  const plan = changes?.plan ?? plot.partition ?? createDefaultPlan(plot);
  const direction = resolveCutDirection(plan.direction, plot.points.length);
  return { ...plot, ...changes?.details, partition: { ...plan, direction } };
}

/** Removes the draft in the same transaction. */
export async function savePartition(services: Services, measurement: Measurement): Promise<void> {
  await saveMeasurement(services, measurement, transaction =>
    deleteDraft(transaction, getPartitionDraftId(measurement.itemId)),
  );
}
