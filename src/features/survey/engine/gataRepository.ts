import { and, asc, count, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type SurveyGata, surveyGatas } from '@/database/schema/survey';
import { AppError } from '@/domain/AppError';
import type { Services } from '@/modules/services/services';
import type { GataFailure, GataState } from '@contracts/survey/gatas';

import { resolveGataValues } from './gataValues';
import { readJob } from './jobRepository';

export type GataCounts = Record<GataState, number>;
type GataProgress = Partial<Pick<SurveyGata, 'state' | 'failure' | 'isLockPending' | 'rows'>>;

function matchGatas(jobId: string, states?: GataState[]): SQL | undefined {
  return and(
    eq(surveyGatas.jobId, jobId),
    isNull(surveyGatas.deletedAt),
    states && inArray(surveyGatas.state, states),
  );
}

/** In list order. */
export function listGatas(
  database: Database,
  jobId: string,
  { states, limit = -1 }: { states?: GataState[]; limit?: number } = {},
): Promise<SurveyGata[]> {
  return database
    .select()
    .from(surveyGatas)
    .where(matchGatas(jobId, states))
    .orderBy(asc(surveyGatas.position))
    .limit(limit);
}

export async function readGata(database: Database, gataId: string): Promise<SurveyGata> {
  const gata = await database.select().from(surveyGatas).where(eq(surveyGatas.id, gataId)).get();
  if (!gata) throw new AppError('itemMissing', `No survey gata has id "${gataId}".`);
  return gata;
}

export async function countGatas(database: Database, jobId: string): Promise<GataCounts> {
  const rows = await database
    .select({ state: surveyGatas.state, gataCount: count() })
    .from(surveyGatas)
    .where(matchGatas(jobId))
    .groupBy(surveyGatas.state);
  const counts: GataCounts = { queued: 0, filled: 0, locked: 0, failed: 0 };
  for (const { state, gataCount } of rows) counts[state] = gataCount;
  return counts;
}

export async function updateGata(
  { database, ports }: Services,
  gataId: string,
  progress: GataProgress,
): Promise<void> {
  await database
    .update(surveyGatas)
    .set({ ...progress, updatedAt: ports.clock.now() })
    .where(eq(surveyGatas.id, gataId));
}

/**
 * Stores whether the portal has locked the gata. A locked gata keeps a copy of the common values,
 * which the user may change later. One that is not locked is queued again.
 */
export async function resolveGata(
  services: Services,
  gataId: string,
  isLocked: boolean,
): Promise<void> {
  const progress = { failure: null, isLockPending: false };
  if (!isLocked) return updateGata(services, gataId, { ...progress, state: 'queued' });
  const gata = await readGata(services.database, gataId);
  const { rows } = resolveGataValues(await readJob(services.database, gata.jobId), gata);
  await updateGata(services, gataId, { ...progress, state: 'locked', rows });
}

export function failGata(services: Services, gataId: string, failure: GataFailure): Promise<void> {
  return updateGata(services, gataId, { state: 'failed', failure });
}

export async function retryFailedGatas(
  { database, ports }: Services,
  jobId: string,
): Promise<void> {
  await database
    .update(surveyGatas)
    .set({ state: 'queued', failure: null, updatedAt: ports.clock.now() })
    .where(matchGatas(jobId, ['failed']));
}
