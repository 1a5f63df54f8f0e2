import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useWakeLock } from '@/hooks/useWakeLock';
import type { ArchiveJobOptions } from '@/modules/archive';

export interface Transfer<Input, Result> {
  mutation: UseMutationResult<Result, Error, Input>;
  fraction: number;
  cancel: () => void;
}

/** An upload or a download with progress. It keeps the screen on, and stops when that closes. */
export function useTransfer<Input, Result>(
  run: (input: Input, options: ArchiveJobOptions) => Promise<Result>,
): Transfer<Input, Result> {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      controllerRef.current = new AbortController();
      setFraction(0);
      return run(input, { signal: controllerRef.current.signal, onProgress: setFraction });
    },
    meta: { isErrorShownInline: true },
  });
  useWakeLock(mutation.isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel(): void {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { mutation, fraction, cancel };
}
