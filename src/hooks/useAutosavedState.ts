import { useCallback, useRef, useState } from 'react';

import { type Autosave, useAutosave } from './useAutosave';

export interface AutosavedState<Value> {
  value: Value;
  /** Applies the change to the latest value, also when called from an old closure such as Undo. */
  update: (change: (current: Value) => Value) => void;
  /** Saves the latest value, even an unchanged one, then calls `onSaved`. A failure shows a toast. */
  saveAndRun: (onSaved: () => void) => void;
  status: Autosave<Value>['status'];
}

/** State that is saved after each change. Nothing is written until the first change or `saveAndRun`. */
export function useAutosavedState<Value>(
  initialValue: Value,
  save: (value: Value) => Promise<unknown>,
): AutosavedState<Value> {
  const [value, setValue] = useState(initialValue);
  const latestValue = useRef(value);
  const { schedule, flush, status } = useAutosave(save);

  const update = useCallback(
    (change: (current: Value) => Value) => {
      latestValue.current = change(latestValue.current);
      setValue(latestValue.current);
      schedule(latestValue.current);
    },
    [schedule],
  );

  const saveAndRun = (onSaved: () => void): void => {
    schedule(latestValue.current);
    // The mutation has already reported a rejection.
    flush().then(onSaved, () => undefined);
  };

  return { value, update, saveAndRun, status };
}
