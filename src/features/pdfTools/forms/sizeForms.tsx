import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { parsePositiveNumber } from '@/domain/numbers';
import { formatByteSize } from '@/i18n/quantities';
import { RemainingUses } from '@/modules/entitlements';
import { ChipField, OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';
import { usePorts } from '@/ports/PortsContext';
import {
  COLOR_MODES,
  type ColorMode,
  type CompressionLevel,
} from '@contracts/documentWorker/pdfToolOperations';
import { BYTES_PER_KB, MAX_PDF_BYTES } from '@contracts/limits';

import { useSizeReduction } from '../hooks/useSizeReduction';

const PRESET_BYTES = [50, 100, 200, 500, 1_000, 2_000].map(kilobytes => kilobytes * BYTES_PER_KB);
const LEVELS: CompressionLevel[] = ['light', 'medium', 'strong'];

function parseTargetBytes(kilobytesText: string): number | undefined {
  const bytes = Math.floor((parsePositiveNumber(kilobytesText) ?? 0) * BYTES_PER_KB);
  return bytes >= BYTES_PER_KB && bytes <= MAX_PDF_BYTES ? bytes : undefined;
}

function ColorModeField({
  value,
  onChange,
}: {
  value: ColorMode;
  onChange: (value: ColorMode) => void;
}): ReactElement {
  const { t } = useTranslation('pdfTools');
  return (
    <ChipField
      label={t('size.color')}
      hint={t(`size.colorHints.${value}`)}
      options={COLOR_MODES.map(mode => ({ value: mode, label: t(`size.colors.${mode}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function FitToSizeForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { documentWorker } = usePorts();
  const reduction = useSizeReduction(props);
  const [choice, setChoice] = useState<number | 'custom'>(200 * BYTES_PER_KB);
  const [kilobytesText, setKilobytesText] = useState('');
  const targetBytes = choice === 'custom' ? parseTargetBytes(kilobytesText) : choice;
  const submit = targetBytes
    ? () =>
        reduction.submit({
          targetBytes,
          reduce: (colorMode, options) =>
            documentWorker.run('fit-to-size', { ...props.source, targetBytes, colorMode }, options),
        })
    : undefined;
  return (
    <OptionsScreen setup={props} onSubmit={submit} footnote={<RemainingUses tool="compressPdf" />}>
      <ChipField<number | 'custom'>
        label={t('size.target')}
        options={[
          ...PRESET_BYTES.map(value => ({ value, label: formatByteSize(value) })),
          { value: 'custom', label: t('size.custom') },
        ]}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' && (
        <TextField
          label={t('size.customLabel')}
          keyboardType="decimal-pad"
          autoFocus
          value={kilobytesText}
          error={kilobytesText !== '' && !targetBytes ? t('size.customError') : undefined}
          onChangeText={setKilobytesText}
        />
      )}
      <ColorModeField value={reduction.colorMode} onChange={reduction.setColorMode} />
    </OptionsScreen>
  );
}

export function CompressForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { documentWorker } = usePorts();
  const reduction = useSizeReduction(props);
  const [level, setLevel] = useState<CompressionLevel>('medium');
  const submit = () =>
    reduction.submit({
      reduce: (colorMode, options) =>
        documentWorker.run('compress', { ...props.source, level, colorMode }, options),
    });
  return (
    <OptionsScreen setup={props} onSubmit={submit} footnote={<RemainingUses tool="compressPdf" />}>
      <ChipField
        label={t('size.level')}
        options={LEVELS.map(value => ({ value, label: t(`size.levels.${value}`) }))}
        value={level}
        onChange={setLevel}
      />
      <ColorModeField value={reduction.colorMode} onChange={reduction.setColorMode} />
    </OptionsScreen>
  );
}
