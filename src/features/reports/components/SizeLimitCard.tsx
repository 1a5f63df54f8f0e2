import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, SectionHeader, TextField } from '@/components/ui';
import { formatByteSize } from '@/i18n/quantities';
import { BYTES_PER_KB } from '@contracts/limits';

import type { ReportEditor } from '../hooks/useReportEditor';
import { isMaxSizeInvalid } from '../reportContent';

const COMMON_SIZES_KB = [200, 500, 1_000, 2_000];

export function SizeLimitCard({ editor }: { editor: ReportEditor }): ReactElement {
  const { t } = useTranslation('reports');
  const { maxSizeKb } = editor.content;
  const handleChange = (text: string): void => editor.change({ maxSizeKb: text });
  const options = [
    { value: '', label: t('size.none') },
    ...COMMON_SIZES_KB.map(sizeKb => ({
      value: String(sizeKb),
      label: formatByteSize(sizeKb * BYTES_PER_KB),
    })),
  ];
  return (
    <>
      <SectionHeader title={t('size.title')} />
      <Card>
        <ChipGroup options={options} value={maxSizeKb} onChange={handleChange} />
        <TextField
          label={t('size.label')}
          hint={t('size.hint')}
          error={isMaxSizeInvalid(editor.content) ? t('size.invalid') : undefined}
          suffix={t('size.unit')}
          inputMode="numeric"
          value={maxSizeKb}
          onChangeText={handleChange}
        />
      </Card>
    </>
  );
}
