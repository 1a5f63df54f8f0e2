import { and, asc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type SurveyGata, surveyGatas } from '@/database/schema/survey';
import { normalizeGataNumber } from '@/domain/gata';
import type { GataState } from '@contracts/survey/gatas';

export interface GataFilter {
  jobId: string;
  /** The start of a gata number. */
  searchText?: string;
  state?: GataState;
  /** Keeps the gatas whose first row has no value in this column. */
  emptyColumn?: string;
  isLockPending?: true;
}

function matchGatas(filter: GataFilter): SQL | undefined {
  const { jobId, searchText, state, emptyColumn, isLockPending } = filter;
  const prefix = normalizeGataNumber(searchText ?? '');
  return and(
    eq(surveyGatas.jobId, jobId),
    isNull(surveyGatas.deletedAt),
    state && eq(surveyGatas.state, state),
    isLockPending && eq(surveyGatas.isLockPending, true),
    prefix ? sql`instr(${surveyGatas.no}, ${prefix}) = 1` : undefined,
    emptyColumn
      ? sql`json_extract(${surveyGatas.rows}, ${`$[0].${emptyColumn}`}) is null`
      : undefined,
  );
}

/** In list order. */
export function findGatas(
  database: Database,
  filter: GataFilter,
  limit: number,
): Promise<SurveyGata[]> {
  return database
    .select()
    .from(surveyGatas)
    .where(matchGatas(filter))
    .orderBy(asc(surveyGatas.position))
    .limit(limit);
}

/** Every match, without its values. */
export function findGataIdentities(
  database: Database,
  filter: GataFilter,
): Promise<Pick<SurveyGata, 'id' | 'no' | 'code'>[]> {
  const { id, no, code } = surveyGatas;
  return database.select({ id, no, code }).from(surveyGatas).where(matchGatas(filter));
}
