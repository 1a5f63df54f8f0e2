import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  type SurveyGata,
  surveyGatas,
  type SurveyJob,
  surveyJobs,
  type SurveyMacro,
  surveyMacros,
} from '@/database/schema/survey';
import { useDatabaseQuery } from '@/modules/services';
import type { PassKind } from '@contracts/api/entitlements';

import { countGatas, type GataCounts, listJobs, listMacros, readGata, readJob } from '../engine';
import { findGatas, type GataFilter } from '../services/gataQueries';
import { type NextTask, readNextTask } from '../services/nextTask';

const PAGE_SIZE = 50;

export interface JobProgress {
  job: SurveyJob;
  counts: GataCounts;
  task: NextTask;
}

export function useJobs(
  passKind: PassKind,
): UseQueryResult<(SurveyJob & { counts: GataCounts })[]> {
  return useDatabaseQuery({
    key: ['surveyJobs', passKind],
    tables: [surveyJobs, surveyGatas],
    read: async ({ database }) => {
      const jobs = await listJobs(database, passKind);
      return Promise.all(
        jobs.map(async job => ({ ...job, counts: await countGatas(database, job.id) })),
      );
    },
  });
}

export function useJob(jobId: string): UseQueryResult<SurveyJob> {
  return useDatabaseQuery({
    key: ['surveyJob', jobId],
    tables: [surveyJobs],
    read: ({ database }) => readJob(database, jobId),
  });
}

export function useJobProgress(jobId: string): UseQueryResult<JobProgress> {
  return useDatabaseQuery({
    key: ['surveyProgress', jobId],
    tables: [surveyJobs, surveyGatas, surveyMacros],
    read: async ({ database }) => {
      const job = await readJob(database, jobId);
      return {
        job,
        counts: await countGatas(database, jobId),
        task: await readNextTask(database, job),
      };
    },
  });
}

export function useGata(gataId: string): UseQueryResult<SurveyGata> {
  return useDatabaseQuery({
    key: ['surveyGata', gataId],
    tables: [surveyGatas],
    read: ({ database }) => readGata(database, gataId),
  });
}

/** Reads only as many gatas as the user has scrolled to, whatever the size of the list. */
export function usePagedGatas(filter: GataFilter): {
  query: UseQueryResult<SurveyGata[]>;
  loadMore: () => void;
} {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['surveyGatas', filter, limit],
    tables: [surveyGatas],
    keepsPreviousData: true,
    read: ({ database }) => findGatas(database, filter, limit),
  });
  return {
    query,
    loadMore: () => {
      if (query.data?.length === limit) setLimit(limit * 2);
    },
  };
}

export function useMacros(passKind: PassKind): UseQueryResult<SurveyMacro[]> {
  return useDatabaseQuery({
    key: ['surveyMacros', passKind],
    tables: [surveyMacros],
    read: ({ database }) => listMacros(database, passKind),
  });
}
