import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { ZodType } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { usePorts } from '@/ports/PortsContext';

import { useLatest } from './useLatest';

/**
 * Component state that is remembered across launches: a last choice or a calculator's input,
 * never something that the user authored. The value is `defaultValue` until it has loaded, and
 * when the stored value does not match `schema`. `key` must not change while mounted.
 */
export function useStoredState<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void, isLoaded: boolean] {
  const { keyValueStore } = usePorts();
  const [state, setState] = useState({ value: defaultValue, isLoaded: false });
  const schemaRef = useLatest(schema);

  useEffect(() => {
    void readStoredValue(keyValueStore, key, schemaRef.current).then(storedValue =>
      setState(current =>
        current.isLoaded ? current : { value: storedValue ?? current.value, isLoaded: true },
      ),
    );
  }, [key, keyValueStore, schemaRef]);

  const { mutate: writeValue } = useMutation({
    mutationFn: (value: Value) => writeStoredValue(keyValueStore, key, value),
  });
  const setValue = useCallback(
    (value: Value) => {
      setState({ value, isLoaded: true });
      writeValue(value);
    },
    [writeValue],
  );
  return [state.value, setValue, state.isLoaded];
}
