import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, SegmentedControl } from '@/components/ui';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

const OPTIONS = LANGUAGES.map(language => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface DocumentLanguageFieldProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function DocumentLanguageField({
  value,
  onChange,
}: DocumentLanguageFieldProps): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <Field label={t('documentLanguage')}>
      <SegmentedControl options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
