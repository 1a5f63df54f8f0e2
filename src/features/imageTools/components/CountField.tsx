import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui';
import { parseCount } from '@/domain/numbers';

export interface CountRange {
  min: number;
  max: number;
}

export function parseCountInRange(text: string, { min, max }: CountRange): number | null {
  const count = parseCount(text);
  return count !== null && count >= min && count <= max ? count : null;
}

/** A whole number, with its allowed range as the error. */
export function CountField({
  range,
  ...fieldProps
}: TextFieldProps & { value: string; range: CountRange }): ReactElement {
  const { t } = useTranslation('imageTools');
  const isInvalid = fieldProps.value !== '' && parseCountInRange(fieldProps.value, range) === null;
  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      error={isInvalid ? t('resize.rangeError', { ...range }) : undefined}
      {...fieldProps}
    />
  );
}
