import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, inArray, isNull, notInArray, sql } from 'drizzle-orm';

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

/** Open applications come by due date, those with none last. Closed ones come latest first. */
export function useApplications(
  filter: ApplicationFilter,
  searchText: string,
): UseQueryResult<Application[]> {
  const isOpen = filter === 'open';
  const matchStatus = isOpen ? inArray : notInArray;
  const dueDateOrder = isOpen ? [sql`${applications.dueAt} nulls last`] : [];
  const foldedText = foldSearchText(searchText.trim());
  const isMatch = ({ applicant, number, subject }: Application): boolean =>
    foldSearchText(`${applicant} ${number} ${subject}`).includes(foldedText);
  return useDatabaseQuery({
    key: ['applications', filter, foldedText],
    tables: [applications],
    keepsPreviousData: true,
    read: async ({ database }) => {
      const rows = await database
        .select()
        .from(applications)
        .where(
          and(
            isNull(applications.deletedAt),
            matchStatus(applications.status, OPEN_APPLICATION_STATUSES),
          ),
        )
        .orderBy(...dueDateOrder, desc(applications.updatedAt));
      return foldedText ? rows.filter(isMatch) : rows;
    },
  });
}
