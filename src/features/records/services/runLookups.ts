import { findDistrict } from '@/domain/districts';
import { createCaseFormPlan } from '@/domain/portals/courtCases';
import type { PortalSession, RunOptions } from '@/modules/portals/PortalSession';
import {
  bhulekhScript,
  fillFormScript,
  type LookupOutcome,
  type LookupProgress,
} from '@contracts/portalScripts/lookups';

import type { CaseQuery, LandQuery } from './queries';

const STEP_TIMEOUT_MS = 20_000;

export type RunLookup<Query> = (
  session: PortalSession,
  query: Query,
  options: RunOptions<LookupProgress>,
) => Promise<LookupOutcome>;

export const runLandLookup: RunLookup<LandQuery> = async (session, query, options) => {
  const { kind, village, searchField, searchText } = query;
  // The forms of these two are not known.
  if (kind === 'r6' || kind === 'khasra') return 'manual';
  const district = findDistrict(village.districtCode);
  const input = {
    service: kind,
    districtNames: district ? [district.en, district.hi] : [],
    tehsilName: village.tehsilName,
    villageCode: village.villageCode,
    searchField,
    searchText,
    stepTimeoutMs: STEP_TIMEOUT_MS,
  };
  return session.run(bhulekhScript, input, options);
};

export const runCaseLookup: RunLookup<CaseQuery> = async (session, query, { signal }) => {
  const plan = createCaseFormPlan(query.court, query.caseNumber);
  if (!plan) return 'manual';
  return session.run(fillFormScript, { ...plan, stepTimeoutMs: STEP_TIMEOUT_MS }, { signal });
};
