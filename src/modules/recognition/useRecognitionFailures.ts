import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

const FAILURES_KEY = ['recognitionFailures'];

type ErrorsByItemId = Record<string, unknown>;

export interface RecognitionFailures {
  errorsByItemId: ErrorsByItemId;
  addFailure(itemId: string, error: unknown): void;
  /** Lets the queue try every failed job again. */
  clearFailures(): void;
}

/** Kept in memory, because a full disk could not store them. A launch retries every job. */
export function useRecognitionFailures(): RecognitionFailures {
  const queryClient = useQueryClient();
  const { data } = useQuery<ErrorsByItemId>({
    queryKey: FAILURES_KEY,
    queryFn: skipToken,
    structuralSharing: false,
  });
  return useMemo(
    () => ({
      errorsByItemId: data ?? {},
      addFailure: (itemId, error) =>
        queryClient.setQueryData(FAILURES_KEY, { ...data, [itemId]: error }),
      clearFailures: () => queryClient.setQueryData(FAILURES_KEY, {}),
    }),
    [data, queryClient],
  );
}
