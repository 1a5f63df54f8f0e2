import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { isSameValue } from '@/domain/portals/shownValues';
import { COLUMNS, type ColumnValues } from '@contracts/survey/gatas';
import type { Macro } from '@contracts/survey/macro';

/** A gata whose rows include the job's common values. Empty cells are left out. */
export type GataValues = Macro['recordedGata'];

function omitEmptyCells(values: ColumnValues): ColumnValues {
  const cells = Object.entries(values).map(([column, text]) => [column, text.trim()] as const);
  return Object.fromEntries(cells.filter(([, text]) => text !== ''));
}

/** A locked gata's rows already hold the common values of that time. */
export function resolveGataValues(
  job: SurveyJob,
  { no, code, rows, state }: SurveyGata,
): GataValues {
  const commonValues = state === 'locked' ? {} : omitEmptyCells(job.commonValues);
  return { no, code, rows: rows.map(row => ({ ...commonValues, ...omitEmptyCells(row) })) };
}

export function getCell(gata: GataValues, row: ColumnValues, column: string): string {
  if (column === COLUMNS.no) return gata.no;
  if (column === COLUMNS.code) return gata.code ?? '';
  return row[column] ?? '';
}

/** The value that a gata's rows share in `column`, empty cells aside. Null if they differ. */
export function getSharedCell(gata: GataValues, column: string): string | null {
  const [first = '', ...others] = gata.rows.map(row => getCell(gata, row, column)).filter(Boolean);
  return others.every(other => isSameValue(other, first)) ? first : null;
}

export function listColumns(gata: GataValues): string[] {
  return [...new Set(gata.rows.flatMap(row => Object.keys(row)))];
}

/** Selects the gata's macro. Empty if the list names no kind of land. */
export function getLandKind(job: SurveyJob, gata: SurveyGata): string {
  const { rows } = resolveGataValues(job, gata);
  return rows.map(row => row[job.landKindColumn]).find(Boolean) ?? '';
}

/**
 * The gata whose recording covers the most steps: it has several rows and the most filled columns, and the
 * most switches that are on.
 */
export function pickGataToRecord(job: SurveyJob, gatas: SurveyGata[]): SurveyGata | undefined {
  let best: { gata: SurveyGata; score: number } | undefined;
  for (const gata of gatas) {
    const [firstRow = {}] = resolveGataValues(job, gata).rows;
    const cellCount = Object.values(firstRow).filter(text => !isSameValue(text, 'no')).length;
    const score = 2 * cellCount + Number(gata.rows.length > 1);
    if (!best || score > best.score) best = { gata, score };
  }
  return best?.gata;
}
