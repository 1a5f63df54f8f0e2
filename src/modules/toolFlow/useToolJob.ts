import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { JobOptions } from '@/ports/documents';

export type ToolTask<Result> = (
  options: Required<Omit<JobOptions, 'isBackground'>>,
) => Promise<Result>;

export interface ToolJob<Result> {
  /** A failure shows a toast. A cancelled task shows nothing, and its result is dropped. */
  start: (task: ToolTask<Result>) => void;
  cancel: () => void;
  /** From 0 to 1 while a task runs, otherwise undefined. */
  progress: number | undefined;
}

/** Runs one long task at a time. The back button cancels it, and so does leaving the screen. */
export function useToolJob<Result>(onSuccess: (result: Result) => void): ToolJob<Result> {
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(null);

  const { mutate: start } = useMutation({
    mutationFn: async (task: ToolTask<Result>) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (fraction?: number): void => {
        if (!signal.aborted) setProgress(fraction);
      };
      onProgress(0);
      try {
        const result = await task({ signal, onProgress });
        if (!signal.aborted) onSuccess(result);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        onProgress(undefined);
      }
    },
  });

  function cancel(): void {
    controllerRef.current?.abort();
    setProgress(undefined);
  }

  useWakeLock(progress !== undefined);
  useBackHandler(progress !== undefined, cancel);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { start, cancel, progress };
}
