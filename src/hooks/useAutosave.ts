import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useRef } from 'react';
import { AppState } from 'react-native';

const SAVE_DELAY_MS = 400;

export interface Autosave<Value> {
  /** Saves `value` shortly, replacing any value that is still waiting. */
  schedule: (value: Value) => void;
  /** Saves the waiting value now. Resolves when every earlier save has finished too. */
  flush: () => Promise<void>;
  status: 'idle' | 'pending' | 'success' | 'error';
}

/** Saves as the user types, in order, and at once on unmount or a switch to another app. */
export function useAutosave<Value>(save: (value: Value) => Promise<unknown>): Autosave<Value> {
  const unsaved = useRef<{ value: Value } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout> | null>(null);
  const { mutate, mutateAsync, status } = useMutation({
    scope: { id: useId() },
    mutationFn: async () => {
      const entry = unsaved.current;
      if (!entry) return;
      await save(entry.value);
      if (unsaved.current === entry) unsaved.current = null;
    },
  });

  const saveUnsaved = useCallback(() => {
    if (timer.current) clearTimeout(timer.current);
    timer.current = null;
    if (unsaved.current) mutate();
  }, [mutate]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveUnsaved);
    return () => {
      subscription.remove();
      saveUnsaved();
    };
  }, [saveUnsaved]);

  const schedule = useCallback(
    (value: Value) => {
      unsaved.current = { value };
      timer.current ??= setTimeout(saveUnsaved, SAVE_DELAY_MS);
    },
    [saveUnsaved],
  );
  return { schedule, flush: mutateAsync, status };
}
