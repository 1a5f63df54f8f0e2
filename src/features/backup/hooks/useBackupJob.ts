import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ArchiveJobOptions, ImportSummary } from '@/modules/archive';
import { useServices } from '@/modules/services';
import type { SnapshotSummary } from '@contracts/api/backup';

import { restoreSnapshot } from '../services/restoreSnapshot';
import { type BackupSummary, runBackup } from '../services/runBackup';
import { BACKUP_QUERY_KEY } from './useBackupState';

const JOB_QUERY_KEY = ['backupJob'];

export type JobRequest =
  { kind: 'backup'; isWifiOnly?: boolean } | { kind: 'restore'; snapshot: SnapshotSummary };

type JobState =
  | { status: 'running'; percent: number; cancel: () => void }
  | { status: 'failed'; error: unknown }
  | { status: 'backedUp'; summary: BackupSummary }
  | { status: 'restored'; summary: ImportSummary };

export type BackupJob = JobState & { request: JobRequest };

export interface BackupJobControls {
  /** The running or the latest job; null after a cancellation or a dismissal. */
  job: BackupJob | null;
  /** Resolves to the finished job, or to null if it was cancelled or another one is running. */
  start: (request: JobRequest) => Promise<BackupJob | null>;
  dismiss: () => void;
}

/**
 * The one backup or restore that may run at a time. It lives in the query cache, so that the screen
 * and the automatic backup share it and it continues when the user leaves the screen.
 */
export function useBackupJob(): BackupJobControls {
  const { t } = useTranslation('archive');
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: job = null } = useQuery<BackupJob | null>({
    queryKey: JOB_QUERY_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const setJob = (newJob: BackupJob | null): void =>
    void queryClient.setQueryData(JOB_QUERY_KEY, newJob);
  const refetchBackups = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: BACKUP_QUERY_KEY });

  async function runRequest(request: JobRequest, options: ArchiveJobOptions): Promise<JobState> {
    if (request.kind === 'backup') {
      const summary = await runBackup(services, { ...options, isWifiOnly: request.isWifiOnly });
      await refetchBackups();
      return { status: 'backedUp', summary };
    }
    const formatCopyTitle = (title: string): string => t('copyTitle', { title });
    const summary = await restoreSnapshot(services, request.snapshot, {
      ...options,
      formatCopyTitle,
    });
    return { status: 'restored', summary };
  }

  async function start(request: JobRequest): Promise<BackupJob | null> {
    if (queryClient.getQueryData<BackupJob | null>(JOB_QUERY_KEY)?.status === 'running')
      return null;
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    const onProgress = (fraction: number): void =>
      setJob({ request, status: 'running', percent: Math.floor(fraction * 100), cancel });
    onProgress(0);

    const { signal } = controller;
    const state = await runRequest(request, { signal, onProgress }).catch(
      (error): JobState | null => (signal.aborted ? null : { status: 'failed', error }),
    );
    const finishedJob = state && { ...state, request };
    setJob(finishedJob);
    if (state?.status === 'failed') void refetchBackups();
    return finishedJob;
  }

  return { job, start, dismiss: () => setJob(null) };
}
