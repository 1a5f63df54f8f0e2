import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { items } from '@/database/schema/items';
import { measurements } from '@/database/schema/measurements';
import { workFiles } from '@/database/schema/workFiles';
import { AppError } from '@/domain/AppError';
import { getPlanShares } from '@/domain/measurement/divideIntoLots';
import { measurePlot, type Plot, plotSchema } from '@/domain/measurement/plot';
import { createItem, updateItem, type WriteDetails } from '@/modules/items/itemService';
import { createRecordFields, type Services } from '@/modules/services/services';

import type { Measurement } from './types';

export interface MeasurementInput {
  /** Omitted for a new measurement. */
  itemId?: string;
  title: string;
  workFileId: string | null;
  plot: Plot;
  bighaM2: number;
}

function selectMeasurements(database: Database) {
  const { title, workFileId } = items;
  return database
    .select({ row: measurements, title, workFileId, village: workFiles.village })
    .from(measurements)
    .innerJoin(items, eq(items.id, measurements.itemId))
    .leftJoin(workFiles, eq(workFiles.id, items.workFileId));
}

type SelectedRow = Awaited<ReturnType<typeof selectMeasurements>>[number];

function toMeasurement({ row, ...itemFields }: SelectedRow): Measurement {
  const { itemId, areaM2, bighaM2, createdAt: measuredAt } = row;
  return { ...itemFields, itemId, areaM2, bighaM2, measuredAt, plot: plotSchema.parse(row) };
}

export async function getMeasurement(database: Database, itemId: string): Promise<Measurement> {
  const [row] = await selectMeasurements(database).where(eq(measurements.itemId, itemId));
  if (!row) throw new AppError('itemMissing', `No measurement has itemId "${itemId}".`);
  return toMeasurement(row);
}

export async function listMeasurements(
  database: Database,
  workFileId: string,
): Promise<Measurement[]> {
  const condition = and(eq(items.workFileId, workFileId), isNull(items.deletedAt));
  return (await selectMeasurements(database).where(condition)).map(toMeasurement);
}

function getSearchText({ gataNumber, holderName, partition }: Plot): string {
  const holderNames = partition?.holders.map(holder => holder.name) ?? [];
  return [gataNumber, holderName, ...holderNames].filter(Boolean).join(' · ');
}

/** Creates or updates the item, and returns its id. `writeExtraRows` joins the transaction. */
export async function saveMeasurement(
  services: Services,
  { itemId, title, workFileId, plot, bighaM2 }: MeasurementInput,
  writeExtraRows?: WriteDetails,
): Promise<string> {
  const { areaM2, perimeterM, defect } = measurePlot(plot);
  if (defect) throw new AppError('outlineInvalid', `plot has the defect "${defect.kind}".`);
  const { partition } = plot;
  const shares = partition && getPlanShares(partition);
  if (partition && !shares) throw new AppError('sharesInvalid', 'plot.partition is incomplete.');

  const partitionShares = shares?.map(share => share.valueOf()) ?? null;
  const columns = { ...plot, areaM2, perimeterM, bighaM2, partitionShares };
  const writeDetails: WriteDetails = async (transaction, item) => {
    if (itemId) {
      const changes = { ...columns, updatedAt: item.updatedAt };
      await transaction.update(measurements).set(changes).where(eq(measurements.itemId, itemId));
    } else {
      const row = { ...createRecordFields(services), ...columns, itemId: item.id };
      await transaction.insert(measurements).values(row);
    }
    await writeExtraRows?.(transaction, item);
  };

  const fields = { title, workFileId, body: getSearchText(plot) };
  const item = itemId
    ? await updateItem(services, itemId, fields, writeDetails)
    : await createItem(services, { ...fields, kind: 'measurement' }, writeDetails);
  return item.id;
}
