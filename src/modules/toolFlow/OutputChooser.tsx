import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, SelectField } from '@/components/ui';
import { formatByteSize } from '@/i18n/quantities';
import type { OutputFile } from '@contracts/documentWorker/files';

/** A split can give a thousand files, which need a list. */
const MAX_CHIP_COUNT = 6;

interface OutputChooserProps {
  outputs: OutputFile[];
  index: number;
  onChange: (index: number) => void;
}

/** Chooses which of a result's files is previewed. */
export function OutputChooser({ outputs, index, onChange }: OutputChooserProps): ReactElement {
  const { t } = useTranslation('documents');
  const options = outputs.map(({ sizeBytes }, value) => ({
    value,
    label: t('flow.numberedFile', { number: value + 1, size: formatByteSize(sizeBytes) }),
  }));
  return outputs.length > MAX_CHIP_COUNT ? (
    <SelectField label={t('flow.shownFile')} value={index} options={options} onChange={onChange} />
  ) : (
    <ChipGroup value={index} options={options} onChange={onChange} />
  );
}
