import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBighaM2 } from './bighaValues';
import { createUnitFormatter, type UnitFormatter } from './createUnitFormatter';

/** Pass `savedBighaM2` for a record that keeps the bigha value with which it was made. */
export function useUnitFormatter(savedBighaM2?: number): UnitFormatter {
  const { t } = useTranslation('units');
  const currentBighaM2 = useBighaM2();
  const bighaM2 = savedBighaM2 ?? currentBighaM2;
  return useMemo(() => createUnitFormatter(t, bighaM2), [t, bighaM2]);
}
