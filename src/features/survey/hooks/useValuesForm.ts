import { useState } from 'react';

import { useAutosave } from '@/hooks/useAutosave';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ColumnValues } from '@contracts/survey/gatas';

import { parseValues } from '../services/parseValues';

export interface ValuesForm {
  rows: ColumnValues[];
  setRows: (rows: ColumnValues[]) => void;
  isValid: boolean;
  /** Calls `onSaved` once everything typed is stored. A failure shows a toast. */
  saveAndRun: (onSaved: () => void) => void;
}

/** Rows of typed values, saved whenever all are valid. Leaving with an invalid one asks first. */
export function useValuesForm(
  initialRows: ColumnValues[],
  save: (rows: ColumnValues[]) => Promise<void>,
): ValuesForm {
  const [state, setState] = useState({ rows: initialRows, isValid: true });
  const autosave = useAutosave(save);
  useDiscardGuard(!state.isValid || autosave.status === 'error');
  return {
    ...state,
    setRows: rows => {
      const parsedRows = rows.map(parseValues).filter(row => row !== null);
      const isValid = parsedRows.length === rows.length;
      setState({ rows, isValid });
      if (isValid) autosave.schedule(parsedRows);
    },
    // The mutation has already reported a rejection.
    saveAndRun: onSaved => void autosave.flush().then(onSaved, () => undefined),
  };
}
