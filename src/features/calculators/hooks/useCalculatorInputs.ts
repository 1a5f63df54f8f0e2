import type { ZodType } from 'zod';

import { useStoredState } from '@/hooks/useStoredState';

import { useUndoableChange } from './useUndoableChange';

export interface CalculatorInputs<Inputs> {
  inputs: Inputs;
  isLoaded: boolean;
  updateInputs: (changes: Partial<Inputs>) => void;
  /** Applies `changes`, and offers Undo. */
  clearInputs: (changes: Partial<Inputs>) => void;
}

/** A calculator's inputs as typed, remembered across launches. */
export function useCalculatorInputs<Inputs>(
  name: string,
  schema: ZodType<Inputs>,
  defaultInputs: Inputs,
): CalculatorInputs<Inputs> {
  const [inputs, setInputs, isLoaded] = useStoredState(
    `calculators.${name}`,
    schema,
    defaultInputs,
  );
  const changeWithUndo = useUndoableChange(inputs, setInputs);
  return {
    inputs,
    isLoaded,
    updateInputs: changes => setInputs({ ...inputs, ...changes }),
    clearInputs: changes => changeWithUndo({ ...inputs, ...changes }),
  };
}
