import type { Database } from '@/database/createDatabase';
import type { Item } from '@/database/schema/items';
import { listHeirs } from '@/domain/ansh';
import { formatTrimmedNumber } from '@/domain/numbers';
import { formatHectares } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import { createFamilyTreeBlocks, getFamilyTree, listShareHolders } from '@/modules/familyTrees';
import type { FormValues } from '@/modules/forms/types';
import { analyzePlot, createMeasurementBlocks, getMeasurement } from '@/modules/measurements';
import type { Content } from '@contracts/documentWorker/layoutContent';

/** `item` is a measurement or a family tree. */
export async function readDrawingBlocks(
  database: Database,
  item: Item,
  language: Language,
): Promise<Content> {
  return item.kind === 'familyTree'
    ? createFamilyTreeBlocks(await getFamilyTree(database, item.id), language)
    : createMeasurementBlocks(await getMeasurement(database, item.id), language);
}

async function readFamilyTreeValues(
  database: Database,
  itemId: string,
  language: Language,
): Promise<FormValues> {
  const tree = await getFamilyTree(database, itemId);
  const deceasedHolders = listHeirs(tree.members, null).filter(
    holder => listHeirs(tree.members, holder.id).length > 0,
  );
  // A living recorded holder has no relation, and is not an heir.
  const heirs = listShareHolders(createI18n(language).getFixedT(language, 'calculators'), tree)
    .filter(holder => holder.relation !== '')
    .map(({ name, relation, share }) => ({ cells: { name, relation, share } }));
  return {
    fields: { deceased: deceasedHolders.map(holder => holder.name).join(', ') },
    tables: { heirs },
  };
}

async function readMeasurementValues(
  database: Database,
  itemId: string,
  language: Language,
): Promise<FormValues> {
  const measurement = await getMeasurement(database, itemId);
  const { plot, areaM2 } = measurement;
  const { division } = analyzePlot(createI18n(language), language, measurement);
  const lots = (division?.lots ?? []).map(lot => ({
    cells: {
      holder: lot.holderName,
      share: lot.shareText,
      area: formatHectares(lot.recordedAreaM2 ?? lot.areaM2),
      frontage: lot.frontageM ? formatTrimmedNumber(lot.frontageM, 1) : '',
    },
  }));
  const recordedArea = plot.recordedAreaM2 ? formatHectares(plot.recordedAreaM2) : '';
  return {
    fields: { recordedArea, measuredArea: plot.shape === 'area' ? formatHectares(areaM2) : '' },
    tables: {
      lots,
      land: [{ cells: { gata: plot.gataNumber, holder: plot.holderName, area: recordedArea } }],
    },
  };
}

/** What a measurement or a family tree can fill in: areas and lots, or the deceased and the heirs. */
export function readDrawingValues(
  database: Database,
  item: Item,
  language: Language,
): Promise<FormValues> {
  return item.kind === 'familyTree'
    ? readFamilyTreeValues(database, item.id, language)
    : readMeasurementValues(database, item.id, language);
}
