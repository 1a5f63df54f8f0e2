import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl } from '@/components/ui';

import type { FormLanguage } from '../types';

const OPTIONS = [
  { value: 'hi', label: 'हिंदी' },
  { value: 'en', label: 'English' },
] as const;

interface DocumentLanguageFieldProps {
  value: FormLanguage;
  onChange: (language: FormLanguage) => void;
}

export function DocumentLanguageField({ value, onChange }: DocumentLanguageFieldProps): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <Field label={t('documentLanguage')}>
      <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
