import type { ReactElement } from 'react';

import { ChipGroup, type ChoiceProps, Field, type FieldProps } from '@/components/ui';

export function ChipField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceProps<Value> & FieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup isWrapping options={options} value={value} onChange={onChange} />
    </Field>
  );
}
