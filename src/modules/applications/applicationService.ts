import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, inArray, isNull, notInArray, sql } from 'drizzle-orm';

import type { Database } from '@/database/createDatabase';
import {
  type Application,
  applications,
  OPEN_APPLICATION_STATUSES,
} from '@/database/schema/applications';
import { AppError } from '@/domain/AppError';
import { foldSearchText } from '@/domain/searchText';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

export type ApplicationFields = Omit<Application, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

export const APPLICATION_FILTERS = ['open', 'closed'] as const;
export type ApplicationFilter = (typeof APPLICATION_FILTERS)[number];

export async function createApplication(
  services: Services,
  fields: ApplicationFields,
): Promise<void> {
  await services.database
    .insert(applications)
    .values({ ...fields, ...createRecordFields(services) });
}

export async function updateApplication(
  { database, ports }: Services,
  applicationId: string,
  changes: Partial<ApplicationFields & Pick<Application, 'deletedAt'>>,
): Promise<void> {
  await database
    .update(applications)
    .set({ ...changes, updatedAt: ports.clock.now() })
    .where(eq(applications.id, applicationId));
}

export function useApplication(applicationId: string): UseQueryResult<Application> {
  return useDatabaseQuery({
    key: ['application', applicationId],
    tables: [applications],
    read: async ({ database }) => {
      const application = await database
        .select()
        .from(applications)
        .where(eq(applications.id, applicationId))
        .get();
      if (!application)
        throw new AppError('itemMissing', `No application has id "${applicationId}".`);
      return application;
    },
  });
}

/** `searchText` is folded once, when the row is read, so that each keystroke only compares. */
export type ListedApplication = Application & { searchText: string };

/** Open applications come by due date, those with none last. Others come latest first. */
export async function listApplications(
  database: Database,
  filter: ApplicationFilter | 'all',
): Promise<ListedApplication[]> {
  const matchStatus = filter === 'open' ? inArray : notInArray;
  const dueDateOrder = filter === 'open' ? [sql`${applications.dueAt} nulls last`] : [];
  const rows = await database
    .select()
    .from(applications)
    .where(
      and(
        isNull(applications.deletedAt),
        filter === 'all' ? undefined : matchStatus(applications.status, OPEN_APPLICATION_STATUSES),
      ),
    )
    .orderBy(...dueDateOrder, desc(applications.updatedAt));
  return rows.map(row => ({
    ...row,
    searchText: foldSearchText(`${row.applicant} ${row.number} ${row.subject}`),
  }));
}

/** Matches an application that has every word of `query`, in any order. */
export function createApplicationMatcher(
  query: string,
): (application: ListedApplication) => boolean {
  const words = foldSearchText(query).split(/\s+/);
  return ({ searchText }) => words.every(word => searchText.includes(word));
}

export function useApplications(
  filter: ApplicationFilter | 'all',
): UseQueryResult<ListedApplication[]> {
  return useDatabaseQuery({
    key: ['applications', filter],
    tables: [applications],
    keepsPreviousData: true,
    read: ({ database }) => listApplications(database, filter),
  });
}
