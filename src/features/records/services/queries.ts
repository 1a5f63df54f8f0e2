import type { TFunction } from 'i18next';
import { z } from 'zod';

import { COURTS } from '@/domain/portals/courtCases';
import { LAND_RECORD_KINDS } from '@/domain/portals/landQuery';
import { codedVillageSchema } from '@/modules/villages';
import { SEARCH_FIELDS } from '@contracts/portalScripts/lookups';

const landQuerySchema = z.object({
  kind: z.enum(LAND_RECORD_KINDS),
  village: codedVillageSchema,
  searchField: z.enum(SEARCH_FIELDS),
  searchText: z.string(),
});

const caseQuerySchema = z.object({
  kind: z.literal('case'),
  court: z.enum(COURTS),
  caseNumber: z.string(),
});

export const lookupQuerySchema = z.union([landQuerySchema, caseQuerySchema]);

export type LandQuery = z.infer<typeof landQuerySchema>;
export type CaseQuery = z.infer<typeof caseQuerySchema>;
export type LookupQuery = LandQuery | CaseQuery;

/** For example `Rampur · Gata 16/1`. */
export function describeQuery(t: TFunction<'records'>, query: LookupQuery): string {
  return query.kind === 'case'
    ? `${query.caseNumber} · ${t(`portals.${query.court}`)}`
    : `${query.village.name} · ${t(`searchFields.${query.searchField}.name`)} ${query.searchText}`;
}
