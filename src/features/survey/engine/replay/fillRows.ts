import type { ColumnValues } from '@contracts/survey/gatas';
import type { MacroStep } from '@contracts/survey/macro';

import { isPress } from '../macro/steps';
import type { ReplayContext } from './replayContext';
import { listRowChecks, listUnsavedRows } from './verifyReading';

/** Rows that are added one by one must not be added again after an interruption. */
async function listRowsToEnter(
  { values, checks, planner, page }: ReplayContext,
  body: MacroStep[],
): Promise<ColumnValues[]> {
  const [firstStep] = body;
  const rowChecks = listRowChecks(checks);
  const locations = rowChecks.map(({ location }) => location);
  const isAppended = body.some(isPress) && !body.some(step => step.row || step.isIndexedByRow);
  const isTable = locations.length > 0 && locations.every(({ table }) => table !== '');
  if (!firstStep || !isAppended || !isTable) return values.rows;
  const planned = planner.planStep(firstStep, { values: values.rows[0] ?? {}, index: 0 });
  return listUnsavedRows(rowChecks, await page.read(planned, locations), values);
}

/** Takes `rowSteps` for each of the gata's crops or holders. */
export async function fillRows(context: ReplayContext, rowSteps: MacroStep[]): Promise<void> {
  const body = rowSteps.filter(step => step.repeat === 'eachRow');
  const between = rowSteps.filter(step => step.repeat === 'betweenRows');
  const rows = await listRowsToEnter(context, body);
  const savedCount = context.values.rows.length - rows.length;
  for (const [position, values] of rows.entries()) {
    for (const step of position === 0 ? body : [...between, ...body]) {
      await context.page.take(
        context.planner.planStep(step, { values, index: savedCount + position }),
      );
    }
  }
}
