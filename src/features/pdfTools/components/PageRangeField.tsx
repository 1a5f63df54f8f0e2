import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { parsePageRanges } from '@/domain/pdf/pageRanges';

interface PageRangeFieldProps {
  value: string;
  pageCount: number;
  hint: string;
  onChangeText: (text: string) => void;
}

export function PageRangeField({ pageCount, ...fieldProps }: PageRangeFieldProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const isInvalid = fieldProps.value.trim() !== '' && !parsePageRanges(fieldProps.value, pageCount);
  return (
    <TextField
      label={t('pages.label')}
      // Number pads lack the comma or the hyphen. Android falls back to its full keyboard.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      error={isInvalid ? t('pages.error', { pageCount }) : undefined}
      {...fieldProps}
    />
  );
}
