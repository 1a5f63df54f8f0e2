import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui';
import { COLUMNS } from '@contracts/survey/gatas';

import { formatColumn } from '../services/columns';
import { findTypingError } from '../services/parseValues';

const MAX_VALUE_LENGTH = 500;

interface ValueFieldProps extends Pick<TextFieldProps, 'hint' | 'placeholder' | 'onChangeText'> {
  column: string;
  value: string;
}

export function ValueField({ column, ...fieldProps }: ValueFieldProps): ReactElement {
  const { t } = useTranslation('survey');
  const errorKind = findTypingError(column, fieldProps.value);
  const isArea = column === COLUMNS.area;
  return (
    <TextField
      label={formatColumn(t, column)}
      error={errorKind ? t(`listErrors.${errorKind}`) : undefined}
      inputMode={isArea ? 'decimal' : 'text'}
      suffix={isArea ? t('gata.hectareUnit') : undefined}
      autoCorrect={false}
      maxLength={MAX_VALUE_LENGTH}
      {...fieldProps}
    />
  );
}
