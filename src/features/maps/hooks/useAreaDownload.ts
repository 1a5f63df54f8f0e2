import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { TilePack } from '@/database/schema/maps';
import { hasErrorKind } from '@/domain/AppError';
import { useWakeLock } from '@/hooks/useWakeLock';
import { addTilePack, type DownloadPlan, downloadTiles } from '@/modules/map';
import { createTemporaryPath, useServices } from '@/modules/services';

interface DownloadJob {
  plan: DownloadPlan;
  name: string;
  path: string;
}

export interface AreaDownload {
  /** Null until `start`, and again after `cancel`. */
  plan: DownloadPlan | null;
  /** A whole number, so that the map is not rendered again for each tile. */
  completedPercent: number;
  error: Error | null;
  start: (plan: DownloadPlan, name: string) => void;
  /** Continues a failed download with the tiles that it already has. */
  resume: () => void;
  cancel: () => void;
}

export function useAreaDownload(onComplete: (pack: TilePack) => void): AreaDownload {
  const services = useServices();
  const { ports } = services;
  const abortController = useRef<AbortController>(null);
  const [completedPercent, setCompletedPercent] = useState(0);

  const mutation = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async ({ plan, name, path }: DownloadJob) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      const onProgress = (completedCount: number) =>
        setCompletedPercent(Math.floor((100 * completedCount) / plan.tileCount));
      await downloadTiles(ports, plan, path, { signal, onProgress });
      return addTilePack(services, path, { name, attribution: plan.server.attribution });
    },
    onError: (error, { path }) => hasErrorKind(error, 'cancelled') && ports.files.remove(path),
  });
  const job = mutation.variables;
  const runJob = (nextJob: DownloadJob) => mutation.mutate(nextJob, { onSuccess: onComplete });

  useWakeLock(mutation.isPending);
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    plan: job?.plan ?? null,
    completedPercent,
    error: mutation.error,
    start: (plan, name) => {
      setCompletedPercent(0);
      runJob({ plan, name, path: createTemporaryPath(services, 'mbtiles') });
    },
    resume: () => job && runJob(job),
    cancel: () => {
      abortController.current?.abort();
      if (job && mutation.isError) void ports.files.remove(job.path);
      mutation.reset();
    },
  };
}
