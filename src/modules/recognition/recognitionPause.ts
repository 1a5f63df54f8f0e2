import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const PAUSE_COUNT_KEY = ['recognitionPauseCount'];

/**
 * Stops background recognition while the caller is mounted. Web views may share one renderer, and
 * if recognition exhausted its memory, a portal would lose its page and the user their sign-in.
 */
export function useRecognitionPause(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const changePauseCount = (change: number) =>
      void queryClient.setQueryData<number>(PAUSE_COUNT_KEY, (count = 0) => count + change);
    changePauseCount(1);
    return () => changePauseCount(-1);
  }, [queryClient]);
}

export function useIsRecognitionPaused(): boolean {
  const { data: pauseCount = 0 } = useQuery<number>({
    queryKey: PAUSE_COUNT_KEY,
    queryFn: skipToken,
  });
  return pauseCount > 0;
}
