import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import { type SurveyJob, surveyJobs } from '@/database/schema/survey';
import { AppError } from '@/domain/AppError';
import { createRecordFields, type Services } from '@/modules/services/services';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';

export type JobChanges = Partial<Omit<SurveyJob, 'id' | 'passKind' | 'createdAt' | 'updatedAt'>>;

export async function createJob(
  services: Services,
  fields: Pick<SurveyJob, 'passKind' | 'title'> & JobChanges,
): Promise<SurveyJob> {
  const job: SurveyJob = {
    ...createRecordFields(services),
    deletedAt: null,
    columns: [],
    commonValues: {},
    landKindColumn: COLUMNS.landKind,
    isFillOnly: false,
    stopsOnPhotos: true,
    confirmedMacroVersions: [],
    ...fields,
  };
  await services.database.insert(surveyJobs).values(job);
  return job;
}

export async function updateJob(
  { database, ports }: Services,
  jobId: string,
  changes: JobChanges,
): Promise<void> {
  await database
    .update(surveyJobs)
    .set({ ...changes, updatedAt: ports.clock.now() })
    .where(eq(surveyJobs.id, jobId));
}

export async function readJob(database: Database, jobId: string): Promise<SurveyJob> {
  const job = await database.select().from(surveyJobs).where(eq(surveyJobs.id, jobId)).get();
  if (!job) throw new AppError('itemMissing', `No survey job has id "${jobId}".`);
  return job;
}

/** Newest first. */
export function listJobs(database: Database, passKind: PassKind): Promise<SurveyJob[]> {
  return database
    .select()
    .from(surveyJobs)
    .where(and(eq(surveyJobs.passKind, passKind), isNull(surveyJobs.deletedAt)))
    .orderBy(desc(surveyJobs.createdAt));
}
